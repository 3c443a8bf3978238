import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Column} from './Column';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the target, which is easier to hit with wet hands than a system switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Column isFlexible>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  track: {
    backgroundColor: colors.outline,
    borderRadius: radii.round,
    padding: 3,
    width: 50,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    backgroundColor: colors.background,
    borderRadius: radii.round,
    height: 24,
    width: 24,
  },
}));
