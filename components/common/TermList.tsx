import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useHasLargeText, useIsNarrow } from '@/hooks/useLayout';

import { AppText } from './AppText';

const MAX_NARROW_COLUMN_COUNT = 3;

interface TermListProps {
  /** Values by label. */
  terms: Record<string, string>;
  /** Tones by label. */
  tones?: Record<string, Tone | undefined>;
}

/** Labelled figures across a card. They wrap when they do not fit on one line. */
export function TermList({ terms, tones }: TermListProps) {
  const isNarrow = useIsNarrow();
  const entries = Object.entries(terms);
  const hasTwoColumns = useHasLargeText() || (isNarrow && entries.length > MAX_NARROW_COLUMN_COUNT);
  return (
    <View style={styles.row}>
      {entries.map(([label, value]) => (
        <View key={label} accessible style={hasTwoColumns && styles.halfWidth}>
          <AppText variant="caption" color="textCaption">
            {label}
          </AppText>
          <AppText variant="bodyStrong" tone={tones?.[label]} tabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '47%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
});
