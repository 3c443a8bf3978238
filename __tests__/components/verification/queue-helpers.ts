import {act, screen} from '@testing-library/react-native';

import {needsReview} from '../../../models/verification';
import type {ReviewRecord} from '../../../models/verification';
import {createErrorResponse, createJsonResponse} from '../../support/fake-http';
import type {FakeRequest} from '../../support/fake-http';
import {buildFindRecord} from '../../support/fixtures';
import {pressButton, renderApp} from '../../support/render-app';
import {startSignedOutApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

export const VERIFY_ROUTE = 'POST /verification/{id}/verify';
export const REJECT_ROUTE = 'POST /verification/{id}/reject';

export function buildReviewRecord(
  speciesId: string,
  fields: Partial<ReviewRecord> = {},
): ReviewRecord {
  return {
    ...buildFindRecord({speciesId}),
    recorder: {alias: 'Jo', contactEmail: 'jo@example.org', isSuspended: false},
    abuseReasons: [],
    ...fields,
  };
}

function addQueueRoutes({server}: TestApp, records: ReviewRecord[]) {
  const findRecord = (id: string) => records.find(record => record.id === id);

  function applyDecision(
    {id, body}: FakeRequest<{version: number}>,
    state: ReviewRecord['state'],
  ) {
    const record = findRecord(id);
    if (!record) {
      return createErrorResponse(404, 'not_found');
    }
    if (record.version !== body.version) {
      return createErrorResponse(409, 'version_conflict', {
        currentRecord: record,
      });
    }
    return createJsonResponse({
      record: Object.assign(record, {state, version: body.version + 1}),
    });
  }

  server.setRoute('GET /verification/queue', () =>
    createJsonResponse({
      records: records.filter(needsReview),
      nextCursor: null,
    }),
  );
  server.setRoute('GET /verification/counts', () =>
    createJsonResponse({
      groups: records.filter(needsReview).map(({projectId, speciesId}) => ({
        projectId,
        speciesId,
        recordCount: 1,
      })),
    }),
  );
  server.setRoute('GET /verification/records/{id}', ({id}) =>
    findRecord(id)
      ? createJsonResponse(findRecord(id))
      : createErrorResponse(404, 'not_found'),
  );
  server.setRoute(VERIFY_ROUTE, request => applyDecision(request, 'verified'));
  server.setRoute(REJECT_ROUTE, request => applyDecision(request, 'rejected'));
}

/** The server reads `records` at each request, so a test may change them later. */
export async function renderVerifierApp(records: ReviewRecord[]) {
  const app = await startSignedOutApp();
  await app.signIn(undefined, {role: 'verifier'});
  addQueueRoutes(app, records);
  await renderApp(app);
  return app;
}

export async function pressAndSkipInputDelay(name: string | RegExp) {
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function openQueue(records: ReviewRecord[]) {
  const app = await renderVerifierApp(records);
  await pressAndSkipInputDelay(/Verification queue/);
  return app;
}

export function expectRecordOnScreen(name: string) {
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
}
