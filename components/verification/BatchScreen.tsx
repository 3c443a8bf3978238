import CheckCheck from 'lucide-react-native/icons/check-check';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  useListQueueInfiniteQuery,
  useVerifyRecordsMutation,
} from '../../store/verification-api';
import {spacing} from '../../stylesheets';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {useToast} from '../generic/ToastProvider';
import {useIsCompact} from '../generic/use-is-compact';
import type {ScreenProps} from '../navigation/routes';
import {BatchTile} from './BatchTile';
import {EmptyQueue} from './EmptyQueue';
import {ErrorBanner} from './ErrorBanner';
import {ListHeading} from './ListHeading';
import {PagedList} from './PagedList';
import {QueueFilters} from './QueueFilters';
import {StaffScreen} from './StaffScreen';
import {useBatchSelection} from './use-batch-selection';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 60};

export function BatchScreen({
  route,
}: ScreenProps<'BatchVerification'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const columnCount = useIsCompact() ? 1 : 2;
  const [filter, setFilter] = useState(route.params.filter);
  const query = useListQueueInfiniteQuery(filter);
  const pages = query.currentData?.pages;
  const records = useMemo(() => pages?.flatMap(page => page.records), [pages]);
  const selection = useBatchSelection(records ?? []);
  const [verifyRecords, {data: result, isError, isLoading}] =
    useVerifyRecordsMutation();
  const count = selection.selectedRecords.length;
  const skippedCount = result?.skippedIds.length ?? 0;

  async function verifySelection(): Promise<void> {
    const {data} = await verifyRecords(selection.selectedRecords);
    if (data) {
      selection.clearSelection();
      showToast(
        t('verification.batch.verified', {count: data.verifiedIds.length}),
      );
    }
  }

  const footer = (
    <ButtonRow
      secondary={
        count === 0
          ? {
              label: t('verification.batch.selectSeen'),
              onPress: selection.selectSeenRecords,
            }
          : {
              label: t('verification.batch.clear'),
              onPress: selection.clearSelection,
            }
      }
      primary={{
        label:
          count === 0
            ? t('verification.actions.verify')
            : t('verification.batch.verify', {count}),
        icon: CheckCheck,
        isBusy: isLoading,
        isDisabled: count === 0,
        onPress: verifySelection,
      }}
    />
  );

  return (
    <StaffScreen
      layout="fixed"
      banner={
        (isError || skippedCount > 0) && (
          <ErrorBanner
            message={
              isError
                ? t('verification.failed')
                : t('verification.batch.skipped', {count: skippedCount})
            }
          />
        )
      }
      footer={Boolean(records?.length) && footer}>
      <PagedList
        query={query}
        items={records}
        numColumns={columnCount}
        header={
          <Column>
            <ListHeading
              title={t('verification.batch.title')}
              hint={t('verification.batch.hint')}
            />
            <QueueFilters filter={filter} onChange={setFilter} />
          </Column>
        }
        emptyState={<EmptyQueue filter={filter} onChangeFilter={setFilter} />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({viewableItems}) =>
          selection.markRecordsSeen(viewableItems.map(({item}) => item))
        }
        renderItem={({item, index}) => (
          <View
            style={
              columnCount > 1 &&
              (index % columnCount === 0 ? styles.leftCell : styles.rightCell)
            }>
            <BatchTile
              record={item}
              isSelected={selection.selectedRecords.includes(item)}
              onToggle={() => selection.toggleRecord(item)}
            />
          </View>
        )}
      />
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  leftCell: {paddingRight: spacing.md / 2},
  rightCell: {paddingLeft: spacing.md / 2},
});
