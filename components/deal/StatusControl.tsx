import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { DEAL_STATUSES } from '@/constants/dealStatuses';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { useStatusChange } from '@/hooks/useStatusChange';
import { useColors } from '@/hooks/useTheme';
import type { Deal } from '@/services/dealsApi';

import { StatusSheet } from './StatusSheet';

/** The deal's status, which opens the status sheet for a role that may change it. */
export function StatusControl({ deal }: { deal: Deal }) {
  const canChangeStatus = usePermission('change_status');
  const isOffline = useIsOffline();
  const form = useStatusChange(deal);
  const { label, tone } = DEAL_STATUSES[deal.status];
  const backgroundColor = useColors().tones[tone].tint;

  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText variant="bodyStrong" tone={tone}>
        {label}
      </AppText>
      {canChangeStatus && !isOffline && <Icon name="chevron-down" size={16} tone={tone} />}
    </View>
  );
  if (!canChangeStatus) return pill;
  return (
    <>
      {/* A Touchable dims when it is disabled, and the status must stay readable offline. */}
      <Pressable
        role="button"
        aria-label={`${label}. Change status`}
        disabled={isOffline}
        onPress={form.open}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        {pill}
      </Pressable>
      <StatusSheet deal={deal} form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pressed: { opacity: 0.7 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
