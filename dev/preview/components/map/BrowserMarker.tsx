import {divIcon, marker as createMarker} from 'leaflet';
import type {Map as LeafletMap} from 'leaflet';
import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarker} from '../../../../components/platform-components';
import type {Position} from '../../../../models/geometry';
import {convertToPosition} from './viewport';

/** Leaflet adds a marker's pixel row to its z-index; one step must outweigh that. */
const Z_INDEX_STEP = 10_000;

interface BrowserMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
}

export function BrowserMarker({map, marker}: BrowserMarkerProps): ReactElement {
  const {width, height, anchor, accessibilityLabel, zIndex = 0} = marker;
  const {lat, lng} = marker.position;
  const isPressable = marker.onPress !== undefined;
  const isDraggable = marker.onDragEnd !== undefined;
  const [contentElement] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent((position: Position) =>
    marker.onDragEnd?.(position),
  );

  useEffect(() => {
    const layer = createMarker([lat, lng], {
      icon: divIcon({
        html: contentElement,
        className: '',
        iconSize: [width, height],
        iconAnchor: [width / 2, anchor === 'bottom' ? height : height / 2],
      }),
      zIndexOffset: zIndex * Z_INDEX_STEP,
      interactive: isPressable || isDraggable,
      draggable: isDraggable,
      keyboard: false,
    })
      .on('click', () => handlePress())
      .on('dragend', () => handleDragEnd(convertToPosition(layer.getLatLng())))
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [
    map,
    contentElement,
    lat,
    lng,
    width,
    height,
    anchor,
    zIndex,
    isPressable,
    isDraggable,
  ]);

  return createPortal(
    <div role={isPressable ? 'button' : 'img'} aria-label={accessibilityLabel}>
      {marker.content}
    </div>,
    contentElement,
  );
}
