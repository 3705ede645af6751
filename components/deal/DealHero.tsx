import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import type { Deal } from '@/services/dealsApi';

import { AssigneeControl } from './AssigneeControl';
import { StatusControl } from './StatusControl';

export function DealHero({ deal }: { deal: Deal }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.row}>
        <View accessible style={styles.amount}>
          <AppText variant="caption" color="onHeaderMuted">
            Requested
          </AppText>
          <AppText
            variant="display"
            color="onHeader"
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(deal.amountRequested)}
          </AppText>
        </View>
        <StatusControl deal={deal} />
      </View>
      <View style={styles.row}>
        <AssigneeControl deal={deal} />
        <AppText variant="caption" color="onHeaderMuted" style={styles.received}>
          Received {formatDate(deal.createdAt)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.header,
  },
  amount: { maxWidth: '100%' },
  received: { paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
