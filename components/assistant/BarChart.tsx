import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCell, formatDetails } from '@/lib/assistant/cells';

import { DealLink } from './DealLink';
import type { ResultProps } from './resultProps';

/** Each bar has its label and exact value as text, and the longest bar is highlighted. */
export function BarChart({ columns, rows }: ResultProps) {
  const styles = useStyles();
  const [labelColumn, valueColumn] = columns;
  if (!labelColumn || !valueColumn) return null;
  const maximum = Math.max(0, ...rows.map(({ cells }) => Number(cells[1])));

  return (
    <View style={styles.chart}>
      {rows.map(({ cells, dealId }, index) => {
        const fraction = maximum > 0 ? Math.max(0, Number(cells[1]) / maximum) : 0;
        const label = formatCell(cells[0], labelColumn.type);
        const value = formatCell(cells[1], valueColumn.type);
        const details = formatDetails(cells, columns);
        return (
          <DealLink
            key={index}
            dealId={dealId}
            label={[label, `${valueColumn.label} ${value}`, details].filter(Boolean).join(', ')}
            style={styles.row}
          >
            <View style={styles.line}>
              <AppText
                variant="label"
                color={dealId ? 'primary' : 'textBody'}
                numberOfLines={2}
                style={styles.label}
              >
                {label}
              </AppText>
              <AppText tabular variant="bodyStrong">
                {value}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  fraction === 1 && styles.longestBar,
                  { width: `${fraction * 100}%` },
                ]}
              />
            </View>
            {!!details && (
              <AppText variant="caption" color="textCaption">
                {details}
              </AppText>
            )}
          </DealLink>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  track: { borderRadius: SPACING.xs, backgroundColor: colors.background },
  bar: { height: 10, borderRadius: SPACING.xs, backgroundColor: colors.chartBar },
  longestBar: { backgroundColor: colors.accent },
}));
