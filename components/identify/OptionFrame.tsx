import type {ReactElement} from 'react';

import {createThemedStyles, radii} from '../../stylesheets';
import {Touchable} from '../generic/Touchable';
import type {TouchableProps} from '../generic/Touchable';

/** The bordered radio button around a key option or a candidate. */
export function OptionFrame({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & {isSelected: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.frame, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    borderColor: colors.divider,
    borderRadius: radii.panel,
    borderWidth: 2,
    overflow: 'hidden',
  },
  selected: {borderColor: colors.primary},
}));
