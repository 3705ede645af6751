import type { ReactNode } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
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
