import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCell } from '@/lib/assistant/cells';

import { DealLink } from './DealLink';
import type { ResultProps } from './resultProps';

export function MetricResult({ columns, rows: [row] }: ResultProps) {
  const styles = useStyles();
  if (!row) return null;
  const figureVariant = columns.length === 1 ? 'display' : 'figure';
  return (
    <>
      <View style={styles.figures}>
        {columns.map(({ label, type }, index) => (
          <View key={index} accessible style={styles.figure}>
            <AppText variant="caption" color="textCaption">
              {label}
            </AppText>
            <AppText tabular variant={type === 'text' ? 'rowTitle' : figureVariant}>
              {formatCell(row.cells[index], type)}
            </AppText>
          </View>
        ))}
      </View>
      {row.dealId && (
        <DealLink dealId={row.dealId} style={styles.link}>
          <AppText variant="bodyStrong" color="primary">
            Open deal
          </AppText>
          <Icon name="chevron-forward" size={18} />
        </DealLink>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingVertical: 14,
    paddingLeft: 14,
  },
  // Two to a line, unless a figure needs the whole line.
  figure: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
