import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {radii, useTheme} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, {backgroundColor: colors.divider}, style]}>
      <View
        style={[
          styles.bar,
          {backgroundColor: colors[color], width: `${percentage}%`},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: radii.round, height: 8},
});
