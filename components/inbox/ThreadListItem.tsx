import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SPACING } from '@/constants/layout';
import type { Thread } from '@/services/inboxApi';

import { ThreadRow } from './ThreadRow';

interface ThreadListItemProps {
  thread: Thread;
  index: number;
  threads: Thread[];
  /** Search results are in order of time, with no Unread section. */
  isSearchResult: boolean;
  onPress(threadId: string): void;
}

export function ThreadListItem(props: ThreadListItemProps) {
  const { thread, index, threads, isSearchResult, onPress } = props;
  // A scrolled list holds its order, so a row that was just read can still be among the unread.
  const earlierIndex = isSearchResult ? 0 : threads.findLastIndex(({ unread }) => unread) + 1;
  const isFirst = index === 0 || index === earlierIndex;
  const isLast = index === threads.length - 1 || index === earlierIndex - 1;
  return (
    <>
      {isFirst && earlierIndex > 0 && (
        <View style={[styles.label, index > 0 && styles.laterLabel]}>
          <SectionLabel>{index < earlierIndex ? 'Unread' : 'Earlier'}</SectionLabel>
        </View>
      )}
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <ThreadRow thread={thread} onPress={onPress} />
      </CardSlice>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.sm },
  laterLabel: { marginTop: SPACING.lg },
});
