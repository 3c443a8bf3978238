import type {ApiSchemas} from '../models/api-types';
import {createQueryFn} from './api';
import {communityApi} from './community-api';

export type AbuseReason = ApiSchemas['AbuseReason'];
export type BlockList = ApiSchemas['BlockList'];

const communityModerationApi = communityApi.injectEndpoints({
  endpoints: build => ({
    reportAbuse: build.mutation<
      unknown,
      {reportId: string; reason: AbuseReason}
    >({
      queryFn: createQueryFn((client, {reportId, reason}) =>
        client.POST('/community/reports/{id}/abuse-reports', {
          params: {path: {id: reportId}},
          body: {reason},
        }),
      ),
    }),
    getBlocks: build.query<BlockList, void>({
      queryFn: createQueryFn(client => client.GET('/me/blocks')),
      providesTags: ['Exclusions'],
    }),
    hideReport: build.mutation<unknown, string>({
      queryFn: createQueryFn((client, id) =>
        client.PUT('/me/hidden-reports/{id}', {params: {path: {id}}}),
      ),
      invalidatesTags: ['Exclusions'],
    }),
    unhideReports: build.mutation<unknown, void>({
      queryFn: createQueryFn(client => client.DELETE('/me/hidden-reports')),
      invalidatesTags: ['Exclusions'],
    }),
    blockAlias: build.mutation<unknown, string>({
      queryFn: createQueryFn((client, reportId) =>
        client.POST('/me/blocks', {body: {reportId}}),
      ),
      invalidatesTags: ['Exclusions'],
    }),
    unblockAlias: build.mutation<unknown, string>({
      queryFn: createQueryFn((client, id) =>
        client.DELETE('/me/blocks/{id}', {params: {path: {id}}}),
      ),
      invalidatesTags: ['Exclusions'],
    }),
  }),
});

export const {
  useBlockAliasMutation,
  useGetBlocksQuery,
  useHideReportMutation,
  useReportAbuseMutation,
  useUnblockAliasMutation,
  useUnhideReportsMutation,
} = communityModerationApi;
