import type {MapPoint} from './clustering';
import type {Position, Viewport} from './geometry';
import type {LogbookItem} from './logbook-item';
import {hasPosition} from './logbook-status';

/** A phone's map cannot zoom out to two continents; it would open on the sea between them. */
const MAX_OFFSET_DEGREES = 15;
const MIN_SPAN_DEGREES = 0.1;
const PADDING_FACTOR = 1.4;

export interface LogbookPoint extends MapPoint {
  item: LogbookItem;
}

/** One point for each record that has a location, in the order of `items`. */
export function createLogbookPoints(
  items: readonly LogbookItem[],
): LogbookPoint[] {
  return items.flatMap(item =>
    item.kind === 'record' && hasPosition(item)
      ? {
          lat: item.lat,
          lng: item.lng,
          projectId: item.projectId,
          recordCount: 1,
          item,
        }
      : [],
  );
}

function getRange(values: number[]): {center: number; span: number} {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * PADDING_FACTOR),
  };
}

/** Encloses the first of `positions` and the others in its part of the world. */
export function findEnclosingViewport(
  positions: readonly Position[],
): Viewport | null {
  const [anchor] = positions;
  if (anchor === undefined) {
    return null;
  }
  const nearbyPositions = positions.filter(
    ({lat, lng}) =>
      Math.max(Math.abs(lat - anchor.lat), Math.abs(lng - anchor.lng)) <=
      MAX_OFFSET_DEGREES,
  );
  const latRange = getRange(nearbyPositions.map(({lat}) => lat));
  const lngRange = getRange(nearbyPositions.map(({lng}) => lng));
  return {
    lat: latRange.center,
    lng: lngRange.center,
    latSpan: latRange.span,
    lngSpan: lngRange.span,
  };
}
