import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useFontScale } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatColumn, isNumericType } from '@/lib/assistant/cells';

import { DealLink } from './DealLink';
import type { ResultProps } from './resultProps';

const CHARACTER_WIDTH = 8.4;
const MAX_LINE_LENGTH = 20;

/** Rows are separate views, so their columns line up only with widths known in advance. */
function estimateColumnWidth(label: string, texts: string[]): number {
  const lengths = [...label.split(' '), ...texts].map((text) => text.length);
  return Math.min(Math.max(4, ...lengths), MAX_LINE_LENGTH) * CHARACTER_WIDTH;
}

/** Scrolls sideways when its columns do not fit. */
export function TableResult({ columns, rows }: ResultProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const tableColumns = columns.map(({ label, type }, index) => {
    const texts = formatColumn(
      rows.map(({ cells }) => cells[index]),
      type,
    );
    const width = estimateColumnWidth(label, texts) * fontScale;
    return { label, texts, style: [styles.cell, isNumericType(type) && styles.numeric, { width }] };
  });

  return (
    <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.content}>
        <View aria-hidden style={[styles.row, styles.header]}>
          {tableColumns.map(({ label, style }, index) => (
            <AppText key={index} variant="captionStrong" color="textCaption" style={style}>
              {label}
            </AppText>
          ))}
        </View>
        {rows.map(({ dealId }, rowIndex) => (
          <DealLink
            key={rowIndex}
            dealId={dealId}
            label={tableColumns.map(({ label, texts }) => `${label} ${texts[rowIndex]}`).join(', ')}
            style={[styles.row, styles.divided]}
          >
            {tableColumns.map(({ texts, style }, index) => (
              <AppText
                key={index}
                tabular
                variant="label"
                color={dealId && index === 0 ? 'primary' : 'textBody'}
                style={style}
              >
                {texts[rowIndex]}
              </AppText>
            ))}
          </DealLink>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  header: { alignItems: 'flex-end', paddingTop: SPACING.md },
  divided: { minHeight: MIN_TOUCH_SIZE, borderTopWidth: 1, borderColor: colors.border },
  cell: { flexGrow: 1 },
  numeric: { textAlign: 'right' },
}));
