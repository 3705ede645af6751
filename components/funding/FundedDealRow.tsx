import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';
import { formatDate } from '@/lib/format/dates';
import { formatCents, formatMoney } from '@/lib/format/money';
import type { FundedDeal } from '@/services/fundingApi';

import { describeStanding, formatBalance, getWholePercentPaid, isOverpaid } from './fundingText';

interface FundedDealRowProps {
  deal: FundedDeal;
  onPress(deal: FundedDeal): void;
}

function describeAmount(deal: FundedDeal): { amount: string; caption: string } {
  const payback = formatMoney(deal.paybackAmount);
  if (isOverpaid(deal)) return { amount: formatBalance(deal), caption: `over ${payback}` };
  if (deal.paidOffOn) return { amount: payback, caption: `paid by ${formatDate(deal.paidOffOn)}` };
  return { amount: formatBalance(deal), caption: `left of ${payback}` };
}

export const FundedDealRow = memo(
  function FundedDealRow({ deal, onPress }: FundedDealRowProps) {
    const mainStyle = [styles.main, useHasLargeText() && styles.fullWidth];
    const standing = describeStanding(deal);
    const percentPaid = getWholePercentPaid(deal);
    const { amount, caption } = describeAmount(deal);
    return (
      <Card onPress={() => onPress(deal)}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={2} style={mainStyle}>
            {deal.merchantName}
          </AppText>
          {standing && <Pill {...standing} />}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textCaption" style={mainStyle}>
            <AppText variant="bodyStrong" tabular>
              {amount}
            </AppText>
            {` ${caption}`}
          </AppText>
          <AppText variant="captionStrong" color="textSubtitle" tabular>
            {`${percentPaid}% paid`}
          </AppText>
        </View>
        <ProgressBar parts={[{ percent: percentPaid, color: 'primary' }]} />
        {deal.inReturns && (
          <View style={styles.line}>
            <AppText variant="captionStrong" tone="red" tabular style={mainStyle}>
              {`${formatCents(deal.arrears)} in arrears`}
            </AppText>
            {deal.consecutiveReturns > 1 && (
              <AppText variant="caption" color="textCaption">
                {`${deal.consecutiveReturns} returns in a row`}
              </AppText>
            )}
          </View>
        )}
      </Card>
    );
  },
  (previous, next) => previous.onPress === next.onPress && shallowEqual(previous.deal, next.deal),
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  fullWidth: { flexBasis: '100%' },
  main: { flexGrow: 1, flexBasis: '50%' },
});
