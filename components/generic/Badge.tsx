import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {radii, spacing, useTheme} from '../../stylesheets';
import type {Tone} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconSource} from './Icon';
import {Row} from './Row';

interface BadgeProps {
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({
  label,
  accessibilityLabel,
  tone = 'primary',
  icon,
}: BadgeProps): ReactElement {
  const {tints} = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: tints[tone]}]}>
      {icon && <Icon source={icon} size={14} color={tone} />}
      <AppText
        variant="caption"
        font="bold"
        aria-label={accessibilityLabel}
        color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.panel,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
