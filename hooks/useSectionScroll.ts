import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

/** Scrolls a page whose summary scrolls away above sections with sticky segments. */
export function useSectionScroll(startsAtEnd: boolean) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const summaryHeight = useRef(0);
  const isFollowingEnd = useRef(startsAtEnd);

  function keepEndInView() {
    if (isFollowingEnd.current) ref.current?.scrollToEnd({ animated: false });
  }

  /** Keeps the end in view as content arrives or the keyboard opens, until the next touch. */
  function followEnd() {
    isFollowingEnd.current = true;
    keepEndInView();
  }

  function showSectionStart() {
    isFollowingEnd.current = false;
    ref.current?.scrollTo({ y: Math.min(offset.current, summaryHeight.current), animated: false });
  }

  function measureSummary({ nativeEvent }: LayoutChangeEvent) {
    summaryHeight.current = nativeEvent.layout.height;
  }

  const scrollProps = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onTouchStart: () => void (isFollowingEnd.current = false),
    onContentSizeChange: keepEndInView,
    onLayout: keepEndInView,
  } satisfies ScrollViewProps;

  return { scrollRef: ref, scrollProps, followEnd, showSectionStart, measureSummary };
}
