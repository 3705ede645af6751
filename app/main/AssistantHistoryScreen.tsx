import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ChatRow } from '@/components/assistant/ChatRow';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { DayListSkeleton } from '@/components/common/DayListSkeleton';
import { DetailHeader } from '@/components/common/DetailHeader';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { useAccountDispatch } from '@/hooks/useStores';
import { getErrorMessage, isNotAvailableError } from '@/lib/api/errors';
import { isSameDay } from '@/lib/format/dates';
import type { ScreenProps, StackParamList } from '@/lib/navigation';
import { getId } from '@/lib/records';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import {
  type AiThread,
  evictThread,
  useDeleteAiThreadMutation,
  useListAiThreadsInfiniteQuery,
} from '@/services/assistantApi';
import { deleteDraft } from '@/store/draftsSlice';

/** Starts a new chat on the screen beneath, if that screen shows `aiThreadId`. */
function closeThread(
  navigation: ScreenProps<'AssistantHistory'>['navigation'],
  aiThreadId: string,
) {
  const route = navigation.getState().routes.find(({ name }) => name === 'Assistant');
  if ((route?.params as StackParamList['Assistant'])?.aiThreadId !== aiThreadId) return;
  navigation.dispatch({
    ...CommonActions.setParams({ aiThreadId: undefined }),
    source: route?.key,
  });
}

export function AssistantHistoryScreen({ navigation }: ScreenProps<'AssistantHistory'>) {
  const dispatch = useAccountDispatch();
  const query = useListAiThreadsInfiniteQuery();
  const [deleteThread] = useDeleteAiThreadMutation();
  const [selectedThread, setSelectedThread] = useState<AiThread>();
  const [isConfirming, setIsConfirming] = useState(false);

  const openThread = useCallback(
    (thread: AiThread) => navigation.popTo('Assistant', { aiThreadId: thread.id }),
    [navigation],
  );
  const confirmDeletion = useCallback((thread: AiThread) => {
    setSelectedThread(thread);
    setIsConfirming(true);
  }, []);

  async function deleteSelectedThread() {
    if (!selectedThread) return;
    const aiThreadId = selectedThread.id;
    const { error } = await deleteThread({ aiThreadId });
    if (error && !isNotAvailableError(error)) return showErrorToast(getErrorMessage(error));
    closeThread(navigation, aiThreadId);
    dispatch(evictThread(aiThreadId));
    dispatch(deleteDraft(`question:${aiThreadId}`));
    showSuccessToast('Chat deleted');
  }

  return (
    <Screen header={<DetailHeader title="History" />} savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        subject="your chats"
        getKey={getId}
        rowGap={0}
        skeleton={<DayListSkeleton />}
        renderRow={(thread, index, threads) => (
          <ChatRow
            thread={thread}
            isFirstOfDay={!isSameDay(thread.updatedAt, threads[index - 1]?.updatedAt)}
            isLastOfDay={!isSameDay(thread.updatedAt, threads[index + 1]?.updatedAt)}
            onOpen={openThread}
            onDelete={confirmDeletion}
          />
        )}
        emptyState={
          <StateMessage
            icon="time-outline"
            title="No chats yet"
            message="Your questions and their answers are kept here. Only you can see them."
            action={{ label: 'Ask a question', onPress: navigation.goBack }}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this chat?"
        message={`“${selectedThread?.title}” and its answers will be gone for good.`}
        confirmLabel="Delete chat"
        onConfirm={deleteSelectedThread}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
