.map .leaflet-container {
  background: light-dark(#b9dcee, #0e2a3d);
  font: inherit;
  outline: none;
}

.map[data-interactive='false'] * {
  pointer-events: none !important;
}

.map-shelf {
  fill: none;
  stroke: light-dark(#c3e2f1, #113046);
}

.map-shallows {
  fill: none;
  stroke: light-dark(#cfe8f4, #153850);
}

.map-land {
  fill: light-dark(#f6f3e8, #222e33);
  fill-opacity: 1;
  stroke: light-dark(#9dc1d4, #3d5c6e);
}

.map-town {
  border-radius: 50%;
  background: currentColor;
  color: light-dark(#506572, #9fb3c0);
}

/* Generated content keeps town names out of tests' text queries. */
.map-town span::after {
  content: attr(data-name);
  position: absolute;
  top: -6px;
  left: 9px;
  font: 12px/16px Figtree-SemiBold;
}

/* Leaflet raises every SVG in the map pane, which would reorder the layers of a marker. */
.leaflet-map-pane .leaflet-marker-icon svg {
  z-index: auto;
}
