import { api, LIST_ID } from './api';
import type { Page, Schemas } from './types';

export type Colleague = Schemas['UserRead'];

const PAGE_SIZE = 100;

const colleaguesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every active user, because the mentions of a draft are found by matching all names. */
    listColleagues: build.query<Colleague[], void>({
      async queryFn(_arguments, _queryApi, _options, sendRequest) {
        const colleagues: Colleague[] = [];
        let cursor: string | null = null;
        do {
          const params = { active: true, limit: PAGE_SIZE, cursor };
          const { data, error } = await sendRequest({ url: '/users', params });
          if (error) return { error };
          const page = data as Page<Colleague>;
          colleagues.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: colleagues };
      },
      providesTags: [{ type: 'User', id: LIST_ID }],
    }),
  }),
});

export const { useListColleaguesQuery } = colleaguesApi;
