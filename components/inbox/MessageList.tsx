import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { ThemedRefreshControl } from '@/components/common/ThemedRefreshControl';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/useQueryDisplay';
import type { EmailMessage } from '@/services/inboxApi';

import { MessageCard } from './MessageCard';

interface MessageListProps {
  /** Newest first. */
  messages: EmailMessage[];
  dealId: string | null | undefined;
  header: ReactNode;
  onRefresh(): unknown;
}

/** Shows the oldest first, and scrolls to the top of each new latest message. */
export function MessageList({ messages, dealId, header, onRefresh }: MessageListProps) {
  const refresh = usePullToRefresh(onRefresh);
  const scrollView = useRef<ScrollView>(null);
  const scrolledId = useRef<string>(undefined);

  function scrollToMessage(messageId: string, { nativeEvent }: LayoutChangeEvent) {
    if (messageId !== messages[0]?.id || messageId === scrolledId.current) return;
    scrolledId.current = messageId;
    const y = nativeEvent.layout.y - SPACING.xs;
    // The scroll view learns its new content size after this event.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="message-list"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<ThemedRefreshControl {...refresh} />}
      contentContainerStyle={styles.content}
    >
      {header}
      {[...messages].reverse().map((message) => (
        <View key={message.id} onLayout={(event) => scrollToMessage(message.id, event)}>
          <MessageCard message={message} dealId={dealId} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs, paddingBottom: 10 },
});
