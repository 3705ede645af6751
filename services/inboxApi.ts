import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { ListParams, Page, Schemas } from './types';

export type Thread = Schemas['ThreadRead'];
export type ThreadDetail = Schemas['ThreadDetail'];
export type EmailMessage = Schemas['MessageRead'];
export type Attachment = Schemas['AttachmentRead'];
export type ReplyPreview = Schemas['ReplyPreview'];

interface ThreadArguments {
  threadId: string;
}

const THREAD_LIST_TAG = { type: 'Thread', id: LIST_ID } as const;

const getThreadTag = (threadId: string) => ({ type: 'Thread', id: threadId }) as const;

const getChangedTags = (_result: unknown, error: unknown, { threadId }: ThreadArguments) =>
  error ? [] : [getThreadTag(threadId), THREAD_LIST_TAG];

export const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInboxSummary: build.query<Schemas['InboxSummary'], void>({
      query: () => ({ url: '/inbox/summary' }),
      providesTags: [THREAD_LIST_TAG],
    }),
    listThreads: build.infiniteQuery<Page<Thread>, ListParams<'list_inbox_threads'>, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/inbox/threads',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: [THREAD_LIST_TAG],
      },
    ),
    getThread: build.query<ThreadDetail, ThreadArguments>({
      query: ({ threadId }) => ({ url: `/inbox/threads/${threadId}` }),
      providesTags: (thread, _error, { threadId }) => [
        getThreadTag(threadId),
        thread?.dealId ? { type: 'Deal', id: thread.dealId } : null,
      ],
    }),
    /** Newest first, so that the page that stays on the device is the latest. */
    listEmailMessages: build.infiniteQuery<Page<EmailMessage>, ThreadArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/inbox/threads/${queryArg.threadId}/messages`,
        params: { newestFirst: true, cursor: pageParam },
      }),
      providesTags: (_pages, _error, { threadId }) => [getThreadTag(threadId)],
    }),
    listDealSuggestions: build.query<Page<Schemas['DealSuggestion']>, ThreadArguments>({
      query: ({ threadId }) => ({ url: `/inbox/threads/${threadId}/deal-suggestions` }),
    }),
    updateThread: build.mutation<ThreadDetail, ThreadArguments & Schemas['ThreadUpdate']>({
      query: ({ threadId, ...data }) => ({
        url: `/inbox/threads/${threadId}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: (_thread, error) => (error ? [] : [THREAD_LIST_TAG]),
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result)
          dispatch(inboxApi.util.updateQueryData('getThread', { threadId }, () => result.data));
      },
    }),
    sendReply: build.mutation<EmailMessage, ThreadArguments & Schemas['ReplyCreate']>({
      query: ({ threadId, ...data }) => ({
        url: `/inbox/threads/${threadId}/replies`,
        method: 'POST',
        data,
      }),
      // A reply whose response was lost may be stored all the same.
      invalidatesTags: (_reply, _error, { threadId }) => [getThreadTag(threadId), THREAD_LIST_TAG],
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
        const reply = (await queryFulfilled.catch(() => undefined))?.data;
        if (!reply) return;
        dispatch(
          inboxApi.util.updateQueryData('listEmailMessages', { threadId }, ({ pages }) => {
            const messages = pages[0]?.items ?? [];
            if (!messages.some(({ id }) => id === reply.id)) messages.unshift(reply);
          }),
        );
      },
    }),
    resendReply: build.mutation<EmailMessage, ThreadArguments & { messageId: string }>({
      query: ({ messageId }) => ({ url: `/inbox/messages/${messageId}/resend`, method: 'POST' }),
      invalidatesTags: getChangedTags,
    }),
    saveAttachment: build.mutation<
      Schemas['DocumentRead'],
      ThreadArguments & { attachmentId: string }
    >({
      query: ({ attachmentId }) => ({
        url: `/inbox/attachments/${attachmentId}/save`,
        method: 'POST',
      }),
      invalidatesTags: (document, _error, { threadId }) =>
        document ? [getThreadTag(threadId), { type: 'Deal', id: document.dealId }] : [],
    }),
  }),
});

export const {
  useGetInboxSummaryQuery,
  useGetThreadQuery,
  useListDealSuggestionsQuery,
  useListEmailMessagesInfiniteQuery,
  useListThreadsInfiniteQuery,
  useResendReplyMutation,
  useSaveAttachmentMutation,
  useSendReplyMutation,
  useUpdateThreadMutation,
} = inboxApi;
