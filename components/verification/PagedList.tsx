import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {ErrorState} from '../generic/ErrorState';
import {LoadingRows} from '../generic/LoadingRows';

// By default the list holds its first visible row in place, which would hide a new row above it.
const SCROLL_ANCHORING = {disabled: true};

interface PagedQuery {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'numColumns'
  | 'ItemSeparatorComponent'
  | 'viewabilityConfig'
  | 'onViewableItemsChanged'
> {
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  header: ReactElement;
  emptyState: ReactElement;
}

/** Shows an infinite query, with its loading, error and empty states. */
export function PagedList<Item extends {id: string | number}>({
  query,
  items,
  header,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const {fetchNextPage, hasNextPage, isError, isFetching} = query;
  const [endItemCount, setEndItemCount] = useState(0);
  const listRef = useRef<FlashListRef<Item>>(null);

  // A request for the next page is ignored during a live update, so it waits until that ends.
  const isAtEnd = items !== undefined && items.length <= endItemCount;
  const shouldFetch = isAtEnd && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetch]);

  // The list tracks viewability by index, so it would not report a replaced item.
  useEffect(() => {
    listRef.current?.recomputeViewableItems();
  }, [items]);

  const renderProgress = (
    onRetry: () => void,
    rowCount: number,
  ): ReactElement =>
    isError ? (
      <ErrorState onRetry={onRetry} />
    ) : (
      <LoadingRows rowCount={rowCount} />
    );

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={items}
      keyExtractor={({id}) => String(id)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? emptyState : renderProgress(query.refetch, 4)}
      ListFooterComponent={
        items && hasNextPage ? renderProgress(fetchNextPage, 1) : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={() => setEndItemCount(items?.length ?? 0)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
  header: {paddingBottom: spacing.md},
});
