import type { Tone } from './colors';

/** In pipeline order. */
export const DEAL_STATUSES = {
  new: { label: 'New', tone: 'blue' },
  in_review: { label: 'In review', tone: 'amber' },
  approved: { label: 'Approved', tone: 'teal' },
  declined: { label: 'Declined', tone: 'red' },
  offered: { label: 'Offered', tone: 'purple' },
  contracts_out: { label: 'Contracts out', tone: 'orange' },
  funded: { label: 'Funded', tone: 'green' },
  closed: { label: 'Closed', tone: 'gray' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

export const DEAL_STATUS_VALUES = Object.keys(DEAL_STATUSES) as (keyof typeof DEAL_STATUSES)[];
