import { useScrollToTop } from '@react-navigation/native';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { ActivityIndicator, FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { type PagedQueryState, useNextPage } from '@/hooks/useNextPage';
import { usePullToRefresh, useQueryDisplay } from '@/hooks/useQueryDisplay';
import { useStableRows } from '@/hooks/useStableRows';
import { useColors } from '@/hooks/useTheme';
import { removeDuplicateRows } from '@/lib/rowOrder';
import { isLongList } from '@/services/longLists';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { NewRowsButton } from './NewRowsButton';
import { SkeletonCards } from './Skeleton';
import { ThemedRefreshControl } from './ThemedRefreshControl';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  query: PagedQueryState<Item>;
  /** See ErrorState. */
  subject: string;
  /** `items` lets a row look at its neighbors, to start a group. Return a memoized component. */
  renderRow(item: Item, index: number, items: Item[]): ReactElement;
  getKey(item: NoInfer<Item>): string;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** 0 for rows that are CardSlices. */
  rowGap?: number;
  ref?: Ref<FlatList<Item>>;
}

/** The one list: loading, empty, error, timeout, offline, refresh and next-page states. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  // Other search text or filters make another list, which starts at its top.
  return <QueryList key={JSON.stringify(props.query.originalArgs)} {...props} />;
}

function QueryList<Item>({
  query,
  subject,
  renderRow,
  getKey,
  emptyState,
  skeleton = <SkeletonCards />,
  rowGap = 10,
  contentContainerStyle,
  ref,
  ...listProps
}: PagedListProps<Item>) {
  const colors = useColors();
  const { data, error } = useQueryDisplay(query);
  const requestNextPage = useNextPage(query);
  const reloadFirstPage = () => query.refetch({ refetchCachedPages: false });
  const refresh = usePullToRefresh(reloadFirstPage);
  const listRef = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);

  const latestItems = useMemo(
    () => removeDuplicateRows(data?.pages.flatMap((page) => page.items) ?? [], getKey),
    [data, getKey],
  );
  const {
    rows: items,
    isAtTop,
    hasWaitingRows,
    stableListProps,
  } = useStableRows(latestItems, getKey);

  // The middle pages of a long list may be stale: see services/longLists.ts.
  const shortenLongList = useEffectEvent(() => isLongList(data) && reloadFirstPage());
  const wasAtTop = useRef(isAtTop);
  useEffect(() => {
    if (isAtTop && !wasAtTop.current) shortenLongList();
    wasAtTop.current = isAtTop;
  }, [isAtTop]);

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
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={{ marginBottom: rowGap }}>{renderRow(item, index, items)}</View>
        )}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1.5}
        refreshControl={<ThemedRefreshControl {...refresh} />}
        scrollEnabled={Boolean(data ?? error)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...stableListProps}
        {...listProps}
      />
      {hasWaitingRows && (
        <NewRowsButton
          isInverted={!!listProps.inverted}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  footer: { height: 56, justifyContent: 'center' },
});
