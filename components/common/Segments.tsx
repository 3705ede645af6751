import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsNarrow } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The width that stays in view before the selected segment. */
const LEADING_WIDTH = 120;

interface SegmentsProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs within a screen. They scroll sideways when they do not fit. */
export function Segments<Value extends string>({ labels, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - LEADING_WIDTH),
      animated: false,
    });
  }, [selectedOffset]);

  function measureSegment(segment: Value, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setOffsets((previous) => ({ ...previous, [segment]: layout.x }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
      >
        {(Object.keys(labels) as Value[]).map((segment) => (
          <Touchable
            key={segment}
            role="tab"
            aria-selected={segment === value}
            onPress={() => onChange(segment)}
            onLayout={(event) => measureSegment(segment, event)}
            style={[styles.segment, segment === value && styles.selected]}
          >
            <AppText
              variant="label"
              color={segment === value ? 'accentText' : 'textSubtitle'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={isNarrow && styles.narrowLabel}
            >
              {labels[segment]}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  narrowContent: { paddingHorizontal: SPACING.sm },
  narrowLabel: { fontSize: 13 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
