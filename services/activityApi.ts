import { api, CURSOR_PAGING } from './api';
import { type DealArguments, invalidateDealTags, provideDealTags } from './dealsApi';
import type { Page, Schemas } from './types';

export type ActivityItem = Schemas['ActivityItem'];

const activityApi = api.injectEndpoints({
  endpoints: (build) => ({
    listActivity: build.infiniteQuery<Page<ActivityItem>, DealArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/deals/${queryArg.dealId}/activity`,
        params: { cursor: pageParam },
      }),
      providesTags: provideDealTags,
    }),
    createComment: build.mutation<Schemas['CommentRead'], DealArguments & Schemas['CommentCreate']>(
      {
        query: ({ dealId, ...data }) => ({
          url: `/deals/${dealId}/comments`,
          method: 'POST',
          data,
        }),
        invalidatesTags: invalidateDealTags,
      },
    ),
  }),
});

export const { useCreateCommentMutation, useListActivityInfiniteQuery } = activityApi;
