/** The users' words for funding data. */

import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import { formatDate } from '@/lib/format/dates';
import { formatCents } from '@/lib/format/money';
import { formatPercent } from '@/lib/format/rates';
import type { FundedDeal, Payment, PaymentStatus } from '@/services/fundingApi';
import type { Schemas } from '@/services/types';

export interface StatusDisplay {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const PAYMENT_STATUSES: Record<PaymentStatus, StatusDisplay> = {
  scheduled: { label: 'Scheduled', tone: 'gray', icon: 'calendar-outline' },
  pending: { label: 'Pending', tone: 'amber', icon: 'time-outline' },
  cleared: { label: 'Cleared', tone: 'green', icon: 'checkmark' },
  returned: { label: 'Returned', tone: 'red', icon: 'arrow-undo-outline' },
};

const NEXT_STEPS: Record<Exclude<Schemas['NextStep'], 'retry'>, string> = {
  remedy_account: 'Stop debits until the merchant fixes the account.',
  correct_details: 'Correct the bank details before the next debit.',
  obtain_authorization: 'Debit again only with a new authorization.',
  ask_bank: 'Ask your bank about this code before the next debit.',
  await_retry: 'A retry is under way.',
  await_release: 'Don’t present it again while the account can’t be debited.',
  collect_otherwise: 'Can’t be presented again. Ask the merchant for another way to pay.',
  none: 'Recovered. Nothing more to do.',
};

/** "Fri, Jan 8", with the year when it is another. */
export function formatDueDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

/** Rounded down, so that 100 means paid off. */
export function getWholePercentPaid({ percentPaid }: FundedDeal): number {
  return Math.min(100, Math.floor(Number(percentPaid)));
}

/** "12.5%" */
export function formatSharePct(sharePct: string): string {
  return formatPercent(sharePct, 4);
}

export function isOverpaid({ balance }: FundedDeal): boolean {
  return Number(balance) < 0;
}

/** The balance, or the overpayment without its sign. */
export function formatBalance({ balance }: FundedDeal): string {
  return formatCents(Math.abs(Number(balance)));
}

/** "R01 Insufficient funds", or the code alone when it has no known reason. */
export function formatReturnCode(code: string | null, reason?: string | null): string {
  return [code, reason].filter(Boolean).join(' ');
}

/** The most urgent fact about a deal, if it has one. */
export function describeStanding(deal: FundedDeal): { label: string; tone: Tone } | undefined {
  if (isOverpaid(deal)) return { label: 'Overpaid', tone: 'amber' };
  if (deal.paidOffOn) return { label: 'Paid off', tone: 'gray' };
  if (deal.doNotDebit) return { label: `Do not debit · ${deal.returnCode}`, tone: 'red' };
  if (deal.inReturns) return { label: `Returned · ${deal.returnCode}`, tone: 'red' };
  if (deal.renewalReady) return { label: 'Renewal ready', tone: 'green' };
  return undefined;
}

export function describePaymentStatus(payment: Payment): StatusDisplay {
  const display = PAYMENT_STATUSES[payment.status];
  if (payment.status === 'returned') {
    const code = formatReturnCode(payment.returnCode, payment.returnDetails?.reason);
    return { ...display, label: `Returned · ${code}` };
  }
  if (payment.isOverdue) return { label: 'Past due', tone: 'amber', icon: 'alert-circle-outline' };
  if (payment.status === 'scheduled' && !payment.isDue) return { ...display, label: 'Not due' };
  return display;
}

/** "Payment 12 of 125", "Retry" or "Extra payment". */
export function describePaymentKind(payment: Payment, paymentCount: number): string {
  if (!payment.isExtra) return `Payment ${payment.number} of ${paymentCount}`;
  return payment.originalPaymentId ? 'Retry' : 'Extra payment';
}

export function describeNextStep(details: Schemas['ReturnDetails']): string {
  const { nextStep, remainingRetryCount, retryDeadline } = details;
  if (nextStep !== 'retry') return NEXT_STEPS[nextStep];
  const limit = remainingRetryCount === 1 ? 'once more' : 'again, up to twice';
  return `Can be presented ${limit}${retryDeadline ? `, by ${formatDate(retryDeadline)}` : ''}.`;
}
