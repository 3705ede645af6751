import { Chip, ChipBar } from '@/components/common/Chip';
import { DEAL_STATUS_VALUES, DEAL_STATUSES } from '@/constants/dealStatuses';
import type { CaseFilters } from '@/lib/caseFilters';

interface CaseChipsProps {
  filters: CaseFilters;
  onChange(filters: CaseFilters): void;
}

/** One tap shows one status. The filter sheet combines several. */
export function CaseChips({ filters, onChange }: CaseChipsProps) {
  const { statuses, isMine } = filters;
  return (
    <ChipBar>
      <Chip
        label="All"
        isSelected={!isMine && statuses.length === 0}
        onPress={() => onChange({ ...filters, statuses: [], isMine: false })}
      />
      <Chip
        label="Mine"
        isSelected={isMine}
        onPress={() => onChange({ ...filters, isMine: !isMine })}
      />
      {DEAL_STATUS_VALUES.map((status) => {
        const isSelected = statuses.includes(status);
        const nextStatuses = isSelected ? statuses.filter((other) => other !== status) : [status];
        return (
          <Chip
            key={status}
            label={DEAL_STATUSES[status].label}
            isSelected={isSelected}
            onPress={() => onChange({ ...filters, statuses: nextStatuses })}
          />
        );
      })}
    </ChipBar>
  );
}
