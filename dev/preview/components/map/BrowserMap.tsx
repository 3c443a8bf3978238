import 'leaflet/dist/leaflet.css';
import './map.css';

import {circle as createCircle} from 'leaflet';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapProps} from '../../../../components/platform-components';
import {addBasemap} from './basemap';
import {BrowserMarker} from './BrowserMarker';
import {loadLandRings} from './land-geometry';
import type {LandRing} from './land-geometry';
import {useLeafletMap} from './use-leaflet-map';

export function BrowserMap(props: MapProps): ReactElement {
  const {markers, circle, isInteractive, isDark, accessibilityLabel, style} =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef, props);
  const [landRings, setLandRings] = useState<LandRing[]>();
  const colorScheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    void loadLandRings().then(setLandRings);
  }, []);

  useEffect(() => {
    if (map && landRings) {
      addBasemap(map, landRings);
    }
  }, [map, landRings]);

  useEffect(() => {
    if (!map || !circle) {
      return;
    }
    const layer = createCircle(circle.center, {
      radius: circle.radiusM,
      color: circle.color,
      weight: 1.5,
      dashArray: '3 5',
      fill: false,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, circle]);

  return (
    <View style={[styles.container, style]}>
      <div
        className="fill-parent map"
        role="group"
        aria-label={accessibilityLabel}
        data-loading={landRings === undefined}
        data-interactive={isInteractive}
        style={{colorScheme}}>
        <div ref={containerRef} className="fill-parent" />
      </div>
      {map &&
        markers.map(marker => (
          <BrowserMarker key={marker.id} map={map} marker={marker} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
