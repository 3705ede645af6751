import { type ReactElement, type Ref, useMemo } from 'react';
import {
  ActivityIndicator,
  FlatList,
  type FlatListProps,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { type PagedQueryState, useNextPage } from '@/hooks/useNextPage';
import { usePullToRefresh, useQueryDisplay } from '@/hooks/useQueryDisplay';
import { useColors } from '@/hooks/useTheme';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  query: PagedQueryState<Item>;
  /** See ErrorState. */
  subject: string;
  /** `items` lets a row look at its neighbours, to start a group. Return a memoized component. */
  renderRow(item: Item, index: number, items: Item[]): ReactElement;
  getKey(item: NoInfer<Item>): string;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** 0 for rows that are CardSlices. */
  rowGap?: number;
  ref?: Ref<FlatList<Item>>;
}

/** The one list: loading, empty, error, timeout, offline, refresh and next-page states. */
export function PagedList<Item>({
  query,
  subject,
  renderRow,
  getKey,
  emptyState,
  skeleton = <SkeletonCards />,
  rowGap = 10,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const colors = useColors();
  const { data, error } = useQueryDisplay(query);
  const requestNextPage = useNextPage(query);
  const refresh = usePullToRefresh(() => query.refetch({ refetchCachedPages: false }));

  // A row that changed between two page requests can be on both pages.
  const items = useMemo(() => {
    const rows = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(rows.map((item) => [getKey(item), item])).values()];
  }, [data, getKey]);

  function renderPlaceholder() {
    if (data) return emptyState;
    if (error) return <ErrorState error={error} subject={subject} onRetry={query.refetch} />;
    return skeleton;
  }

  function renderFooter() {
    if (!data || !query.hasNextPage) return null;
    return (
      <View style={styles.footer}>
        {query.error && !query.isFetching ? (
          <Button variant="text" label="Load more" onPress={query.fetchNextPage} />
        ) : (
          <ActivityIndicator aria-label="Loading more" color={colors.primary} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      // Other search text or filters make another list, which starts at its top.
      key={JSON.stringify(query.originalArgs)}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={{ marginBottom: rowGap }}>{renderRow(item, index, items)}</View>
      )}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          {...refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      scrollEnabled={Boolean(data ?? error)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  footer: { height: 56, justifyContent: 'center' },
});
