import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TermList } from '@/components/common/TermList';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatCents } from '@/lib/format/money';
import type { Share } from '@/services/fundingApi';

import { formatSharePct } from './fundingText';

interface ShareCardProps {
  name: string;
  share: Share;
  /** The color of this share in the share bar. */
  color: string;
}

export const ShareCard = memo(function ShareCard({ name, share, color }: ShareCardProps) {
  const outstandingAmount = Number(share.outstandingAmount);
  const outstandingLabel = outstandingAmount < 0 ? 'Overpaid' : 'Outstanding';
  return (
    <Card>
      <View accessible style={styles.titleLine}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <AppText variant="rowTitle" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="rowTitle" tabular>
          {formatSharePct(share.sharePct)}
        </AppText>
      </View>
      <TermList
        terms={{
          Invested: formatCents(share.investedAmount),
          Collected: formatCents(share.collectedAmount),
          [outstandingLabel]: formatCents(Math.abs(outstandingAmount)),
        }}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  name: { flex: 1 },
});
