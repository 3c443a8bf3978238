import type {ApiSchemas} from '../models/api-types';
import type {CommunityQuery, CommunityReportPage} from '../models/community';
import {api, createQueryFn} from './api';

export interface ReportQuery extends CommunityQuery {
  limit?: number;
  pinLat?: number;
  pinLng?: number;
}

// `Community` is invalidated by live updates, and `Exclusions` when the user hides or blocks.
export const communityApi = api
  .enhanceEndpoints({addTagTypes: ['Exclusions']})
  .injectEndpoints({
    endpoints: build => ({
      getCommunityMap: build.query<ApiSchemas['CommunityMap'], CommunityQuery>({
        queryFn: createQueryFn((client, query) =>
          client.GET('/community', {params: {query}}),
        ),
        providesTags: ['Community', 'Exclusions'],
      }),
      listReports: build.infiniteQuery<
        CommunityReportPage,
        ReportQuery,
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        queryFn: createQueryFn((client, {queryArg, pageParam}) =>
          client.GET('/community/reports', {
            params: {query: {...queryArg, cursor: pageParam ?? undefined}},
          }),
        ),
        // A live update of a long list would fetch every page and move the rows being read.
        providesTags: data =>
          data && data.pages.length > 1
            ? ['Exclusions']
            : ['Community', 'Exclusions'],
      }),
    }),
  });

export const {useGetCommunityMapQuery, useListReportsInfiniteQuery} =
  communityApi;
