import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet} from 'react-native';

import type {LogbookItem} from '../../models/logbook-item';
import {groupByMonth} from '../../models/logbook-query';
import type {SortOrder} from '../../models/logbook-query';
import {useServices} from '../../store/hooks';
import {spacing, useTheme} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Divider} from '../generic/Divider';
import {useFormatters} from '../generic/use-formatters';
import {LogbookRow} from './LogbookRow';

// By default the list holds its first visible row in place, which would hide a new find above it.
const SCROLL_ANCHORING = {disabled: true};

type ListEntry = LogbookItem | {kind: 'heading'; id: string; title: string};

interface LogbookListProps {
  items: LogbookItem[];
  sortOrder: SortOrder;
  header: ReactElement;
  emptyState: ReactElement;
}

function hasMonthHeadings(sortOrder: SortOrder): boolean {
  return sortOrder === 'newest' || sortOrder === 'oldest';
}

function useListEntries(
  items: LogbookItem[],
  sortOrder: SortOrder,
): ListEntry[] {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return useMemo(() => {
    if (hasMonthHeadings(sortOrder)) {
      return groupByMonth(items).flatMap((group): ListEntry[] => [
        {
          kind: 'heading',
          id: group.month,
          title: formatDate(group.month, 'monthYear'),
        },
        ...group.items,
      ]);
    }
    const title = t(`logbook.sort.${sortOrder}`);
    return items.length > 0
      ? [{kind: 'heading', id: sortOrder, title}, ...items]
      : [];
  }, [formatDate, items, sortOrder, t]);
}

function renderEntry({
  item,
  extraData: sortOrder,
}: ListRenderItemInfo<ListEntry>): ReactElement {
  return item.kind === 'heading' ? (
    <AppText
      role="heading"
      variant="label"
      color="primary"
      style={styles.heading}>
      {item.title}
    </AppText>
  ) : (
    <>
      <LogbookRow item={item} isYearKnown={hasMonthHeadings(sortOrder)} />
      <Divider />
    </>
  );
}

const getEntryKey = (entry: ListEntry): string => entry.id;
const getEntryType = (entry: ListEntry): string => entry.kind;

export function LogbookList({
  items,
  sortOrder,
  header,
  emptyState,
}: LogbookListProps): ReactElement {
  const {colors} = useTheme();
  const {account} = useServices();
  const entries = useListEntries(items, sortOrder);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(listRef);

  async function refreshLogbook(): Promise<void> {
    setIsRefreshing(true);
    await account.synchronize();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      extraData={sortOrder}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLogbook}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
  heading: {paddingTop: spacing.md},
});
