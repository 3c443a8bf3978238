import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {MAX_COMPACT_FONT_SCALE, useTheme} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {useFormatters} from '../generic/use-formatters';

const MAX_BAR_HEIGHT = 70;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 2;
const BAR_RADIUS = 5;

interface MonthTotal {
  month: string;
  recordCount: number;
}

interface MonthBarProps extends MonthTotal {
  maxCount: number;
  isCurrent: boolean;
}

function MonthBar({
  month,
  recordCount,
  maxCount,
  isCurrent,
}: MonthBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const height =
    recordCount === 0
      ? EMPTY_BAR_HEIGHT
      : Math.max(
          MIN_BAR_HEIGHT,
          Math.round((MAX_BAR_HEIGHT * recordCount) / maxCount),
        );
  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.namedCount', {
        name: formatDate(month, 'monthYear'),
        count: recordCount,
      })}
      style={styles.month}>
      {recordCount > 0 && (
        <AppText
          variant="caption"
          font="bold"
          allowFontScaling={false}
          isCentered
          style={styles.count}>
          {recordCount}
        </AppText>
      )}
      <Svg width="100%" height={height}>
        <Rect
          x="14%"
          width="72%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={colors.primary}
          fillOpacity={isCurrent ? 1 : 0.72}
        />
      </Svg>
      <AppText
        variant="caption"
        color={isCurrent ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered>
        {formatDate(month, 'monthInitial')}
      </AppText>
    </View>
  );
}

/** `monthTotals` is ordered oldest first and ends with the current month. */
export function MonthChart({
  monthTotals,
}: {
  monthTotals: MonthTotal[];
}): ReactElement {
  const {t} = useTranslation();
  const maxCount = Math.max(...monthTotals.map(total => total.recordCount));
  return (
    <Column gap="xs">
      <AppText role="heading" variant="label" color="primary">
        {t('profile.findsByMonth')}
      </AppText>
      <View style={styles.chart}>
        {monthTotals.map((total, index) => (
          <MonthBar
            key={total.month}
            {...total}
            maxCount={maxCount}
            isCurrent={index === monthTotals.length - 1}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-end', flexDirection: 'row', minHeight: 40},
  month: {flex: 1, gap: 2},
  // A four-digit count is wider than its bar and must not wrap.
  count: {marginHorizontal: -8},
});
