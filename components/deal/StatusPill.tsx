import { Pill } from '@/components/common/Pill';
import { DEAL_STATUSES } from '@/constants/dealStatuses';
import type { DealStatus } from '@/services/dealsApi';

export function StatusPill({ status }: { status: DealStatus }) {
  return <Pill {...DEAL_STATUSES[status]} />;
}
