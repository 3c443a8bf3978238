import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';

import type {MapMarker} from '../platform-components';
import {convertToLatLng, convertToPosition} from './map-coordinates';

/** SVG content is drawn some frames after layout, and no event reports it. */
const TRACKING_DURATION_MS = 500;

const ANCHOR_POINTS = {bottom: {x: 0.5, y: 1}, center: {x: 0.5, y: 0.5}};

/** Draws its content once. The map remounts it when `appearanceKey` changes. */
export function DeviceMapMarker({marker}: {marker: MapMarker}): ReactElement {
  const {width, height, onPress, onDragEnd} = marker;
  const [content] = useState(marker.content);
  // While tracking, the native map rasterises the content on every frame.
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={convertToLatLng(marker.position)}
      anchor={ANCHOR_POINTS[marker.anchor]}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={isTracking}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={event =>
        onDragEnd?.(convertToPosition(event.nativeEvent.coordinate))
      }>
      <View collapsable={false} style={{width, height}}>
        {content}
      </View>
    </Marker>
  );
}
