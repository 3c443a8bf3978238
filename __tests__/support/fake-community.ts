import {randomUUID} from 'node:crypto';

import type {ApiSchemas} from '../../models/api-types';
import type {CommunityReport} from '../../models/community';
import {createJsonResponse} from './fake-http';
import type {FakeServer} from './fake-server';

/** About 6 km north of the fake phone. */
export function buildReport(
  overrides: Partial<CommunityReport> = {},
): CommunityReport {
  return {
    id: randomUUID(),
    projectId: 'eggcase',
    speciesId: 'spotted-ray',
    observedDate: '2026-08-14',
    lat: 50.4,
    lng: -5.15,
    alias: null,
    photoId: null,
    state: 'submitted',
    ...overrides,
  };
}

/** Serves both community routes from its arrays. It applies paging and no filter. */
export class FakeCommunity {
  gridCells: ApiSchemas['CommunityCell'][] = [];

  constructor(
    server: FakeServer,
    public reports: CommunityReport[],
  ) {
    server.setRoute('GET /community', () =>
      createJsonResponse({
        pins: this.reports.map(({lat, lng, projectId}) => ({
          lat,
          lng,
          projectId,
          reportCount: 1,
        })),
        gridCells: this.gridCells,
      }),
    );
    server.setRoute('GET /community/reports', ({query}) => {
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + Number(query.limit ?? 50);
      return createJsonResponse({
        reports: this.reports.slice(startIndex, endIndex),
        nextCursor: endIndex < this.reports.length ? String(endIndex) : null,
        totalCount: this.reports.length,
      });
    });
  }
}
