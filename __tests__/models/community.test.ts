import {
  changeProjectFilter,
  mergeReportPages,
  showsUnsearchedArea,
} from '../../models/community';
import {computeDistanceKm} from '../../models/distance';
import {createViewport} from '../../models/viewport';
import {buildReport} from '../support/fake-community';

test.each([
  [null, 'spotted-ray'],
  ['eggcase', 'spotted-ray'],
  ['basking', null],
  ['angling', null],
] as const)(
  'changing the project filter to %s leaves species %s',
  (projectId, speciesId) => {
    const filters = {projectId: 'sighting', speciesId: 'spotted-ray'} as const;

    expect(changeProjectFilter(filters, projectId)).toEqual({
      projectId,
      speciesId,
    });
  },
);

test('a report that two pages hold is listed once', () => {
  const reports = [buildReport(), buildReport(), buildReport()];
  const pages = [reports.slice(0, 2), reports.slice(1)].map(pageReports => ({
    reports: pageReports,
    nextCursor: null,
    totalCount: 3,
  }));

  expect(mergeReportPages(pages)).toEqual(reports);
});

test.each([
  ['a small pan', 50.03, 57, false],
  ['a large pan', 50.15, 57, true],
  ['zooming in inside the circle', 50.15, 5, false],
  ['zooming in outside the circle', 50.3, 5, true],
])(
  '%s (latitude %d, %d km wide) shows an unsearched area: %s',
  (_, lat, spanKm, expected) => {
    const viewport = createViewport({lat, lng: -5}, spanKm);

    expect(showsUnsearchedArea(viewport, {lat: 50, lng: -5}, 25)).toBe(
      expected,
    );
  },
);

test('a distance across the antimeridian takes the short way', () => {
  expect(
    computeDistanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
  ).toBeCloseTo(111.2, 1);
});
