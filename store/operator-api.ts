import type {ApiSchemas} from '../models/api-types';
import {api, createQueryFn} from './api';

export const {useGetOperatorQuery} = api.injectEndpoints({
  endpoints: build => ({
    getOperator: build.query<ApiSchemas['Operator'], void>({
      queryFn: createQueryFn(client => client.GET('/operator')),
    }),
  }),
});
