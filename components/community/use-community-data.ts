import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {createCommunityPoints, mergeReportPages} from '../../models/community';
import type {
  CommunityPoint,
  CommunityQuery,
  CommunityReport,
} from '../../models/community';
import {
  useGetCommunityMapQuery,
  useListReportsInfiniteQuery,
} from '../../store/community-api';
import type {ReportQuery} from '../../store/community-api';

const MAX_CACHE_AGE_SECONDS = 5;

/** `outdated` means that data is shown although the last request failed. */
export type LoadStatus = 'loading' | 'loaded' | 'outdated' | 'failed';

interface QueryResult {
  status: LoadStatus;
  refetch: () => Promise<unknown>;
}

export interface PointsResult extends QueryResult {
  points: CommunityPoint[];
}

export interface ReportsResult extends QueryResult {
  reports: CommunityReport[];
  totalCount: number;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page or during another request. */
  fetchNextPage: () => void;
}

/** A hidden screen is unsubscribed, so that live updates cost it no requests. */
function useQueryOptions(isPaused: boolean): {
  skip: boolean;
  refetchOnMountOrArgChange: number;
} {
  return {
    skip: !useIsFocused() || isPaused,
    refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  };
}

/** RTK Query drops an invalidated entry without subscribers; the screen still has to show it. */
function useRetainedData<Data>(
  query: CommunityQuery,
  data: Data | undefined,
): Data | undefined {
  const key = JSON.stringify(query);
  const [retained, setRetained] = useState({key, data});
  if (data !== undefined && data !== retained.data) {
    setRetained({key, data});
  }
  return data ?? (retained.key === key ? retained.data : undefined);
}

function getLoadStatus(hasData: boolean, isError: boolean): LoadStatus {
  if (hasData) {
    return isError ? 'outdated' : 'loaded';
  }
  return isError ? 'failed' : 'loading';
}

export function useCommunityPoints(
  query: CommunityQuery,
  isPaused: boolean,
): PointsResult {
  const result = useGetCommunityMapQuery(query, useQueryOptions(isPaused));
  const data = useRetainedData(query, result.currentData);
  return {
    points: useMemo(() => (data ? createCommunityPoints(data) : []), [data]),
    status: getLoadStatus(data !== undefined, result.isError),
    refetch: result.refetch,
  };
}

export function useCommunityReports(
  query: ReportQuery,
  isPaused: boolean = false,
): ReportsResult {
  const result = useListReportsInfiniteQuery(query, useQueryOptions(isPaused));
  const pages = useRetainedData(query, result.currentData?.pages);
  return {
    reports: useMemo(() => mergeReportPages(pages ?? []), [pages]),
    totalCount: pages?.[0]?.totalCount ?? 0,
    status: getLoadStatus(pages !== undefined, result.isError),
    refetch: result.refetch,
    isFetchingNextPage: result.isFetchingNextPage,
    fetchNextPage() {
      if (result.hasNextPage && !result.isFetching) {
        void result.fetchNextPage();
      }
    },
  };
}
