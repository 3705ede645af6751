import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { ListParams, Page, Schemas } from './types';

export type Broker = Schemas['BrokerRead'];

const brokersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBrokers: build.infiniteQuery<Page<Broker>, ListParams<'list_brokers'>, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/brokers',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [{ type: 'Broker', id: LIST_ID }],
    }),
  }),
});

export const { useListBrokersInfiniteQuery } = brokersApi;
