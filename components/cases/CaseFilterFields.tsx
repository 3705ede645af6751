import { StyleSheet, View } from 'react-native';

import { CardGroup } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DEAL_STATUS_VALUES, DEAL_STATUSES } from '@/constants/dealStatuses';
import { SPACING } from '@/constants/layout';
import type { CaseFilters, ReceivedPeriod } from '@/lib/caseFilters';
import type { DealStatus } from '@/services/dealsApi';

const RECEIVED_PERIODS: { period: ReceivedPeriod; label: string }[] = [
  { period: 'any', label: 'Any time' },
  { period: 'last7Days', label: '7 days' },
  { period: 'last30Days', label: '30 days' },
  { period: 'custom', label: 'Custom' },
];

interface CaseFilterFieldsProps {
  filters: CaseFilters;
  onChange(changes: Partial<CaseFilters>): void;
  onChooseBroker(): void;
}

export function CaseFilterFields({ filters, onChange, onChooseBroker }: CaseFilterFieldsProps) {
  function toggleStatus(toggled: DealStatus) {
    const isSelected = (status: DealStatus) =>
      filters.statuses.includes(status) !== (status === toggled);
    onChange({ statuses: DEAL_STATUS_VALUES.filter(isSelected) });
  }

  return (
    <>
      <View style={styles.section}>
        <SectionLabel>Status</SectionLabel>
        <ChipGroup>
          {DEAL_STATUS_VALUES.map((status) => (
            <Chip
              key={status}
              label={DEAL_STATUSES[status].label}
              isSelected={filters.statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.section}>
        <SectionLabel>Broker</SectionLabel>
        <CardGroup>
          <ListRow title={filters.broker?.name ?? 'Any broker'} onPress={onChooseBroker} />
        </CardGroup>
      </View>
      <View style={styles.section}>
        <SectionLabel>Received</SectionLabel>
        <ChipGroup>
          {RECEIVED_PERIODS.map(({ period, label }) => (
            <Chip
              key={period}
              label={label}
              isSelected={filters.receivedPeriod === period}
              onPress={() => onChange({ receivedPeriod: period })}
            />
          ))}
        </ChipGroup>
        {filters.receivedPeriod === 'custom' && (
          <CardGroup>
            <DateField
              label="From"
              value={filters.customFrom}
              maximum={filters.customTo}
              onChange={(customFrom) => onChange({ customFrom })}
            />
            <DateField
              label="To"
              value={filters.customTo}
              minimum={filters.customFrom}
              onChange={(customTo) => onChange({ customTo })}
            />
          </CardGroup>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
