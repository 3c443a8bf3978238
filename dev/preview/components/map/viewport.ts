import {latLngBounds} from 'leaflet';
import type {LatLng, Map as LeafletMap} from 'leaflet';

import type {Position, Viewport} from '../../../../models/geometry';

export function convertToPosition(latLng: LatLng): Position {
  const {lat, lng} = latLng.wrap();
  return {lat, lng};
}

export function readViewport(map: LeafletMap): Viewport {
  const bounds = map.getBounds();
  return {
    ...convertToPosition(map.getCenter()),
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lngSpan: bounds.getEast() - bounds.getWest(),
  };
}

/** Fits both spans, as the native map does. Fires `moveend` before it returns. */
export function showViewport(
  map: LeafletMap,
  {lat, lng, latSpan, lngSpan}: Viewport,
): void {
  const bounds = latLngBounds(
    [lat - latSpan / 2, lng - lngSpan / 2],
    [lat + latSpan / 2, lng + lngSpan / 2],
  );
  map.setView([lat, lng], map.getBoundsZoom(bounds), {animate: false});
}
