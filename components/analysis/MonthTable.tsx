import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TermList } from '@/components/common/TermList';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useHasLargeText, useIsNarrow } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCompactMoney, formatWholeDollars } from '@/lib/format/money';
import { formatLongMonth, formatShortMonth } from '@/lib/format/months';
import type { AnalysisMonth } from '@/services/underwritingApi';

const MAX_UNABBREVIATED_AMOUNT = 999_999;

interface Column {
  label: string;
  flex: number;
  getText(month: AnalysisMonth): string;
  getTone?(month: AnalysisMonth): Tone | undefined;
}

const formatAmount = (amount: string) =>
  Math.abs(Number(amount)) > MAX_UNABBREVIATED_AMOUNT
    ? formatCompactMoney(amount)
    : formatWholeDollars(amount);

const COLUMNS: Column[] = [
  { label: 'Deposits', flex: 4.8, getText: (month) => formatAmount(month.deposits) },
  {
    label: 'Daily balance',
    flex: 5.7,
    getText: (month) => formatAmount(month.avgDailyBalance),
    getTone: (month) => (Number(month.avgDailyBalance) < 0 ? 'red' : undefined),
  },
  {
    label: 'NSFs',
    flex: 3,
    getText: (month) => String(month.nsfCount),
    getTone: (month) => (month.nsfCount > 0 ? 'amber' : undefined),
  },
  {
    label: 'Neg. days',
    flex: 4.2,
    getText: (month) => String(month.negativeDays),
    getTone: (month) => (month.negativeDays > 0 ? 'amber' : undefined),
  },
];

const getTitle = ({ month, isPartial }: AnalysisMonth) =>
  `${formatLongMonth(month)}${isPartial ? ', month to date' : ''}`;

const getTerms = (month: AnalysisMonth) =>
  Object.fromEntries(COLUMNS.map(({ label, getText }) => [label, getText(month)]));

/** Newest first. With large text the columns cannot fit, so each month becomes a card. */
export function MonthTable({ months }: { months: AnalysisMonth[] }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const newestFirst = [...months].reverse();

  if (hasLargeText) {
    return newestFirst.map((month) => (
      <Card key={month.month}>
        <AppText variant="rowTitle">{getTitle(month)}</AppText>
        <TermList terms={getTerms(month)} />
      </Card>
    ));
  }
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.cells}>
        <AppText variant="pill" color="textCaption" style={styles.monthCell}>
          Month
        </AppText>
        {COLUMNS.map(({ label, flex }) => (
          <AppText key={label} variant="pill" color="textCaption" style={[styles.cell, { flex }]}>
            {label}
          </AppText>
        ))}
      </View>
      <View role="list">
        {newestFirst.map((month) => (
          <MonthRow key={month.month} month={month} />
        ))}
      </View>
    </Card>
  );
}

function MonthRow({ month }: { month: AnalysisMonth }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const figures = Object.entries(getTerms(month)).map((term) => term.join(' '));
  return (
    <View
      accessible
      role="listitem"
      aria-label={[getTitle(month), ...figures].join(', ')}
      style={styles.row}
    >
      <View style={styles.cells}>
        <AppText variant="label" style={styles.monthCell}>
          {formatShortMonth(month.month)}
        </AppText>
        {COLUMNS.map(({ label, flex, getText, getTone }) => (
          <AppText
            key={label}
            variant={getTone?.(month) ? 'bodyStrong' : 'body'}
            tone={getTone?.(month)}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.cell, { flex, fontSize: isNarrow ? 13 : 14 }]}
          >
            {getText(month)}
          </AppText>
        ))}
      </View>
      {month.isPartial && (
        <AppText variant="caption" color="textCaption" style={styles.note}>
          Month to date
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: 0, paddingVertical: SPACING.xs },
  row: { borderTopWidth: 1, borderColor: colors.border },
  cells: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: 10 },
  monthCell: { width: 38 },
  cell: { textAlign: 'right' },

  note: { marginTop: -10, marginBottom: SPACING.sm },
}));
