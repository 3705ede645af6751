import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { isNotAvailableError } from '@/lib/api/errors';
import {
  inboxApi,
  type Thread,
  useGetThreadQuery,
  useListEmailMessagesInfiniteQuery,
  useUpdateThreadMutation,
} from '@/services/inboxApi';
import type { AccountState } from '@/store/accountStore';
import { selectIsLocked } from '@/store/lockSlice';

import { useIsOffline } from './useIsOffline';
import { usePermission } from './useProfile';
import { useAccountSelector, useDeviceSelector } from './useStores';

function findListedThread(state: AccountState, threadId: string): Thread | undefined {
  return inboxApi.util
    .selectCachedArgsForQuery(state, 'listThreads')
    .flatMap((params) => inboxApi.endpoints.listThreads.select(params)(state).data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((thread) => thread.id === threadId);
}

/** Returns the thread's row from a cached list until its own response arrives. */
export function useThread(threadId: string) {
  const threadQuery = useGetThreadQuery({ threadId });
  const messagesQuery = useListEmailMessagesInfiniteQuery({ threadId });
  const listedThread = useAccountSelector((state) =>
    threadQuery.currentData ? undefined : findListedThread(state, threadId),
  );
  return {
    thread: isNotAvailableError(threadQuery.error)
      ? undefined
      : (threadQuery.currentData ?? listedThread),
    reply: threadQuery.currentData?.reply,
    messagesQuery,
    refetch: () => Promise.all([threadQuery.refetch(), messagesQuery.refetch()]),
  };
}

/** Marks the thread read once for each new message, when the user can see that message. */
export function useReadState(thread: Thread | undefined, shownSentAt: string | undefined) {
  const [updateThread] = useUpdateThreadMutation();
  const canCollaborate = usePermission('collaborate');
  const isFocused = useIsFocused();
  const isLocked = useDeviceSelector(selectIsLocked);
  const isOffline = useIsOffline();
  const handledLastAt = useRef<string>(undefined);
  const canMarkRead = canCollaborate && isFocused && !isLocked && !isOffline;

  useEffect(() => {
    if (!canMarkRead || !thread?.unread || thread.lastAt !== shownSentAt) return;
    if (handledLastAt.current === thread.lastAt) return;
    handledLastAt.current = thread.lastAt;
    void updateThread({ threadId: thread.id, unread: false });
  }, [canMarkRead, shownSentAt, thread, updateThread]);

  async function markUnread() {
    if (!thread) return;
    handledLastAt.current = thread.lastAt;
    await updateThread({ threadId: thread.id, unread: true }).unwrap();
  }

  return { markUnread };
}
