import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';

import {spacing} from '../../stylesheets';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  /** Pushes the first and last child to the edges. */
  isJustified?: boolean;
}

export function Row({
  gap = 'sm',
  isWrapping = false,
  isJustified = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {columnGap: spacing[gap]},
        isWrapping && styles.wrapping,
        isJustified && styles.justified,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', maxWidth: '100%'},
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
  justified: {justifyContent: 'space-between'},
});
