import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {radii, spacing, useTheme} from '../../stylesheets';
import {usePlatformComponents} from '../platform-components';

interface IllustrationProps {
  source: BundledImage | undefined;
  height: number;
  /** Omit to fill the parent's width. */
  width?: number;
  background?: 'eggCaseImageBackground' | 'speciesImageBackground';
  style?: StyleProp<ViewStyle>;
}

/** A decorative drawing on a background that keeps it legible in both themes. */
export function Illustration({
  source,
  height,
  width,
  background = 'eggCaseImageBackground',
  style,
}: IllustrationProps): ReactElement {
  const {colors} = useTheme();
  const {Image} = usePlatformComponents();
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: colors[background], height, width},
        style,
      ]}>
      {source !== undefined && (
        <Image source={source} contentFit="contain" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.input, padding: spacing.sm},
  image: {flex: 1},
});
