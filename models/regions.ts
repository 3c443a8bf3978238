import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon, Polygon} from 'geojson';

import regionsJson from '../catalog/regions.json';
import type {RegionId} from './catalog';
import type {Position} from './geometry';

export interface Region {
  id: RegionId;
  /** A coast to show when the user's position is unknown. */
  defaultPosition: Position;
  /** The key omits species whose egg cases reach this region's beaches. */
  hasPartialKey: boolean;
  polygon: Polygon | MultiPolygon;
}

export const REGIONS: readonly Region[] = regionsJson.features.map(feature => ({
  id: feature.id,
  ...feature.properties,
  polygon: feature.geometry as Region['polygon'],
}));

export const REGION_IDS: readonly RegionId[] = REGIONS.map(({id}) => id);

/** Returns undefined for a `homeRegionId` of "elsewhere" or null. */
export function findRegionById(
  regionId: string | null | undefined,
): Region | undefined {
  return REGIONS.find(({id}) => id === regionId);
}

/** Returns the id of the region that contains the point, or null outside all regions. */
export function findRegion(lat: number, lng: number): RegionId | null {
  const region = REGIONS.find(({polygon}) =>
    booleanPointInPolygon([lng, lat], polygon),
  );
  return region?.id ?? null;
}
