import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { Page, Schemas } from './types';

export type AiThread = Schemas['AiThreadRead'];
export type AiMessage = Schemas['AiMessageRead'];
export type AnswerResult = NonNullable<AiMessage['result']>;
export type ResultColumn = AnswerResult['columns'][number];
export type ResultRow = AnswerResult['rows'][number];
export type SuggestedPrompt = Schemas['SuggestedPrompt'];
export type Question = Schemas['QuestionCreate'] & { id: string };

interface ThreadArguments {
  aiThreadId: string;
}

const THREAD_LIST_TAG = { type: 'AiThread', id: LIST_ID } as const;

export const getAiThreadTags = (aiThreadId: string) =>
  [{ type: 'AiThread', id: aiThreadId }, THREAD_LIST_TAG] as const;

export const assistantApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSuggestedPrompts: build.query<Page<SuggestedPrompt>, void>({
      query: () => ({ url: '/ai/suggestions' }),
    }),
    listAiThreads: build.infiniteQuery<Page<AiThread>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/ai/threads',
        params: { hasMessages: true, cursor: pageParam },
      }),
      providesTags: [THREAD_LIST_TAG],
    }),
    createAiThread: build.mutation<AiThread, ThreadArguments>({
      query: ({ aiThreadId }) => ({ url: '/ai/threads', method: 'POST', data: { id: aiThreadId } }),
    }),
    deleteAiThread: build.mutation<void, ThreadArguments>({
      query: ({ aiThreadId }) => ({ url: `/ai/threads/${aiThreadId}`, method: 'DELETE' }),
      invalidatesTags: [THREAD_LIST_TAG],
    }),
    listAiMessages: build.infiniteQuery<Page<AiMessage>, ThreadArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/ai/threads/${queryArg.aiThreadId}/messages`,
        params: { cursor: pageParam },
      }),
      providesTags: (_page, _error, { aiThreadId }) => [{ type: 'AiThread', id: aiThreadId }],
    }),
    askQuestion: build.mutation<AiMessage, ThreadArguments & { question: Question }>({
      query: ({ aiThreadId, question }) => ({
        url: `/ai/threads/${aiThreadId}/messages`,
        method: 'POST',
        data: question,
      }),
      invalidatesTags: (answer, _error, { aiThreadId }) =>
        answer ? getAiThreadTags(aiThreadId) : [],
    }),
  }),
});

type ApiState = { api: ReturnType<typeof api.reducer> };
type CacheUpdate = ThunkAction<void, ApiState, unknown, UnknownAction>;

function buildSinglePage(items: AiMessage[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

/** Shows a new exchange at once, and keeps it if the refetch that follows fails. */
export function cacheExchange(question: Question, answer: AiMessage): CacheUpdate {
  const questionMessage: AiMessage = {
    id: question.id,
    threadId: answer.threadId,
    role: 'user',
    content: question.content,
    createdAt: answer.createdAt,
    questionId: null,
    outcome: null,
    interpretation: null,
    suggestions: [],
    result: null,
    needsConfirmation: false,
  };
  const items = [answer, questionMessage];
  const queryArguments = { aiThreadId: answer.threadId };
  return (dispatch, getState) => {
    const { endpoints, util } = assistantApi;
    if (endpoints.listAiMessages.select(queryArguments)(getState()).data) {
      dispatch(
        util.updateQueryData('listAiMessages', queryArguments, ({ pages }) => {
          pages[0]?.items.unshift(...items);
        }),
      );
    } else {
      const value = buildSinglePage(items);
      dispatch(
        util.upsertQueryEntries([{ endpointName: 'listAiMessages', arg: queryArguments, value }]),
      );
    }
  };
}

/** Removes a deleted thread from the history, and its answers from the offline cache. */
export function evictThread(aiThreadId: string): CacheUpdate {
  const { updateQueryData } = assistantApi.util;
  return (dispatch) => {
    dispatch(
      updateQueryData('listAiThreads', undefined, ({ pages }) => {
        for (const page of pages) page.items = page.items.filter(({ id }) => id !== aiThreadId);
      }),
    );
    dispatch(updateQueryData('listAiMessages', { aiThreadId }, () => buildSinglePage([])));
  };
}

export const {
  useAskQuestionMutation,
  useCreateAiThreadMutation,
  useDeleteAiThreadMutation,
  useListAiMessagesInfiniteQuery,
  useListAiThreadsInfiniteQuery,
  useListSuggestedPromptsQuery,
} = assistantApi;
