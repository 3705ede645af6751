import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { PagedQueryState } from '@/hooks/useNextPage';

export interface SectionQuery<Item> extends PagedQueryState<Item> {
  isFetchingNextPage: boolean;
}

interface PagedSectionProps<Item> {
  query: SectionQuery<Item>;
  /** See ErrorState. */
  subject: string;
  emptyState: ReactNode;
  children(items: Item[]): ReactNode;
}

/** The states of a collection inside the deal's scroll view, where a PagedList cannot nest. */
export function PagedSection<Item>({
  query,
  subject,
  emptyState,
  children,
}: PagedSectionProps<Item>) {
  return (
    <QueryContent query={query} subject={subject}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        return items.length === 0 ? emptyState : children(items);
      }}
    </QueryContent>
  );
}

export function EarlierItemsButton({ query }: { query: SectionQuery<unknown> }) {
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label="Show earlier"
      isBusy={query.isFetchingNextPage}
      disabled={isOffline}
      onPress={query.fetchNextPage}
    />
  );
}
