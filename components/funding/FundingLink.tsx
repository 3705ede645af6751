import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';

import { CardGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useOpenDealScreen } from '@/hooks/useOpenDealScreen';
import { usePermission } from '@/hooks/useProfile';
import type { Deal } from '@/services/dealsApi';
import { type FundedDeal, useGetFundedDealQuery } from '@/services/fundingApi';

import { describeStanding, formatBalance, getWholePercentPaid } from './fundingText';

function describeProgress(deal: FundedDeal): string {
  const progress = `${formatBalance(deal)} left · ${getWholePercentPaid(deal)}% paid`;
  const parts = [!deal.paidOffOn && progress, describeStanding(deal)?.label];
  return parts.filter(Boolean).join(' · ');
}

/** Leads from a deal to its funded deal. A role without funding access sees nothing. */
export function FundingLink({ deal }: { deal: Deal }) {
  const isShown = usePermission('access_funding') && deal.hasFunding;
  const { currentData } = useGetFundedDealQuery(isShown ? { dealId: deal.id } : skipToken);
  const openFundedDeal = useOpenDealScreen('FundedDeal', deal.id);
  if (!isShown) return null;
  return (
    <View style={styles.link}>
      <CardGroup>
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="green" />}
          title="Payments"
          subtitle={currentData ? describeProgress(currentData) : 'Balance, ledger and schedule'}
          onPress={openFundedDeal}
        />
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md },
});
