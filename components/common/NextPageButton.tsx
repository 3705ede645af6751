import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from './Button';

interface NextPageButtonProps {
  label: string;
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage(): unknown };
}

/** Loads the next page of a collection that is not in a PagedList. */
export function NextPageButton({ label, query }: NextPageButtonProps) {
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={label}
      isBusy={query.isFetchingNextPage}
      disabled={isOffline}
      onPress={query.fetchNextPage}
    />
  );
}
