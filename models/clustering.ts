import type {BBox} from 'geojson';
import Supercluster from 'supercluster';
import type {ClusterFeature, PointFeature} from 'supercluster';

import {PROJECT_IDS} from './catalog';
import type {ProjectId} from './catalog';
import type {Position, Viewport} from './geometry';

/** A native map stutters above about 150 markers; one is left for the user's position. */
export const MAX_CLUSTER_COUNT = 149;

// A zoom level is defined so that one tile spans a map of this width.
const MAP_WIDTH_PX = 390;
const CLUSTER_RADIUS_PX = 48;
const MAX_ZOOM = 19;
/** Clusters this far outside the viewport, as a share of its span, are ready for a pan. */
const OVERSCAN_RATIO = 0.25;
/** About 20 m. Closer points are shown as one pin, because zooming would not separate them. */
const MIN_SEPARABLE_SPAN = 0.0002;
const EXPANSION_PADDING_FACTOR = 1.8;

export interface MapPoint extends Position {
  projectId: ProjectId;
  recordCount: number;
}

export interface ProjectCount {
  projectId: ProjectId;
  recordCount: number;
}

/** One marker: a single point, or several that would overlap. */
export interface Cluster<Point> {
  position: Position;
  recordCount: number;
  /** The largest count comes first. */
  projectCounts: ProjectCount[];
  /** The project with the largest count. */
  mainProjectId: ProjectId;
  /** Where the points separate, or null if they share one position. */
  expansionViewport: Viewport | null;
  getPoints(): Point[];
}

export interface ClusterIndex<Point> {
  /** Returns at most `MAX_CLUSTER_COUNT` clusters, which hold every point in `viewport`. */
  getClusters(viewport: Viewport): Cluster<Point>[];
}

type Summary = {
  /** In the order of `PROJECT_IDS`. */
  recordCounts: number[];
  west: number;
  south: number;
  east: number;
  north: number;
};

function summarizePoint({lat, lng, projectId, recordCount}: MapPoint): Summary {
  return {
    recordCounts: PROJECT_IDS.map(id => (id === projectId ? recordCount : 0)),
    west: lng,
    south: lat,
    east: lng,
    north: lat,
  };
}

// `target` is a shallow copy, so its array is replaced and never mutated.
function mergeSummary(target: Summary, source: Summary): void {
  target.recordCounts = target.recordCounts.map(
    (recordCount, index) => recordCount + (source.recordCounts[index] ?? 0),
  );
  target.west = Math.min(target.west, source.west);
  target.south = Math.min(target.south, source.south);
  target.east = Math.max(target.east, source.east);
  target.north = Math.max(target.north, source.north);
}

function getExpansionViewport(summary: Summary): Viewport | null {
  const {west, south, east, north} = summary;
  if (Math.max(east - west, north - south) < MIN_SEPARABLE_SPAN) {
    return null;
  }
  const padSpan = (span: number): number =>
    Math.max(span, MIN_SEPARABLE_SPAN) * EXPANSION_PADDING_FACTOR;
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: padSpan(north - south),
    lngSpan: padSpan(east - west),
  };
}

function getOverscanBounds({lat, lng, latSpan, lngSpan}: Viewport): BBox {
  const latMargin = latSpan * (0.5 + OVERSCAN_RATIO);
  const lngMargin = lngSpan * (0.5 + OVERSCAN_RATIO);
  return [lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin];
}

export function sumRecordCounts(
  entries: readonly {recordCount: number}[],
): number {
  return entries.reduce((sum, {recordCount}) => sum + recordCount, 0);
}

function createCluster<Point>(
  position: Position,
  summary: Summary,
  getPoints: () => Point[],
): Cluster<Point> {
  const projectCounts = PROJECT_IDS.map((projectId, index) => ({
    projectId,
    recordCount: summary.recordCounts[index] ?? 0,
  }))
    .filter(({recordCount}) => recordCount > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
  return {
    position,
    projectCounts,
    mainProjectId: projectCounts[0]?.projectId ?? 'eggcase',
    recordCount: sumRecordCounts(projectCounts),
    expansionViewport: getExpansionViewport(summary),
    getPoints,
  };
}

export function createClusterIndex<Point extends MapPoint>(
  points: readonly Point[],
): ClusterIndex<Point> {
  const tree = new Supercluster<{point: Point}, Summary>({
    extent: MAP_WIDTH_PX,
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_ZOOM,
    map: ({point}) => summarizePoint(point),
    reduce: mergeSummary,
  }).load(
    points.map(point => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [point.lng, point.lat]},
      properties: {point},
    })),
  );

  function convertFeature({
    geometry,
    properties,
  }: ClusterFeature<Summary> | PointFeature<{point: Point}>): Cluster<Point> {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ('point' in properties) {
      const {point} = properties;
      return createCluster({lat, lng}, summarizePoint(point), () => [point]);
    }
    return createCluster({lat, lng}, properties, () =>
      tree
        .getLeaves(properties.cluster_id, Infinity)
        .map(leaf => leaf.properties.point),
    );
  }

  return {
    getClusters(viewport) {
      const bounds = getOverscanBounds(viewport);
      let zoom = Math.min(
        MAX_ZOOM,
        Math.round(Math.log2(360 / viewport.lngSpan)),
      );
      let features = tree.getClusters(bounds, zoom);
      while (features.length > MAX_CLUSTER_COUNT && zoom > 0) {
        zoom -= 1;
        features = tree.getClusters(bounds, zoom);
      }
      return features.map(convertFeature);
    },
  };
}
