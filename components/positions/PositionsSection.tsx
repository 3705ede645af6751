import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeading } from '@/components/common/CardHeading';
import { QueryContent } from '@/components/common/QueryContent';
import { StateMessage } from '@/components/common/StateMessage';
import { TermList } from '@/components/common/TermList';
import { RADIUS, SPACING } from '@/constants/layout';
import { FREQUENCY_LABELS } from '@/constants/offers';
import type { QueryState } from '@/hooks/useQueryDisplay';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCents, formatWholeDollars } from '@/lib/format/money';
import { formatLoadPercent, formatPercent } from '@/lib/format/rates';
import { formatCount } from '@/lib/format/text';
import type { PaymentLoad, Position, PositionPage } from '@/services/underwritingApi';

import { LoadBar } from './LoadBar';

export function PositionsSection({ query }: { query: QueryState<PositionPage> }) {
  return (
    <QueryContent query={query} subject="the positions">
      {({ items, paymentLoad }) =>
        items.length === 0 ? (
          <StateMessage
            icon="layers-outline"
            title="No positions on file"
            message="Advances that this merchant is repaying to other funders appear here."
          />
        ) : (
          <>
            <PaymentLoadCard load={paymentLoad} positionCount={items.length} />
            {items.map((position) => (
              <PositionCard key={position.id} position={position} />
            ))}
          </>
        )
      }
    </QueryContent>
  );
}

function describeLoad(load: PaymentLoad, positionCount: number) {
  const cost = `${formatWholeDollars(load.monthlyCost)} a month on ${formatCount(positionCount, 'position')}`;
  if (load.pct === null) return `${cost}. There are no deposits on file to compare it with.`;
  const deposits = formatWholeDollars(load.avgMonthlyDeposits ?? 0);
  const limit = `${load.isOverLimit ? 'Over' : 'Within'} your ${formatPercent(load.maxPct, 2)} limit`;
  return `${cost}, against ${deposits} in deposits. ${limit}.`;
}

function PaymentLoadCard({ load, positionCount }: { load: PaymentLoad; positionCount: number }) {
  const { pct, maxPct, isOverLimit } = load;
  return (
    <Card>
      <CardHeading>
        <AppText role="heading" aria-level={2} variant="subheading">
          Payment load
        </AppText>
        <AppText variant="figure" tone={isOverLimit ? 'amber' : undefined} tabular>
          {pct === null ? 'Unknown' : formatLoadPercent(pct, maxPct)}
        </AppText>
      </CardHeading>
      {pct !== null && (
        <LoadBar existingPct={Number(pct)} totalPct={Number(pct)} maxPct={Number(maxPct)} />
      )}
      <AppText variant="caption" color="textCaption">
        {describeLoad(load, positionCount)}
      </AppText>
    </Card>
  );
}

function PositionCard({ position }: { position: Position }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <View style={styles.ordinal}>
          <AppText variant="bodyStrong" tone="blue" allowFontScaling={false}>
            {position.ordinal}
          </AppText>
        </View>
        <AppText variant="rowTitle" style={styles.name}>
          {position.funderName}
        </AppText>
      </View>
      <TermList
        terms={{
          Payment: formatCents(position.payment),
          Frequency: FREQUENCY_LABELS[position.frequency],
          'Est. balance': formatWholeDollars(position.estBalance),
        }}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  ordinal: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.blue.tint,
  },
  name: { flex: 1 },
}));
