import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { StatusPill } from '@/components/deal/StatusPill';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';
import { formatElapsedTime } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import type { Deal } from '@/services/dealsApi';

interface CaseRowProps {
  deal: Deal;
  onPress(deal: Deal): void;
}

/** A refetch makes new objects for rows that moved, so rows are compared by their fields. */
export const CaseRow = memo(
  function CaseRow({ deal, onPress }: CaseRowProps) {
    const fullWidth = useHasLargeText() && styles.fullWidth;
    return (
      <Card onPress={() => onPress(deal)} style={styles.card}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={2} style={[styles.merchant, fullWidth]}>
            {deal.merchantName}
          </AppText>
          <AppText variant="rowTitle" tabular>
            {formatMoney(deal.amountRequested)}
          </AppText>
        </View>
        <View style={styles.detailLine}>
          <View style={[styles.details, fullWidth]}>
            <AppText variant="caption" color="textCaption" numberOfLines={1} style={styles.broker}>
              {deal.brokerName}
            </AppText>
            <AppText variant="caption" color="textCaption" style={styles.time}>
              {`\u00A0· ${formatElapsedTime(deal.updatedAt)}`}
            </AppText>
          </View>
          <StatusPill status={deal.status} />
        </View>
      </Card>
    );
  },
  (previous, next) => previous.onPress === next.onPress && shallowEqual(previous.deal, next.deal),
);

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  merchant: { flexGrow: 1, flexBasis: '50%' },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  details: { flexGrow: 1, flexBasis: '50%', flexDirection: 'row', minWidth: 0 },
  fullWidth: { flexBasis: '100%' },
  time: { flexShrink: 0 },
  broker: { flexShrink: 1 },
});
