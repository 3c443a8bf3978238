import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';

import {createThemedStyles, radii, spacing} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
  /** Set, to true or false, on each chip of a single-choice group. */
  isSelected?: boolean;
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'primary',
  labelColor = 'text',
  isSelected,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}>
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon
            source={icon}
            size={18}
            color={isSelected ? 'onPrimary' : iconColor}
          />
        )}
        <AppText variant="label" color={isSelected ? 'onPrimary' : labelColor}>
          {label}
        </AppText>
        {hasMenu && <Icon source={ChevronDown} size={16} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    columnGap: 6,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selected: {backgroundColor: colors.primary},
}));
