import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCell, formatDetails } from '@/lib/assistant/cells';

import { DealLink } from './DealLink';
import type { ResultProps } from './resultProps';

export function DealListResult({ columns, rows }: ResultProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [, figureColumn] = columns;
  return rows.map(({ cells, dealId }, index) => {
    const details = formatDetails(cells, columns);
    return (
      <DealLink key={index} dealId={dealId} style={[styles.row, index > 0 && styles.divided]}>
        <View style={styles.text}>
          <View style={styles.firstLine}>
            <AppText
              variant="bodyStrong"
              color={dealId ? 'primary' : 'textBody'}
              numberOfLines={2}
              style={[styles.name, hasLargeText && styles.fullWidth]}
            >
              {formatCell(cells[0], 'text')}
            </AppText>
            {figureColumn && (
              <View style={styles.figure}>
                {!['money', 'text'].includes(figureColumn.type) && (
                  <AppText variant="caption" color="textCaption">
                    {figureColumn.label}
                  </AppText>
                )}
                <AppText tabular variant="bodyStrong" style={styles.value}>
                  {formatCell(cells[1], figureColumn.type)}
                </AppText>
              </View>
            )}
          </View>
          {!!details && (
            <AppText variant="caption" color="textCaption">
              {details}
            </AppText>
          )}
        </View>
        {dealId && <Icon name="chevron-forward" size={18} />}
      </DealLink>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1, gap: 2 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  name: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  figure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1 },
}));
