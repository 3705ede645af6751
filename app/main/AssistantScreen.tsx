import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Conversation } from '@/components/assistant/Conversation';
import { HeaderButton } from '@/components/common/HeaderButton';
import { TabHeader } from '@/components/common/TabHeader';
import type { ScreenProps } from '@/lib/navigation';

export function AssistantScreen({ navigation, route }: ScreenProps<'Assistant'>) {
  const storedThreadId = route.params?.aiThreadId;
  const [newThreadId, setNewThreadId] = useState(() => randomUUID());
  const aiThreadId = storedThreadId ?? newThreadId;
  // The first answer has made the new thread a stored one, so the next one needs another id.
  if (storedThreadId === newThreadId) setNewThreadId(randomUUID());

  const openThread = (id?: string) => navigation.setParams({ aiThreadId: id });

  function startNewChat() {
    setNewThreadId(randomUUID());
    openThread(undefined);
  }

  const actions = (
    <>
      <HeaderButton
        icon="time-outline"
        label="History"
        onPress={() => navigation.navigate('AssistantHistory')}
      />
      <HeaderButton icon="create-outline" label="New chat" onPress={startNewChat} />
    </>
  );
  return (
    <Conversation
      key={aiThreadId}
      header={<TabHeader title="AI" actions={actions} />}
      aiThreadId={aiThreadId}
      isNew={!storedThreadId}
      onStarted={() => openThread(aiThreadId)}
      onNewChat={startNewChat}
    />
  );
}
