import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';

import {spacing} from '../../stylesheets';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && {gap: spacing[gap]}, isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
});
