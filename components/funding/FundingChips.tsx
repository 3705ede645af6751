import { Chip, ChipBar } from '@/components/common/Chip';
import type { FundingFilter } from '@/services/fundingApi';

const FILTERS: { filter?: FundingFilter; label: string }[] = [
  { filter: 'active', label: 'Active' },
  { filter: 'returns', label: 'Returns' },
  { filter: 'renewal_ready', label: 'Renewal ready' },
  { filter: 'paid_off', label: 'Paid off' },
  { label: 'All' },
];

interface FundingChipsProps {
  value?: FundingFilter;
  inReturnsCount?: number;
  onChange(value?: FundingFilter): void;
}

export function FundingChips({ value, inReturnsCount, onChange }: FundingChipsProps) {
  return (
    <ChipBar>
      {FILTERS.map(({ filter, label }) => (
        <Chip
          key={label}
          label={filter === 'returns' && inReturnsCount ? `${label} · ${inReturnsCount}` : label}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipBar>
  );
}
