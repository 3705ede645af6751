import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';

import { AppText } from './AppText';

interface TermListProps {
  /** Values by label. */
  terms: Record<string, string>;
  /** Tones by label. */
  tones?: Record<string, Tone | undefined>;
}

/** Labelled figures across a card. They wrap when they do not fit on one line. */
export function TermList({ terms, tones }: TermListProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {Object.entries(terms).map(([label, value]) => (
        <View key={label} accessible style={hasLargeText && styles.halfWidth}>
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
