import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { CardGroup } from '@/components/common/Card';
import { NextPageButton } from '@/components/common/NextPageButton';
import { SectionLabel } from '@/components/common/SectionLabel';
import type { StackNavigation } from '@/lib/navigation';
import { useListThreadsInfiniteQuery } from '@/services/inboxApi';

import { ThreadRow } from './ThreadRow';

/** The email that is linked to a deal. Renders nothing while there is none. */
export function DealThreads({ dealId }: { dealId: string }) {
  const navigation = useNavigation<StackNavigation>();
  const query = useListThreadsInfiniteQuery({ dealId });
  const threads = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const openThread = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation],
  );

  if (threads.length === 0) return null;
  return (
    <>
      <SectionLabel>Email</SectionLabel>
      <CardGroup>
        {threads.map((thread) => (
          <ThreadRow key={thread.id} hidesDeal thread={thread} onPress={openThread} />
        ))}
      </CardGroup>
      <NextPageButton label="Show more email" query={query} />
      <SectionLabel>Team activity</SectionLabel>
    </>
  );
}
