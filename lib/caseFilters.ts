import { subDays } from 'date-fns/subDays';

import type { DEAL_STATUSES } from '@/constants/dealStatuses';

import { formatIsoDate } from './format/dates';

export type ReceivedPeriod = 'any' | 'last7Days' | 'last30Days' | 'custom';

export interface CaseFilters {
  statuses: (keyof typeof DEAL_STATUSES)[];
  isMine: boolean;
  broker?: { id: string; name: string };
  receivedPeriod: ReceivedPeriod;
  customFrom?: string;
  customTo?: string;
}

export const EMPTY_CASE_FILTERS: CaseFilters = {
  statuses: [],
  isMine: false,
  receivedPeriod: 'any',
};

/** The last 7 days are today and the 6 days before it. */
export function getReceivedRange(filters: CaseFilters, today: Date) {
  switch (filters.receivedPeriod) {
    case 'any':
      return {};
    case 'last7Days':
      return { createdFrom: formatIsoDate(subDays(today, 6)) };
    case 'last30Days':
      return { createdFrom: formatIsoDate(subDays(today, 29)) };
    case 'custom':
      return { createdFrom: filters.customFrom, createdTo: filters.customTo };
  }
}

/** Counts the groups of the filter sheet that are in use. */
export function countActiveFilters(filters: CaseFilters): number {
  return [filters.statuses.length, filters.broker, filters.receivedPeriod !== 'any'].filter(Boolean)
    .length;
}
