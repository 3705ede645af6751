import { useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

const LAYOUT_RETRY_DELAY_MS = 50;
/** Low on the screen, so that the balance stays in view when the row is near the top. */
const ANCHOR_VIEW_POSITION = 0.7;

/**
 * Scrolls the list of whichever section is open, each of which has the deal's overview as its
 * header. The list scrolls once to `anchorIndex`, unless that is -1.
 */
export function useFundedDealScroll(anchorIndex: number) {
  const listRef = useRef<FlatList>(null);
  const offset = useRef(0);
  const overviewHeight = useRef(Infinity);
  const nextListOffset = useRef(0);
  const hasReachedAnchor = useRef(false);
  const [anchorFailureCount, setAnchorFailureCount] = useState(0);
  const [isOverviewHidden, setIsOverviewHidden] = useState(false);

  useEffect(() => {
    if (anchorIndex < 0 || hasReachedAnchor.current) return;
    const timer = setTimeout(() => {
      hasReachedAnchor.current = true;
      listRef.current?.scrollToIndex({
        index: anchorIndex,
        viewPosition: ANCHOR_VIEW_POSITION,
        animated: false,
      });
    }, LAYOUT_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [anchorFailureCount, anchorIndex]);

  /** Call before the list is replaced, so that the segments stay where the user tapped them. */
  function keepOverviewOffset() {
    nextListOffset.current = Math.min(offset.current, overviewHeight.current);
    offset.current = 0;
    setIsOverviewHidden(false);
  }

  function measureOverview({ nativeEvent }: LayoutChangeEvent) {
    overviewHeight.current = nativeEvent.layout.height;
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
      setIsOverviewHidden(offset.current > overviewHeight.current);
    },
    onContentSizeChange() {
      if (nextListOffset.current <= 0) return;
      listRef.current?.scrollToOffset({ offset: nextListOffset.current, animated: false });
      nextListOffset.current = 0;
    },
    // The row has no layout yet.
    onScrollToIndexFailed() {
      hasReachedAnchor.current = false;
      setAnchorFailureCount((count) => count + 1);
    },
  } satisfies Partial<FlatListProps<unknown>>;

  return { listRef, scrollProps, isOverviewHidden, keepOverviewOffset, measureOverview };
}
