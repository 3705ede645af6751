import { skipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';

import { toApiError } from '@/lib/api/errors';
import { buildExchanges } from '@/lib/assistant/exchanges';
import {
  assistantApi,
  cacheExchange,
  getAiThreadTags,
  type Question,
  useAskQuestionMutation,
  useCreateAiThreadMutation,
  useListAiMessagesInfiniteQuery,
} from '@/services/assistantApi';
import { moveUnsentText } from '@/store/draftsSlice';

import { useCountdown } from './useCountdown';
import { useQueryDisplay } from './useQueryDisplay';
import { useSocketEvent } from './useSocketEvent';
import { useAccountDispatch } from './useStores';

export interface ConversationOptions {
  aiThreadId: string;
  /** True until the thread has its first answer. The first question creates it on the server. */
  isNew: boolean;
  onStarted(): void;
}

export function useConversation({ aiThreadId, isNew, onStarted }: ConversationOptions) {
  const dispatch = useAccountDispatch();
  const query = useListAiMessagesInfiniteQuery(isNew ? skipToken : { aiThreadId });
  const { data, error } = useQueryDisplay(query);
  const [createThread] = useCreateAiThreadMutation();
  const [askQuestion] = useAskQuestionMutation();
  const [pendingQuestion, setPendingQuestion] = useState<Question>();
  const limitCountdown = useCountdown(0);

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  // Covers a lost response, and a question that the user asked on another device.
  useSocketEvent('ai:done', ({ threadId }) => {
    dispatch(assistantApi.util.invalidateTags([...getAiThreadTags(threadId)]));
  });

  const exchanges = useMemo(
    () => buildExchanges(data?.pages.flatMap((page) => page.items) ?? []),
    [data],
  );

  /** Rejects when the question was not answered. The same `question.id` again is a safe retry. */
  async function ask(question: Question) {
    setPendingQuestion(question);
    try {
      if (isNew) await createThread({ aiThreadId }).unwrap();
      const answer = await askQuestion({ aiThreadId, question }).unwrap();
      dispatch(cacheExchange(question, answer));
      // The user may have opened another thread in the meantime.
      if (isNew && isMounted.current) {
        dispatch(
          moveUnsentText({
            from: 'question:new',
            to: `question:${aiThreadId}`,
            sentText: question.content,
            id: randomUUID(),
          }),
        );
        onStarted();
      }
    } catch (caughtError) {
      const { code, retryAfterSeconds } = toApiError(caughtError);
      if (code === 'question_limit') limitCountdown.restart(retryAfterSeconds ?? 0);
      throw caughtError;
    } finally {
      setPendingQuestion((current) => (current === question ? undefined : current));
    }
  }

  return {
    query,
    error,
    isLoading: !isNew && !data && !error,
    exchanges,
    pendingQuestion,
    limitSeconds: limitCountdown.remainingSeconds,
    ask,
  };
}
