import { NextPageButton } from '@/components/common/NextPageButton';
import { StateMessage } from '@/components/common/StateMessage';
import { PagedSection, type SectionQuery } from '@/components/deal/PagedSection';
import type { ActivityItem } from '@/services/activityApi';

import { CommentRow } from './CommentRow';
import { StatusChangeRow } from './StatusChangeRow';

/** Oldest first, so that the latest comment is next to the composer. */
export function ActivitySection({ query }: { query: SectionQuery<ActivityItem> }) {
  return (
    <PagedSection
      query={query}
      subject="the activity"
      emptyState={
        <StateMessage
          icon="chatbubbles-outline"
          title="No activity yet"
          message="Comments and status changes appear here, for your team only."
        />
      }
    >
      {(items) => (
        <>
          <NextPageButton label="Show earlier" query={query} />
          {[...items]
            .reverse()
            .map((item) =>
              item.type === 'comment' ? (
                <CommentRow key={item.id} item={item} />
              ) : (
                <StatusChangeRow key={item.id} item={item} />
              ),
            )}
        </>
      )}
    </PagedSection>
  );
}
