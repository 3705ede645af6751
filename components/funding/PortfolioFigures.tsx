import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { FiguresCard } from '@/components/common/FiguresCard';
import { formatCompactMoney } from '@/lib/format/money';
import type { FundingSummary } from '@/services/fundingApi';

export function PortfolioFigures({ summary }: { summary?: FundingSummary }) {
  const monthSuffix = summary ? format(parseISO(summary.month), ', MMM') : '';
  return (
    <FiguresCard
      figures={[
        { label: 'Outstanding', value: summary && formatCompactMoney(summary.outstanding) },
        {
          label: `Collected${monthSuffix}`,
          value: summary && formatCompactMoney(summary.collectedThisMonth),
        },
        {
          label: `Returned${monthSuffix}`,
          value: summary?.returnedCountThisMonth.toLocaleString('en-US'),
          tone: summary?.returnedCountThisMonth ? 'red' : undefined,
        },
      ]}
    />
  );
}
