import type {ReactElement} from 'react';
import {View} from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
} from '../../stylesheets';
import {AppText} from './AppText';
import {useFormatters} from './use-formatters';

const TEXT_PROPS = {
  isCentered: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

/** `date` is RFC 3339 text; the tile shows its local date. */
export function DateTile({date}: {date: string}): ReactElement {
  const styles = useStyles();
  const {formatDate} = useFormatters();
  return (
    <View accessible aria-label={formatDate(date, 'date')} style={styles.tile}>
      <AppText
        {...TEXT_PROPS}
        variant="caption"
        color="onNavigation"
        style={styles.month}>
        {formatDate(date, 'month')}
      </AppText>
      <AppText {...TEXT_PROPS} variant="headline">
        {formatDate(date, 'day')}
      </AppText>
      <AppText {...TEXT_PROPS} variant="caption" color="primary">
        {formatDate(date, 'year')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tints}) => ({
  tile: {
    backgroundColor: tints.primary,
    borderRadius: radii.input,
    minWidth: 64,
    overflow: 'hidden',
    paddingBottom: spacing.sm,
  },
  month: {
    backgroundColor: colors.navigationBackground,
    marginBottom: 2,
    paddingVertical: 3,
  },
}));
