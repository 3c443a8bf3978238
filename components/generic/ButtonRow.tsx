import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets';
import {Button} from './Button';
import type {ButtonProps} from './Button';

interface ButtonRowProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** Two actions side by side; they stack when their labels do not fit. */
export function ButtonRow({secondary, primary}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="outline" {...secondary} style={styles.secondary} />
      )}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
  },
  // The padding is a minimum, which lets longer translations share a line.
  secondary: {flexGrow: 1, paddingHorizontal: spacing.md},
  primary: {flexGrow: 3, paddingHorizontal: spacing.md},
});
