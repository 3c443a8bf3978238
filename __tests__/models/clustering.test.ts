import {
  MAX_CLUSTER_COUNT,
  createClusterIndex,
  sumRecordCounts,
} from '../../models/clustering';
import type {MapPoint} from '../../models/clustering';
import {createViewport} from '../../models/viewport';

const CENTER = {lat: 50.4, lng: -5.1};

function createPoint(overrides: Partial<MapPoint> = {}): MapPoint {
  return {...CENTER, projectId: 'eggcase', recordCount: 1, ...overrides};
}

describe('with 8,000 occupied cells', () => {
  const cells = Array.from({length: 8000}, (_, index) =>
    createPoint({
      lat: 50 + Math.floor(index / 100) / 100,
      lng: -5.6 + (index % 100) / 100,
      recordCount: 3,
    }),
  );
  const index = createClusterIndex(cells);

  test.each([
    ['a phone', 1.5],
    ['a very tall map', 6],
  ])('%s has fewer than 150 clusters at every zoom', (_, aspectRatio) => {
    const clusterCounts = Array.from({length: 88}, (__, step) => {
      const lngSpan = 360 / 2 ** (step / 4);
      const latSpan = lngSpan * aspectRatio * 0.64;
      return index.getClusters({...CENTER, latSpan, lngSpan}).length;
    });

    expect(MAX_CLUSTER_COUNT).toBeLessThan(150);
    expect(Math.max(...clusterCounts)).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
    expect(Math.min(...clusterCounts)).toBeGreaterThan(0);
  });

  test('the clusters count every record in the viewport', () => {
    const clusters = index.getClusters(createViewport(CENTER, 110));

    expect(sumRecordCounts(clusters)).toBe(24_000);
  });
});

test('points at one position stay one pin at any zoom', () => {
  const points = [createPoint(), createPoint({projectId: 'basking'})];

  const clusters = createClusterIndex(points).getClusters(
    createViewport(CENTER, 0.01),
  );

  expect(clusters).toHaveLength(1);
  expect(clusters[0]?.expansionViewport).toBeNull();
  expect(clusters[0]?.getPoints()).toEqual(expect.arrayContaining(points));
});

test('a cluster lists its projects by descending count', () => {
  const index = createClusterIndex([
    createPoint({recordCount: 2}),
    createPoint({lat: 50.41, projectId: 'sighting', recordCount: 4}),
    createPoint({lat: 50.42}),
  ]);

  const [cluster] = index.getClusters(createViewport(CENTER, 100));

  expect(cluster?.projectCounts).toEqual([
    {projectId: 'sighting', recordCount: 4},
    {projectId: 'eggcase', recordCount: 3},
  ]);
});

test.each([
  ['1 km north', {lat: 50.41}],
  ['1 km east', {lng: -5.09}],
  ['30 m north', {lat: 50.40027}],
  ['20 m east', {lng: -5.09972}],
])('the expansion viewport separates a point %s', (_, offset) => {
  const index = createClusterIndex([createPoint(), createPoint(offset)]);
  const [cluster] = index.getClusters(createViewport(CENTER, 100));

  expect(index.getClusters(cluster!.expansionViewport!)).toHaveLength(2);
});

test('a viewport across the antimeridian includes both sides', () => {
  const index = createClusterIndex([
    createPoint({lat: -17, lng: 179.8}),
    createPoint({lat: -17, lng: -179.8}),
  ]);

  const clusters = index.getClusters(createViewport({lat: -17, lng: 180}, 100));

  expect(sumRecordCounts(clusters)).toBe(2);
});
