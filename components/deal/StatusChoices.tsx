import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { DEAL_STATUS_VALUES, DEAL_STATUSES } from '@/constants/dealStatuses';
import { RADIUS, SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import type { Deal, DealStatus } from '@/services/dealsApi';

const FUNDED_DEAL_STATUSES: DealStatus[] = ['funded', 'closed'];

interface StatusChoicesProps {
  deal: Deal;
  currentStatus: DealStatus;
  selectedStatus?: DealStatus;
  fundedDisabledReason?: string;
  onSelect(status: DealStatus): void;
}

export function StatusChoices({
  deal,
  currentStatus,
  selectedStatus,
  fundedDisabledReason,
  onSelect,
}: StatusChoicesProps) {
  const styles = useStyles();
  const isFundingOn = useProfile()?.workspace.fundingEnabled ?? false;
  const statuses = isFundingOn && deal.hasFunding ? FUNDED_DEAL_STATUSES : DEAL_STATUS_VALUES;
  const needsFunding = isFundingOn && !deal.hasFunding;

  // A deal that became Funded while the module was off can still get its funding.
  const isDisabled = (status: DealStatus) =>
    status === 'funded' && needsFunding ? Boolean(fundedDisabledReason) : status === currentStatus;

  return (
    <>
      <View role="radiogroup" aria-label="Status" style={styles.grid}>
        {statuses.map((status) => (
          <StatusChoice
            key={status}
            status={status}
            isCurrent={status === currentStatus}
            isSelected={status === selectedStatus}
            disabled={isDisabled(status)}
            onPress={() => onSelect(status)}
          />
        ))}
      </View>
      {!!fundedDisabledReason && (
        <AppText variant="caption" color="textCaption">
          {fundedDisabledReason}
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
  const hasLargeText = useHasLargeText();
  const { label, tone } = DEAL_STATUSES[status];
  const { text, tint } = useColors().tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.choice,
        hasLargeText && styles.fullWidth,
        isSelected && { borderColor: text, backgroundColor: tint },
      ]}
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
  fullWidth: { flexBasis: '100%' },
  label: { flex: 1 },
}));
