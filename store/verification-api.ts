import type {ApiSchemas} from '../models/api-types';
import type {
  QueueFilter,
  RecordVersion,
  ReviewRecord,
} from '../models/verification';
import {api, createQueryFn} from './api';

type Cursor = string | null;
type DecisionResult = ApiSchemas['DecisionResult'];

const PAGE_SIZE = 24;

const QUERY_OPTIONS = {providesTags: ['Verification']} as const;
const PAGED_QUERY_OPTIONS = {
  ...QUERY_OPTIONS,
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page: {nextCursor: Cursor}) => page.nextCursor,
  },
};
// A refused mutation invalidates too, which fetches the state that caused the refusal.
const MUTATION_OPTIONS = {invalidatesTags: ['Verification']} as const;

function createPageQuery(cursor: Cursor): {cursor?: string; limit: number} {
  return {cursor: cursor ?? undefined, limit: PAGE_SIZE};
}

const verificationApi = api.injectEndpoints({
  endpoints: build => ({
    countQueue: build.query<ApiSchemas['QueueCounts'], void>({
      ...QUERY_OPTIONS,
      queryFn: createQueryFn(client => client.GET('/verification/counts')),
    }),
    listQueue: build.infiniteQuery<
      ApiSchemas['QueuePage'],
      QueueFilter,
      Cursor
    >({
      ...PAGED_QUERY_OPTIONS,
      queryFn: createQueryFn((client, {queryArg, pageParam}) =>
        client.GET('/verification/queue', {
          params: {query: {...queryArg, ...createPageQuery(pageParam)}},
        }),
      ),
    }),
    getReviewRecord: build.query<ReviewRecord, string>({
      ...QUERY_OPTIONS,
      queryFn: createQueryFn((client, id) =>
        client.GET('/verification/records/{id}', {params: {path: {id}}}),
      ),
    }),
    listDecisions: build.infiniteQuery<
      ApiSchemas['DecisionPage'],
      void,
      Cursor
    >({
      ...PAGED_QUERY_OPTIONS,
      queryFn: createQueryFn((client, {pageParam}) =>
        client.GET('/verification/decisions', {
          params: {query: createPageQuery(pageParam)},
        }),
      ),
    }),
    listRestrictions: build.infiniteQuery<
      ApiSchemas['RestrictionPage'],
      void,
      Cursor
    >({
      ...PAGED_QUERY_OPTIONS,
      queryFn: createQueryFn((client, {pageParam}) =>
        client.GET('/moderation/restrictions', {
          params: {query: createPageQuery(pageParam)},
        }),
      ),
    }),
    verifyRecord: build.mutation<DecisionResult, RecordVersion>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, {id, version}) =>
        client.POST('/verification/{id}/verify', {
          params: {path: {id}},
          body: {version},
        }),
      ),
    }),
    verifyRecords: build.mutation<ApiSchemas['BatchResult'], RecordVersion[]>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, records) =>
        client.POST('/verification/verify', {
          body: {records: records.map(({id, version}) => ({id, version}))},
        }),
      ),
    }),
    rejectRecord: build.mutation<
      DecisionResult,
      RecordVersion & ApiSchemas['Rejection']
    >({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, {id, ...body}) =>
        client.POST('/verification/{id}/reject', {
          params: {path: {id}},
          body,
        }),
      ),
    }),
    changeSpecies: build.mutation<
      DecisionResult,
      RecordVersion & ApiSchemas['SpeciesChange']
    >({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, {id, ...body}) =>
        client.POST('/verification/{id}/species', {
          params: {path: {id}},
          body,
        }),
      ),
    }),
    undoDecision: build.mutation<DecisionResult, RecordVersion>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, {id, version}) =>
        client.POST('/verification/{id}/undo', {
          params: {path: {id}},
          body: {version},
        }),
      ),
    }),
    dismissAbuseReports: build.mutation<unknown, RecordVersion>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, {id, version}) =>
        client.POST('/moderation/records/{id}/dismiss', {
          params: {path: {id}},
          body: {version},
        }),
      ),
    }),
    removeFromPublic: build.mutation<unknown, string>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, id) =>
        client.POST('/moderation/records/{id}/remove', {
          params: {path: {id}},
        }),
      ),
    }),
    suspendAuthor: build.mutation<unknown, string>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, id) =>
        client.POST('/moderation/records/{id}/suspend-author', {
          params: {path: {id}},
        }),
      ),
    }),
    deleteRestriction: build.mutation<unknown, number>({
      ...MUTATION_OPTIONS,
      queryFn: createQueryFn((client, id) =>
        client.DELETE('/moderation/restrictions/{id}', {
          params: {path: {id}},
        }),
      ),
    }),
  }),
});

export const {
  useChangeSpeciesMutation,
  useCountQueueQuery,
  useDeleteRestrictionMutation,
  useDismissAbuseReportsMutation,
  useGetReviewRecordQuery,
  useListDecisionsInfiniteQuery,
  useListQueueInfiniteQuery,
  useListRestrictionsInfiniteQuery,
  useRejectRecordMutation,
  useRemoveFromPublicMutation,
  useSuspendAuthorMutation,
  useUndoDecisionMutation,
  useVerifyRecordMutation,
  useVerifyRecordsMutation,
} = verificationApi;
