import { Notice } from '@/components/common/Notice';
import { formatDate } from '@/lib/format/dates';
import type { FundedDealDetail } from '@/services/fundingApi';

import { formatReturnCode, type StatusDisplay } from './fundingText';

function describeNotice(deal: FundedDealDetail): StatusDisplay | undefined {
  if (deal.paidOffOn) {
    const label = `Paid off ${formatDate(deal.paidOffOn)} · No payments due`;
    return { label, tone: 'green', icon: 'checkmark-circle-outline' };
  }
  if (deal.doNotDebit) {
    const label = `Do not debit · ${formatReturnCode(deal.returnCode, deal.returnReason)}`;
    return { label, tone: 'red', icon: 'hand-left-outline' };
  }
  if (deal.inReturns && deal.consecutiveReturns > 1) {
    const label = `${deal.consecutiveReturns} returns in a row`;
    return { label, tone: 'red', icon: 'alert-circle-outline' };
  }
  if (deal.renewalReady) {
    const label = 'Renewal ready · No return in 30 days';
    return { label, tone: 'green', icon: 'refresh-outline' };
  }
  return undefined;
}

export function StandingNotice({ deal }: { deal: FundedDealDetail }) {
  const notice = describeNotice(deal);
  if (!notice) return null;
  return <Notice message={notice.label} icon={notice.icon} tone={notice.tone} />;
}
