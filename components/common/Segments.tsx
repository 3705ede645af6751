import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs within a screen. They scroll sideways when they do not fit. */
export function Segments<Value extends string>({ labels, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {(Object.keys(labels) as Value[]).map((segment) => (
          <Touchable
            key={segment}
            role="tab"
            aria-selected={segment === value}
            onPress={() => onChange(segment)}
            style={[styles.segment, segment === value && styles.selected]}
          >
            <AppText variant="label" color={segment === value ? 'accentText' : 'textSubtitle'}>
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
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
