import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';

/** Header lines, such as From, To and Cc. One with no value is left out. */
export function AddressList({ fields }: { fields: Record<string, string[]> }) {
  return (
    <View style={styles.list}>
      {Object.entries(fields)
        .filter(([, values]) => values.some(Boolean))
        .map(([label, values]) => (
          <View key={label} style={styles.field}>
            <AppText variant="caption" color="textCaption" style={styles.label}>
              {label}
            </AppText>
            <AppText selectable variant="caption" style={styles.values}>
              {values.join('\n')}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  field: { flexDirection: 'row', gap: SPACING.sm },
  label: { minWidth: 36 },
  values: { flex: 1 },
});
