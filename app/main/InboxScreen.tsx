import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { TabHeader } from '@/components/common/TabHeader';
import { EmptyInbox } from '@/components/inbox/EmptyInbox';
import { InboxSkeleton } from '@/components/inbox/InboxSkeleton';
import { ThreadListItem } from '@/components/inbox/ThreadListItem';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { formatBadgeCount } from '@/lib/format/text';
import type { ScreenProps } from '@/lib/navigation';
import { getId } from '@/lib/records';
import { useGetInboxSummaryQuery, useListThreadsInfiniteQuery } from '@/services/inboxApi';

function formatNeedsReplyLabel(count = 0) {
  if (count === 0) return 'Needs reply';
  return `Needs reply · ${formatBadgeCount(count)}`;
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const [search, setSearch] = useState('');
  const [needsReply, setNeedsReply] = useState(false);
  const { data: summary } = useGetInboxSummaryQuery();
  const query = useListThreadsInfiniteQuery({
    search: search || undefined,
    needsReply: needsReply || undefined,
  });
  const openThread = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation],
  );

  function showAllMail() {
    setSearch('');
    setNeedsReply(false);
  }

  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader title="Inbox">
          <SearchField isOnHeader placeholder="Search mail" search={search} onSearch={setSearch} />
        </TabHeader>
      }
    >
      <ChipBar>
        <Chip label="All" isSelected={!needsReply} onPress={() => setNeedsReply(false)} />
        <Chip
          label={formatNeedsReplyLabel(summary?.needsReplyCount)}
          isSelected={needsReply}
          onPress={() => setNeedsReply(!needsReply)}
        />
      </ChipBar>
      {summary?.hasMailboxError && (
        <View style={styles.warning}>
          <Notice
            role="status"
            message="We can’t reach your mailbox, so mail may be delayed. Check its settings on the web."
          />
        </View>
      )}
      <PagedList
        testID="thread-list"
        query={query}
        subject="your mail"
        getKey={getId}
        rowGap={0}
        skeleton={<InboxSkeleton />}
        renderRow={(thread, index, threads) => (
          <ThreadListItem
            thread={thread}
            index={index}
            threads={threads}
            isSearchResult={!!search}
            onPress={openThread}
          />
        )}
        emptyState={
          <EmptyInbox
            isSearching={!!search}
            needsReply={needsReply}
            mailboxAddress={summary?.mailboxAddress}
            onShowAll={showAllMail}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
});
