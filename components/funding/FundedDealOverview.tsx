import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FiguresCard } from '@/components/common/FiguresCard';
import { ProgressBar } from '@/components/common/ProgressBar';
import { TermList } from '@/components/common/TermList';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/dates';
import { formatCents, formatCompactMoney, formatMoney } from '@/lib/format/money';
import { formatFactorRate } from '@/lib/format/rates';
import type { FundedDealDetail } from '@/services/fundingApi';

import { formatBalance, getWholePercentPaid, isOverpaid } from './fundingText';
import { StandingNotice } from './StandingNotice';

/** Longer amounts do not fit in three columns on a small phone. */
const MAX_FIGURE_LENGTH = '$999,999'.length;

function formatFigure(amount: string): string {
  const text = formatMoney(amount);
  return text.length > MAX_FIGURE_LENGTH ? formatCompactMoney(amount) : text;
}

/** The regular amount is beside the balance, so only another amount is named. */
function describeNextPayment({ nextPayment, paymentAmount }: FundedDealDetail): string {
  if (!nextPayment) return 'None scheduled';
  const date = formatDate(nextPayment.dueDate);
  return nextPayment.amount === paymentAmount
    ? date
    : `${formatCents(nextPayment.amount)} · ${date}`;
}

export function FundedDealOverview({ deal }: { deal: FundedDealDetail }) {
  const styles = useStyles();
  const percentPaid = getWholePercentPaid(deal);
  return (
    <View>
      <View style={styles.hero}>
        <View style={styles.balanceLine}>
          <View accessible>
            <AppText variant="caption" color="onHeaderMuted">
              {isOverpaid(deal) ? 'Overpaid' : 'Balance'}
            </AppText>
            <AppText variant="display" color="onHeader" tabular>
              {formatBalance(deal)}
            </AppText>
          </View>
          <View accessible style={styles.progress}>
            <AppText variant="caption" color="onHeaderMuted" tabular>
              {`${formatCents(deal.paymentAmount)} ${deal.frequency}`}
            </AppText>
            <AppText variant="bodyStrong" color="onHeader" tabular>
              {`${percentPaid}% paid`}
            </AppText>
          </View>
        </View>
        <ProgressBar
          parts={[{ percent: percentPaid, color: 'accent' }]}
          trackColor="headerControl"
        />
      </View>
      <FiguresCard
        figures={[
          { label: 'Funded', value: formatFigure(deal.fundedAmount) },
          { label: 'Factor', value: formatFactorRate(deal.factorRate) },
          { label: 'Payback', value: formatFigure(deal.paybackAmount) },
        ]}
      />
      <View style={styles.details}>
        {!deal.paidOffOn && (
          <View style={styles.forecast}>
            <PaymentForecast deal={deal} />
          </View>
        )}
        <StandingNotice deal={deal} />
      </View>
    </View>
  );
}

function PaymentForecast({ deal }: { deal: FundedDealDetail }) {
  const { arrears, projectedPayoffDate } = deal;
  const hasArrears = Number(arrears) > 0;
  return (
    <TermList
      terms={{
        Arrears: hasArrears ? formatCents(arrears) : 'None',
        'Next payment': describeNextPayment(deal),
        'Est. payoff': projectedPayoffDate ? formatDate(projectedPayoffDate) : '–',
      }}
      tones={{ Arrears: hasArrears ? 'red' : undefined }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
    backgroundColor: colors.header,
  },
  balanceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  progress: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  details: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  forecast: { paddingHorizontal: 10 },
}));
