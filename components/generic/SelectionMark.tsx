import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii} from '../../stylesheets';
import {Icon} from './Icon';

/** The visual state of a radio button or checkbox; its parent carries the role. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon source={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  mark: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderRadius: radii.round,
    borderWidth: 1,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
