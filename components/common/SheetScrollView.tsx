import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';

interface SheetScrollViewProps {
  /** Scrolls to the end whenever the content's height changes. */
  followsEnd?: boolean;
  paddingBottom: number;
  children: ReactNode;
}

/** A sheet's content. It keeps the focused input in view when the keyboard shrinks the sheet. */
export function SheetScrollView({ followsEnd, paddingBottom, children }: SheetScrollViewProps) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + SPACING.sm - viewHeight);
        scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToFocusedInput}
      onContentSizeChange={() => followsEnd && scrollRef.current?.scrollToEnd({ animated: false })}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
});
