import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

import type { DealSection } from '@/lib/navigation';

/** With less height than this under the summary, choosing a section scrolls the summary away. */
const MIN_SECTION_HEIGHT = 300;

const needsFullHeight = (viewHeight: number, summaryHeight: number) =>
  viewHeight - summaryHeight < MIN_SECTION_HEIGHT;

/** `if_long` leaves the summary in place above a timeline that is short enough to skim. */
type EndFollowing = 'never' | 'if_long' | 'always';

/** Scrolls a page whose summary scrolls away above sections with sticky segments. */
export function useSectionScroll(section: DealSection) {
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({ offset: 0, summaryHeight: 0, contentHeight: 0, viewHeight: 0 });
  // A link to Activity is about its latest entry.
  const endFollowing = useRef<EndFollowing>(section === 'activity' ? 'always' : 'never');
  const shownSection = useRef(section);
  // Positive on a small screen, so that the summary can scroll fully away above a short section.
  const [minContentHeight, setMinContentHeight] = useState(0);

  useLayoutEffect(() => {
    if (section === shownSection.current) return;
    shownSection.current = section;
    endFollowing.current = section === 'activity' ? 'if_long' : 'never';
    const { offset, summaryHeight, viewHeight } = metrics.current;
    const y = needsFullHeight(viewHeight, summaryHeight)
      ? summaryHeight
      : Math.min(offset, summaryHeight);
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [section]);

  function keepEndInView() {
    const { contentHeight, viewHeight, summaryHeight } = metrics.current;
    const isLong = contentHeight - viewHeight > summaryHeight;
    if (endFollowing.current === 'always' || (endFollowing.current === 'if_long' && isLong)) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  /** Keeps the end in view as content arrives or the keyboard opens, until the next touch. */
  function followEnd() {
    endFollowing.current = 'always';
    keepEndInView();
  }

  function updateMinContentHeight() {
    const { viewHeight, summaryHeight } = metrics.current;
    setMinContentHeight(
      needsFullHeight(viewHeight, summaryHeight) ? viewHeight + summaryHeight : 0,
    );
  }

  function measureSummary({ nativeEvent }: LayoutChangeEvent) {
    metrics.current.summaryHeight = nativeEvent.layout.height;
    updateMinContentHeight();
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      metrics.current.offset = nativeEvent.contentOffset.y;
    },
    onTouchStart() {
      endFollowing.current = 'never';
    },
    onContentSizeChange(_width, height) {
      metrics.current.contentHeight = height;
      keepEndInView();
    },
    onLayout({ nativeEvent }) {
      metrics.current.viewHeight = nativeEvent.layout.height;
      updateMinContentHeight();
      keepEndInView();
    },
  } satisfies ScrollViewProps;

  return { scrollRef, scrollProps, minContentHeight, followEnd, measureSummary };
}
