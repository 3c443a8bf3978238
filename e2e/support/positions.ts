import {test} from '@playwright/test';

import type {Position} from '../../models/geometry';

const KM_PER_LATITUDE_DEGREE = 111.195;
const GRID_STEP_DEGREES = 1.5;
const GRID_ROW_COUNT = 20;

let generatedCount = 0;

/**
 * A position in the South Pacific, outside every region and over 100 km from the others
 * that this function returns. Tests share a database, so community assertions need one.
 */
export function generateIsolatedPosition(): Position {
  generatedCount += 1;
  return {
    lat:
      -5.1234 - GRID_STEP_DEGREES * (test.info().workerIndex % GRID_ROW_COUNT),
    lng: -175.4321 + GRID_STEP_DEGREES * generatedCount,
  };
}

export function moveNorth({lat, lng}: Position, distanceKm: number): Position {
  return {lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng};
}
