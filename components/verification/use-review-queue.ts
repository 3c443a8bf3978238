import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {needsReview} from '../../models/verification';
import type {
  QueueFilter,
  RecordVersion,
  ReviewRecord,
} from '../../models/verification';
import {useListQueueInfiniteQuery} from '../../store/verification-api';

const MIN_LOADED_RECORD_COUNT = 6;

export interface ReviewQueue {
  status: 'loading' | 'failed' | 'loaded';
  /** A snapshot, which no live update replaces: a decision applies to what the verifier saw. */
  record: ReviewRecord | undefined;
  upcomingRecords: ReviewRecord[];
  showRecord(record: ReviewRecord): void;
  /** Replaces the snapshot, or moves on if `result` is null or needs no further review. */
  updateRecord(previous: ReviewRecord, result: ReviewRecord | null): void;
  /** Moves a record to the end of the queue while this screen is open. */
  skipRecord(id: string): void;
  reloadQueue(): void;
}

function isObsolete(record: RecordVersion, finished: RecordVersion): boolean {
  return record.id === finished.id && record.version <= finished.version;
}

export function useReviewQueue(filter: QueueFilter): ReviewQueue {
  const {
    currentData,
    fetchNextPage,
    hasNextPage,
    isError,
    isFetching,
    refetch,
  } = useListQueueInfiniteQuery(filter);
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState<{
    filter: QueueFilter;
    record: ReviewRecord;
  }>();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  // Hides finished records from the cached pages until those have been fetched again.
  const [finishedVersions, setFinishedVersions] = useState<RecordVersion[]>([]);

  const cachedRecords = currentData?.pages.flatMap(page => page.records) ?? [];
  const isCached = (version: RecordVersion): boolean =>
    cachedRecords.some(record => isObsolete(record, version));
  if (!finishedVersions.every(isCached)) {
    setFinishedVersions(finishedVersions.filter(isCached));
  }
  const records = cachedRecords
    .filter(
      record => !finishedVersions.some(version => isObsolete(record, version)),
    )
    .sort(
      (first, second) =>
        skippedIds.indexOf(first.id) - skippedIds.indexOf(second.id),
    );

  // Behind another screen the queue follows the server, because the verifier may decide there.
  const record =
    isFocused && snapshot?.filter === filter ? snapshot.record : records[0];
  const expectedSnapshot = isFocused && record ? {filter, record} : undefined;
  if (!shallowEqual(snapshot, expectedSnapshot)) {
    setSnapshot(expectedSnapshot);
  }

  const unseenCount = records.filter(({id}) => !skippedIds.includes(id)).length;
  const needsNextPage = hasNextPage && unseenCount < MIN_LOADED_RECORD_COUNT;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [fetchNextPage, isError, isFetching, needsNextPage]);

  const isComplete = currentData !== undefined && !hasNextPage;
  const incompleteStatus = isError ? 'failed' : 'loading';
  return {
    status: isComplete ? 'loaded' : incompleteStatus,
    record,
    upcomingRecords: records.filter(({id}) => id !== record?.id),
    showRecord: selectedRecord => setSnapshot({filter, record: selectedRecord}),
    updateRecord(previous, result) {
      const replacement =
        result && needsReview(result) ? {filter, record: result} : undefined;
      if (!replacement) {
        setFinishedVersions(versions => [...versions, previous]);
      }
      setSnapshot(current =>
        current?.record.id === previous.id ? replacement : current,
      );
    },
    skipRecord(id) {
      setSkippedIds([...skippedIds.filter(skippedId => skippedId !== id), id]);
      setSnapshot(undefined);
    },
    reloadQueue: refetch,
  };
}
