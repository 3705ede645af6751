import type { ReactNode } from 'react';

import { type QueryState, useQueryDisplay } from '@/hooks/useQueryDisplay';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** See ErrorState. */
  subject: string;
  skeleton?: ReactNode;
  onGoBack?(): void;
  children(data: Data): ReactNode;
}

/** The loading, error, timeout and offline states of content that has no pages. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, subject, skeleton = <SkeletonCards count={3} />, onGoBack, children } = props;
  const { data, error } = useQueryDisplay(query);
  if (data !== undefined) return children(data);
  if (!error) return skeleton;
  return <ErrorState error={error} subject={subject} onRetry={query.refetch} onGoBack={onGoBack} />;
}
