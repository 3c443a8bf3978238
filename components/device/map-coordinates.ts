import type {LatLng, Region} from 'react-native-maps';

import type {Position, Viewport} from '../../models/geometry';

export function convertToLatLng({lat, lng}: Position): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Across the antimeridian, iOS reports a centre with a longitude above 180. */
export function convertToPosition({latitude, longitude}: LatLng): Position {
  return {lat: latitude, lng: longitude > 180 ? longitude - 360 : longitude};
}

export function convertToRegion(viewport: Viewport): Region {
  return {
    ...convertToLatLng(viewport),
    latitudeDelta: viewport.latSpan,
    longitudeDelta: viewport.lngSpan,
  };
}

/** Across the antimeridian, Android reports a negative `longitudeDelta`. */
export function convertToViewport(region: Region): Viewport {
  const {latitudeDelta, longitudeDelta} = region;
  return {
    ...convertToPosition(region),
    latSpan: latitudeDelta,
    lngSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
