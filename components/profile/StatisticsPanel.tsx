import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isCountedRecord} from '../../models/logbook-item';
import {countRecordsByMonth} from '../../models/logbook-query';
import {createObservedAt, getObservedMonth} from '../../models/observed-at';
import {useAppSelector, useLogbookItems} from '../../store/hooks';
import {selectUnlockedCards} from '../../store/logbook-selectors';
import {createThemedStyles, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Divider} from '../generic/Divider';
import {Panel} from '../generic/Panel';
import {useFormatters} from '../generic/use-formatters';
import {useIsCompact} from '../generic/use-is-compact';
import {MonthChart} from './MonthChart';

const CHART_MONTH_COUNT = 12;

export function StatisticsPanel(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {formatNumber} = useFormatters();
  const items = useLogbookItems(useIsFocused());
  const cardCount = useAppSelector(selectUnlockedCards).length;
  const currentMonth = getObservedMonth(createObservedAt(Date.now()));
  const {recordCount, verifiedCount, monthTotals} = useMemo(
    () => ({
      recordCount: items.filter(isCountedRecord).length,
      verifiedCount: items.filter(({badge}) => badge === 'verified').length,
      monthTotals: countRecordsByMonth(items, currentMonth, CHART_MONTH_COUNT),
    }),
    [currentMonth, items],
  );
  const totals = [
    {label: t('profile.totals.finds'), count: recordCount},
    {label: t('profile.totals.verified'), count: verifiedCount},
    {label: t('profile.totals.cards'), count: cardCount},
  ];
  return (
    <Panel>
      <View style={isCompact ? styles.totalsColumn : styles.totalsRow}>
        {totals.map(({label, count}, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatNumber(count)}`}
            style={!isCompact && [styles.total, index > 0 && styles.divided]}>
            <AppText variant="headline" isCentered>
              {formatNumber(count)}
            </AppText>
            <AppText variant="label" color="primary" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
      <MonthChart monthTotals={monthTotals} />
    </Panel>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  totalsRow: {flexDirection: 'row'},
  totalsColumn: {gap: spacing.sm},
  total: {flex: 1},
  divided: {borderLeftColor: colors.divider, borderLeftWidth: 1},
}));
