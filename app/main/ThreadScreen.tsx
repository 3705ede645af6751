import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/common/DetailHeader';
import { HeaderButton } from '@/components/common/HeaderButton';
import { NextPageButton } from '@/components/common/NextPageButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SkeletonCards } from '@/components/common/Skeleton';
import { DealLinkBar } from '@/components/inbox/DealLinkBar';
import { MessageList } from '@/components/inbox/MessageList';
import { ReplyComposer } from '@/components/inbox/ReplyComposer';
import { PAGE_MARGIN } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { useReadState, useThread } from '@/hooks/useThread';
import { getErrorMessage } from '@/lib/api/errors';
import { formatSubject } from '@/lib/format/email';
import type { ScreenProps } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { thread, reply, messagesQuery, refetch } = useThread(route.params.threadId);
  const latestMessage = messagesQuery.currentData?.pages[0]?.items[0];
  const { markUnread } = useReadState(thread, latestMessage?.sentAt);
  const canCollaborate = usePermission('collaborate');
  const isOffline = useIsOffline();

  async function markUnreadAndGoBack() {
    try {
      await markUnread();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Screen
      savedAt={messagesQuery.fulfilledTimeStamp}
      header={
        <DetailHeader
          title={thread ? formatSubject(thread.subject) : 'Email'}
          subtitle={[thread?.senderName, thread?.brokerName].filter(Boolean).join(' · ')}
          actions={
            thread &&
            canCollaborate && (
              <HeaderButton
                icon="mail-unread-outline"
                label="Mark as unread"
                disabled={isOffline}
                onPress={markUnreadAndGoBack}
              />
            )
          }
        />
      }
    >
      {thread && <DealLinkBar thread={thread} />}
      <View style={styles.messages}>
        <QueryContent
          query={{ ...messagesQuery, refetch }}
          subject="this email"
          onGoBack={navigation.goBack}
          skeleton={
            <View style={styles.skeleton}>
              <SkeletonCards count={3} />
            </View>
          }
        >
          {({ pages }) => (
            <MessageList
              messages={pages.flatMap((page) => page.items)}
              dealId={thread?.dealId}
              onRefresh={refetch}
              header={<NextPageButton label="Show earlier messages" query={messagesQuery} />}
            />
          )}
        </QueryContent>
      </View>
      {thread && canCollaborate && reply !== null && (
        <ReplyComposer thread={thread} reply={reply} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: 'hidden' },
  skeleton: { padding: PAGE_MARGIN },
});
