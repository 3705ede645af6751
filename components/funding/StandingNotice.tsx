import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/dates';
import type { FundedDealDetail } from '@/services/fundingApi';

import { formatReturnCode, type StatusDisplay } from './fundingText';

function describeNotice(deal: FundedDealDetail): StatusDisplay | undefined {
  if (deal.paidOffOn) {
    const label = `Paid off ${formatDate(deal.paidOffOn)} · No more payments are due`;
    return { label, tone: 'green', icon: 'checkmark-circle-outline' };
  }
  if (deal.doNotDebit) {
    const label = `Do not debit · ${formatReturnCode(deal.returnCode, deal.returnReason)}`;
    return { label, tone: 'red', icon: 'hand-left-outline' };
  }
  if (deal.inReturns && deal.consecutiveReturns > 1) {
    const label = `${deal.consecutiveReturns} returns in a row`;
    return { label, tone: 'red', icon: 'alert-circle-outline' };
  }
  if (deal.renewalReady) {
    const label = 'Renewal ready · No return in 30 days';
    return { label, tone: 'green', icon: 'refresh-outline' };
  }
  return undefined;
}

export function StandingNotice({ deal }: { deal: FundedDealDetail }) {
  const colors = useColors();
  const notice = describeNotice(deal);
  if (!notice) return null;
  const { label, tone, icon } = notice;
  return (
    <View style={[styles.notice, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  label: { flex: 1 },
});
