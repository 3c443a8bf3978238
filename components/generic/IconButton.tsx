import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {OVERLAY_SHADOW, createThemedStyles, radii} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** Adds a background and shadow, for use over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}>
      <Icon source={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  floating: {backgroundColor: colors.background, boxShadow: OVERLAY_SHADOW},
}));
