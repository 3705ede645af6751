import { FiguresCard } from '@/components/common/FiguresCard';
import { formatCompactMoney } from '@/lib/format/money';
import type { Analysis } from '@/services/underwritingApi';

export function DealFigures({ averages }: { averages?: Analysis['averages'] }) {
  if (!averages) {
    return (
      <FiguresCard
        figures={['Deposits / mo', 'Daily balance', 'NSFs'].map((label) => ({ label }))}
      />
    );
  }
  const { avgMonthlyDeposits, avgDailyBalance, nsfCount, monthCount } = averages;
  return (
    <FiguresCard
      figures={[
        { label: 'Deposits / mo', value: formatCompactMoney(avgMonthlyDeposits) },
        {
          label: 'Daily balance',
          value: formatCompactMoney(avgDailyBalance),
          tone: Number(avgDailyBalance) < 0 ? 'red' : undefined,
        },
        {
          label: `NSFs, ${monthCount} mo`,
          value: String(nsfCount),
          tone: nsfCount > 0 ? 'amber' : undefined,
        },
      ]}
    />
  );
}
