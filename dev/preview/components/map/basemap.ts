import {divIcon, layerGroup, marker, polygon, svg} from 'leaflet';
import type {LayerGroup, Map as LeafletMap} from 'leaflet';

import {clipLandRings} from './land-geometry';
import type {LandRing} from './land-geometry';

const PANE_NAME = 'tilePane';
/** How far the drawing extends beyond each edge, in viewport sizes, so that a drag shows no gap. */
const OVERSCAN_RATIO = 1;
const MIN_TOWN_ZOOM = 7;

const LAND_STYLES = [
  {className: 'map-shelf', weight: 44},
  {className: 'map-shallows', weight: 20},
  {className: 'map-land', weight: 1},
];

/** Labels for orientation near the sample records. */
const TOWNS: [name: string, lat: number, lng: number][] = [
  ['Bude', 50.83, -4.54],
  ['Newquay', 50.41, -5.08],
  ['Penzance', 50.12, -5.54],
  ['Plymouth', 50.38, -4.14],
  ['Truro', 50.26, -5.05],
  ['Faro', 37.02, -7.93],
  ['Portimão', 37.14, -8.54],
  ['Sagres', 37.01, -8.94],
  ['Gosford', -33.43, 151.34],
  ['Sydney', -33.87, 151.21],
  ['Wollongong', -34.42, 150.89],
];

function createTownLayer(): LayerGroup {
  return layerGroup(
    TOWNS.map(([name, lat, lng]) =>
      marker([lat, lng], {
        icon: divIcon({
          className: 'map-town',
          iconSize: [5, 5],
          html: `<span data-name="${name}"></span>`,
        }),
        pane: PANE_NAME,
        zIndexOffset: 10_000,
        interactive: false,
        keyboard: false,
      }),
    ),
  );
}

export function addBasemap(map: LeafletMap, landRings: LandRing[]): void {
  const renderer = svg({pane: PANE_NAME, padding: OVERSCAN_RATIO});
  const landLayers = LAND_STYLES.map(style =>
    polygon([], {
      ...style,
      renderer,
      interactive: false,
      smoothFactor: 0,
    }).addTo(map),
  );
  const townLayer = createTownLayer();

  function drawVisibleArea(): void {
    const degreesPerPixel = 360 / (256 * 2 ** map.getZoom());
    const outlines = clipLandRings(
      landRings,
      map.getBounds().pad(OVERSCAN_RATIO),
      degreesPerPixel / 2,
    );
    landLayers.forEach(layer => layer.setLatLngs(outlines));
    if (map.getZoom() >= MIN_TOWN_ZOOM) {
      townLayer.addTo(map);
    } else {
      townLayer.remove();
    }
  }

  map.getPane(PANE_NAME)?.setAttribute('aria-hidden', 'true');
  map.on('moveend', drawVisibleArea);
  map.whenReady(drawVisibleArea);
}
