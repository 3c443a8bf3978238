import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapPressEvent} from 'react-native-maps';

import {useReducedMotion} from '../generic/use-reduced-motion';
import type {MapProps} from '../platform-components';
import {DeviceMapMarker} from './DeviceMapMarker';
import {
  convertToLatLng,
  convertToPosition,
  convertToRegion,
  convertToViewport,
} from './map-coordinates';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './map-styles';

const MOVE_DURATION_MS = 300;

export function DeviceMap({
  viewport,
  markers,
  circle,
  isInteractive,
  isDark,
  accessibilityLabel,
  onPress,
  onViewportChange,
  style,
}: MapProps): ReactElement | null {
  const mapRef = useRef<MapView>(null);
  const appliedViewportRef = useRef(viewport);
  const [initialRegion] = useState(() => convertToRegion(viewport));
  const [isReady, setIsReady] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // The native map drops a move that arrives before it is ready.
    if (isReady && appliedViewportRef.current !== viewport) {
      appliedViewportRef.current = viewport;
      mapRef.current?.animateToRegion(
        convertToRegion(viewport),
        isMotionReduced ? 0 : MOVE_DURATION_MS,
      );
    }
  }, [isReady, isMotionReduced, viewport]);

  function handlePress({nativeEvent}: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToPosition(nativeEvent.coordinate));
    }
  }

  // An Android map that leaves the window before it is ready never draws a marker.
  if (!isFocused && !isReady) {
    return null;
  }

  return (
    <View
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      pointerEvents={isInteractive || onPress ? 'auto' : 'none'}
      style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        // The toolbar would pass a marker's exact position to the Google Maps app.
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={(region, {isGesture = false}) =>
          onViewportChange?.(convertToViewport(region), isGesture)
        }
        style={StyleSheet.absoluteFill}>
        {circle && (
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusM}
            strokeColor={circle.color}
            strokeWidth={1.5}
            fillColor="transparent"
          />
        )}
        {markers.map(marker => (
          <DeviceMapMarker
            key={`${marker.id}:${marker.appearanceKey}`}
            marker={marker}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
