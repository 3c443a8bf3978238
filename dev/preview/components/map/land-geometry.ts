import {Bounds, LineUtil, Point, PolyUtil} from 'leaflet';
import type {LatLngBounds, LatLngTuple} from 'leaflet';
import type {FeatureCollection, MultiPolygon, Position} from 'geojson';
import {feature} from 'topojson-client';
import landUrl from 'world-atlas/land-10m.json?url';

/** A closed coastline. `x` is longitude and `y` is latitude. */
export interface LandRing {
  points: Point[];
  bounds: Bounds;
}

/** The world repeats on both sides of the antimeridian. */
const WORLD_OFFSETS_DEGREES = [-360, 0, 360];

let landRingsPromise: Promise<LandRing[]> | undefined;

/** Removes the 360° jumps at the antimeridian, which would draw as horizontal bands. */
function unwrapLongitudes(coordinates: Position[]): Point[] {
  let previousLng = 0;
  return coordinates.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return new Point(previousLng, lat);
  });
}

async function fetchLandRings(): Promise<LandRing[]> {
  const topology = await (await fetch(landUrl)).json();
  const land = feature(
    topology,
    'land',
  ) as unknown as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({geometry}) => geometry.coordinates.flat())
    .map(unwrapLongitudes)
    .map(points => ({points, bounds: new Bounds(points)}));
}

/** Loads Natural Earth's 1:10 million land polygons, once. */
export function loadLandRings(): Promise<LandRing[]> {
  landRingsPromise ??= fetchLandRings();
  return landRingsPromise;
}

/** Reduces the world's 400,000 points to those that `area` shows at `toleranceDegrees`. */
export function clipLandRings(
  rings: LandRing[],
  area: LatLngBounds,
  toleranceDegrees: number,
): LatLngTuple[][] {
  return WORLD_OFFSETS_DEGREES.flatMap(lngOffset => {
    const clipBounds = new Bounds(
      [area.getWest() - lngOffset, area.getSouth()],
      [area.getEast() - lngOffset, area.getNorth()],
    );
    return rings
      .filter(ring => ring.bounds.intersects(clipBounds))
      .map(ring => PolyUtil.clipPolygon(ring.points, clipBounds))
      .map(points => LineUtil.simplify(points, toleranceDegrees))
      .filter(points => points.length > 2)
      .map(points => points.map(({x, y}): LatLngTuple => [y, x + lngOffset]));
  });
}
