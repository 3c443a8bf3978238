import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {
  MIN_TARGET_SIZE,
  createThemedStyles,
  spacing,
  useTheme,
} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Touchable} from './Touchable';
import {useIsCompact} from './use-is-compact';

const BUTTON_HEIGHT = 52;

const LABEL_COLORS = {
  accent: 'onAccent',
  outline: 'primary',
  tonal: 'primary',
  danger: 'danger',
  inverse: 'onNavigation',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, ColorToken>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  // Large text needs the icon's width.
  const isCompact = useIsCompact();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && !isCompact && icon && <Icon source={icon} color={color} />}
      <AppText variant="name" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, tints}) => ({
  button: {
    alignItems: 'center',
    borderRadius: BUTTON_HEIGHT / 2,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  accent: {backgroundColor: colors.accent},
  outline: {borderColor: colors.primary, borderWidth: 1},
  tonal: {backgroundColor: colors.surface},
  danger: {backgroundColor: tints.danger},
  inverse: {borderColor: colors.onNavigationOutline, borderWidth: 1},
  text: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0},
  dangerText: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0},
}));
