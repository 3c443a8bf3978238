import {map as createMap} from 'leaflet';
import type {LeafletMouseEvent, Map as LeafletMap} from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {RefObject} from 'react';

import type {MapProps} from '../../../../components/platform-components';
import {convertToPosition, readViewport, showViewport} from './viewport';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  trackResize: false,
  // Leaflet's animation timer throws if the map is removed during a zoom.
  zoomAnimation: false,
  zoomSnap: 0,
  minZoom: 0,
  maxZoom: 19,
};

/** Returns null until the container has a size, which a viewport needs to be fitted. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
  {viewport, onPress, onViewportChange}: MapProps,
): LeafletMap | null {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const isGesture = useRef(true);
  const handlePress = useEffectEvent((event: LeafletMouseEvent) =>
    onPress?.(convertToPosition(event.latlng)),
  );
  const handleMoveEnd = useEffectEvent((movedMap: LeafletMap) =>
    onViewportChange?.(readViewport(movedMap), isGesture.current),
  );
  const moveWithoutGesture = useEffectEvent((moveMap: () => void) => {
    isGesture.current = false;
    moveMap();
    isGesture.current = true;
  });

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = createMap(container, MAP_OPTIONS)
      .on('click', event => handlePress(event))
      .on('moveend', () => handleMoveEnd(newMap));
    const resizeObserver = new ResizeObserver(() => {
      // A screen that the navigator has hidden has no size.
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        moveWithoutGesture(() => newMap.invalidateSize());
        setMap(newMap);
      }
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      setMap(null);
      newMap.off('moveend').remove();
    };
  }, [containerRef]);

  useEffect(() => {
    if (map !== null) {
      moveWithoutGesture(() => showViewport(map, viewport));
    }
  }, [map, viewport]);

  return map;
}
