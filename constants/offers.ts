import type { Tone } from './colors';

export const OFFER_STATUSES = {
  draft: { label: 'Draft', tone: 'gray' },
  sent: { label: 'Sent', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
} as const satisfies Record<string, { label: string; tone: Tone }>;

export const FREQUENCY_LABELS = { daily: 'Daily', weekly: 'Weekly' } as const;

/** Inclusive. A test compares both ranges with server/openapi.json. */
export const FACTOR_RATE_RANGE = { min: 1, max: 2 };
export const TERM_DAYS_RANGE = { min: 1, max: 730 };
