import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { DEAL_STATUS_VALUES, DEAL_STATUSES } from '@/constants/dealStatuses';
import { RADIUS, SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import type { Deal, DealStatus } from '@/services/dealsApi';

const FUNDED_DEAL_STATUSES: DealStatus[] = ['funded', 'closed'];

interface StatusChoicesProps {
  deal: Deal;
  currentStatus: DealStatus;
  selectedStatus?: DealStatus;
  onSelect(status: DealStatus): void;
}

export function StatusChoices({
  deal,
  currentStatus,
  selectedStatus,
  onSelect,
}: StatusChoicesProps) {
  const styles = useStyles();
  const isFundingOn = useProfile()?.workspace.fundingEnabled ?? false;
  const statuses = isFundingOn && deal.hasFunding ? FUNDED_DEAL_STATUSES : DEAL_STATUS_VALUES;
  // While funding is on, only recording a funding sets Funded.
  const needsFunding = isFundingOn && !deal.hasFunding;

  return (
    <>
      <View role="radiogroup" aria-label="Status" style={styles.grid}>
        {statuses.map((status) => (
          <StatusChoice
            key={status}
            status={status}
            isCurrent={status === currentStatus}
            isSelected={status === selectedStatus}
            disabled={status === 'funded' && needsFunding}
            onPress={() => onSelect(status)}
          />
        ))}
      </View>
      {needsFunding && (
        <AppText variant="caption" color="textCaption">
          A deal becomes Funded when its funding is recorded.
        </AppText>
      )}
    </>
  );
}

interface StatusChoiceProps {
  status: DealStatus;
  isCurrent: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function StatusChoice({ status, isCurrent, isSelected, disabled, onPress }: StatusChoiceProps) {
  const styles = useStyles();
  const { label, tone } = DEAL_STATUSES[status];
  const { text, tint } = useColors().tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled || isCurrent}
      onPress={onPress}
      style={[styles.choice, isSelected && { borderColor: text, backgroundColor: tint }]}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} />
      <AppText variant="label" style={styles.label}>
        {label}
        {isCurrent && ' (now)'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
