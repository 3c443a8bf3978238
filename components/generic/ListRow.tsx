import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {MediaRow} from './MediaRow';
import {Touchable} from './Touchable';
import {useIsCompact} from './use-is-compact';

interface ListRowProps {
  picture: ReactNode;
  title: string;
  /** Bold text at the trailing edge, such as a count or distance. */
  value?: string;
  /** Muted text under `value`, such as a date. */
  caption?: string;
  accessory?: ReactNode;
  onPress: () => void;
  /** Shown under the title. */
  children?: ReactNode;
}

export function ListRow({
  picture,
  title,
  value,
  caption,
  accessory,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const trailingText = Boolean(value || caption) && (
    <View style={isCompact ? styles.inlineValues : styles.trailingValues}>
      {value ? <AppText variant="name">{value}</AppText> : null}
      {caption ? (
        <AppText variant="small" color="muted">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <MediaRow picture={picture} gap="xs">
        <AppText variant="name">{title}</AppText>
        {children}
        {isCompact && trailingText}
      </MediaRow>
      {!isCompact && trailingText}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
  },
  trailingValues: {alignItems: 'flex-end', gap: spacing.xs},
  inlineValues: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
