import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import type {Position} from '../../models/geometry';
import {createViewport} from '../../models/viewport';
import {radii, spacing} from '../../stylesheets';
import {AppMap} from './AppMap';
import {createPinAppearance} from './MapPin';

const PREVIEW_SPAN_KM = 3;

interface MapPreviewProps {
  position: Position;
  projectId: ProjectId;
  style?: StyleProp<ViewStyle>;
  /** Overlays, laid out from the top left. */
  children?: ReactNode;
}

/** A small map of one pin that ignores gestures, so that its screen can scroll. */
export function MapPreview({
  position: {lat, lng},
  projectId,
  style,
  children,
}: MapPreviewProps): ReactElement {
  const {t} = useTranslation();
  const viewport = useMemo(
    () => createViewport({lat, lng}, PREVIEW_SPAN_KM),
    [lat, lng],
  );
  const marker = {
    id: 'pin',
    position: {lat, lng},
    accessibilityLabel: t('map.pin'),
    ...createPinAppearance(projectId),
  };
  return (
    <View style={[styles.frame, style]}>
      <AppMap
        viewport={viewport}
        markers={[marker]}
        isInteractive={false}
        accessibilityLabel={t('map.label')}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'flex-start',
    borderRadius: radii.input,
    minHeight: 132,
    overflow: 'hidden',
    padding: spacing.sm,
  },
});
