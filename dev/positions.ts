import type {Position} from '../models/geometry';

/** A coast in each identification region, and one outside all of them. */
export const POSITIONS = {
  cornwall: {lat: 50.3478, lng: -5.1562},
  algarve: {lat: 37.1153, lng: -8.5364},
  sydney: {lat: -33.8949, lng: 151.2908},
  capeTown: {lat: -34.1083, lng: 18.4712},
} satisfies Record<string, Position>;
