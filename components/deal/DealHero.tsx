import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatMoney } from '@/lib/format/money';
import type { Deal } from '@/services/dealsApi';

import { StatusPill } from './StatusPill';

export function DealHero({ deal }: { deal: Deal }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View>
        <AppText variant="caption" color="onHeaderMuted">
          Requested
        </AppText>
        <AppText variant="display" color="onHeader" tabular>
          {formatMoney(deal.amountRequested)}
        </AppText>
      </View>
      <StatusPill status={deal.status} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
    backgroundColor: colors.header,
  },
}));
