import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';

import { QuestionBubble } from './QuestionBubble';

export interface TranscriptEntry {
  questionId: string;
  question: string;
  response: ReactNode;
  /** Changes when `response` is replaced, so that the new one is scrolled into view. */
  responseId?: string;
}

interface TranscriptProps {
  entries: TranscriptEntry[];
  header: ReactNode;
}

/** Scrolls to the start of the latest exchange, so that a long answer is read from its top. */
export function Transcript({ entries, header }: TranscriptProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrolledEntryKey = useRef<string>(undefined);
  const isMotionReduced = useReducedMotion();
  const latestEntry = entries.at(-1);

  function scrollToLatestEntry({ nativeEvent }: LayoutChangeEvent) {
    const entryKey = `${latestEntry?.questionId} ${latestEntry?.responseId}`;
    if (scrolledEntryKey.current === entryKey) return;
    const animated = scrolledEntryKey.current !== undefined && !isMotionReduced;
    scrolledEntryKey.current = entryKey;
    const y = nativeEvent.layout.y - SPACING.md;
    // The scroll view learns its new content size after this event.
    requestAnimationFrame(() => scrollView.current?.scrollTo({ y, animated }));
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="transcript"
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      {entries.map((entry) => (
        <View
          key={entry.questionId}
          onLayout={(event) => entry === latestEntry && scrollToLatestEntry(event)}
          style={styles.entry}
        >
          <QuestionBubble content={entry.question} />
          {entry.response}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
  entry: { gap: 10 },
});
