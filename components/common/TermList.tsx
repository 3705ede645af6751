import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

/** Labelled figures across a card. They wrap when they do not fit on one line. */
export function TermList({ terms }: { terms: Record<string, string> }) {
  return (
    <View style={styles.row}>
      {Object.entries(terms).map(([label, value]) => (
        <View key={label} accessible>
          <AppText variant="caption" color="textCaption">
            {label}
          </AppText>
          <AppText variant="bodyStrong" tabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
});
