import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import {
  type PaymentStatus,
  useGetPaymentQuery,
  useListPaymentsInfiniteQuery,
  useListSyndicationsInfiniteQuery,
} from '@/services/fundingApi';

import { refetchTogether } from './refetchTogether';

export type FundedDealSection = 'ledger' | 'schedule' | 'syndication';

const LEDGER_STATUSES: PaymentStatus[] = ['pending', 'cleared', 'returned'];

/**
 * Loads every section with the deal, so that each opens at once and is there offline.
 *
 * With a `paymentId`, the section of that payment opens and its list starts a few rows above it.
 * One request then shows the payment, however far down it is.
 */
export function useFundedDealSections(
  dealId: string,
  paymentId: string | undefined,
  dealQuery: { refetch(): unknown },
) {
  const [chosenSection, setSection] = useState<FundedDealSection>();
  const [isAnchorReleased, setIsAnchorReleased] = useState(false);
  const anchorQuery = useGetPaymentQuery(paymentId ? { dealId, paymentId } : skipToken);
  const isAnchorUnavailable = Boolean(anchorQuery.error) && !anchorQuery.currentData;
  const anchorId = isAnchorReleased || isAnchorUnavailable ? undefined : paymentId;
  const isAnchorScheduled = anchorQuery.currentData?.status === 'scheduled';
  const section = chosenSection ?? (isAnchorScheduled ? 'schedule' : 'ledger');

  const ledgerQuery = useListPaymentsInfiniteQuery({
    dealId,
    status: LEDGER_STATUSES,
    order: 'desc',
    aroundPaymentId: isAnchorScheduled ? undefined : anchorId,
  });
  const scheduleQuery = useListPaymentsInfiniteQuery({
    dealId,
    status: ['scheduled'],
    aroundPaymentId: isAnchorScheduled ? anchorId : undefined,
  });
  const syndicationsQuery = useListSyndicationsInfiniteQuery({ dealId });

  const paymentsQuery = section === 'schedule' ? scheduleQuery : ledgerQuery;
  const firstPayments = paymentsQuery.currentData?.pages[0]?.items ?? [];
  return {
    section,
    setSection,
    paymentsQuery: refetchTogether(paymentsQuery, dealQuery),
    syndicationsQuery: refetchTogether(syndicationsQuery, dealQuery),
    /** The row to scroll to, or -1. */
    anchorIndex: chosenSection ? -1 : firstPayments.findIndex(({ id }) => id === anchorId),
    releaseAnchor: () => setIsAnchorReleased(true),
  };
}

export type FundedDealSections = ReturnType<typeof useFundedDealSections>;
