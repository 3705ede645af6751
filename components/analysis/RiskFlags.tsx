import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatLoadPercent, formatPercent } from '@/lib/format/rates';
import { formatCount } from '@/lib/format/text';
import type { RiskFlag } from '@/services/underwritingApi';

function describeFlag({ type, value, limit }: RiskFlag): [IconName, string] {
  const count = Number(value);
  switch (type) {
    case 'payment_load':
      return ['speedometer-outline', `Payment load ${formatLoadPercent(value, limit)}`];
    case 'nsf_count':
      return ['alert-circle-outline', `${formatCount(count, 'NSF')} in 3 months`];
    case 'negative_days':
      return ['calendar-outline', `${formatCount(count, 'negative day')} in 3 months`];
    case 'falling_deposits':
      return ['trending-down', `Deposits down ${count} months running`];
    case 'position_count':
      return ['layers-outline', formatCount(count, 'position')];
  }
}

export function RiskFlags({ flags }: { flags: RiskFlag[] }) {
  const styles = useStyles();
  if (flags.length === 0) {
    return (
      <View style={styles.pillLine}>
        <Pill icon="shield-checkmark-outline" tone="green" label="No risk flags" />
      </View>
    );
  }
  return (
    <View role="list" aria-label="Risk flags" style={styles.flags}>
      {flags.map((flag) => {
        const [icon, description] = describeFlag(flag);
        return (
          <View key={flag.type} role="listitem" accessible style={styles.flag}>
            <Icon name={icon} size={16} tone="amber" />
            <AppText variant="captionStrong" tone="amber" style={styles.description}>
              {description}
            </AppText>
            <AppText variant="caption" tone="amber" tabular>
              Limit {flag.type === 'payment_load' ? formatPercent(flag.limit, 2) : flag.limit}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pillLine: { flexDirection: 'row' },
  flags: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tones.amber.tint,
  },
  flag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1 },
}));
