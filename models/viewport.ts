import type {Position, Viewport} from './geometry';
import {REGIONS, findRegionById} from './regions';

const KM_PER_DEGREE_OF_LATITUDE = 111.2;
const MAX_LNG_SPAN = 360;

/** A viewport that shows at least `spanKm` in both directions. */
export function createViewport({lat, lng}: Position, spanKm: number): Viewport {
  const latSpan = spanKm / KM_PER_DEGREE_OF_LATITUDE;
  const lngSpan = Math.min(
    MAX_LNG_SPAN,
    latSpan / Math.cos((lat * Math.PI) / 180),
  );
  return {lat, lng, latSpan, lngSpan};
}

/** The default coast of the home region, or else of the first region. */
export function getDefaultPosition(
  homeRegionId: string | null | undefined,
): Position {
  const region = findRegionById(homeRegionId) ?? REGIONS[0];
  if (region === undefined) {
    throw new Error('The catalog has no regions');
  }
  return region.defaultPosition;
}
