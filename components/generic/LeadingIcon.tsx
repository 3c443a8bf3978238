import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {typography} from '../../stylesheets';
import {Icon} from './Icon';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  /** The text's `maxFontSizeMultiplier`. */
  maxFontScale?: number;
}

/** In a row, stays centred on the first line of `small` or `label` text. */
export function LeadingIcon({
  maxFontScale = Infinity,
  ...iconProps
}: LeadingIconProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const height =
    typography.small.lineHeight * Math.min(fontScale, maxFontScale);
  return (
    <View style={[styles.line, {height}]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignSelf: 'flex-start', justifyContent: 'center'},
});
