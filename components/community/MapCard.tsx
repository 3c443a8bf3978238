import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, StyleSheet} from 'react-native';

import {radii, spacing} from '../../stylesheets';
import {IconButton} from '../generic/IconButton';
import {MapOverlay} from '../generic/MapOverlay';
import {useEntranceAnimation} from '../generic/use-entrance-animation';
import {useReducedMotion} from '../generic/use-reduced-motion';

const SLIDE_DURATION_MS = 240;

interface MapCardProps {
  /** Adds a close button over the top right corner of `children`. */
  onClose?: () => void;
  children: ReactNode;
}

/** A card that slides in over the bottom of the map, and scrolls if the map is too short for it. */
export function MapCard({onClose, children}: MapCardProps): ReactElement {
  const {t} = useTranslation();
  const progress = useEntranceAnimation(SLIDE_DURATION_MS);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [useReducedMotion() ? 0 : spacing.xxxl, 0],
  });
  return (
    <Animated.View
      style={[
        styles.container,
        {opacity: progress, transform: [{translateY}]},
      ]}>
      <MapOverlay style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          {children}
          {onClose && (
            <IconButton
              icon={X}
              color="muted"
              label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </ScrollView>
      </MapOverlay>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  card: {
    borderRadius: radii.panel,
    flexShrink: 1,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  content: {gap: spacing.sm, padding: spacing.md},
  closeButton: {position: 'absolute', right: 0, top: 0},
});
