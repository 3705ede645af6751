import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import { formatIsoDate, getTodayInTimeZone } from '@/lib/format/dates';
import { playLightHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toast';
import type { Deal } from '@/services/dealsApi';
import { useRecordFundingMutation } from '@/services/fundingApi';
import { useListOffersInfiniteQuery } from '@/services/offersApi';

import { useAsyncAction } from './useAsyncAction';
import { usePermission, useProfile } from './useProfile';

const OFFER_CHANGED_MESSAGE = 'This offer is no longer accepted. Check the deal’s offers.';
const ERROR_MESSAGES = {
  already_funded: 'A colleague has already recorded this funding.',
  id_conflict: 'Your earlier try was recorded, with the date that it had.',
  offer_not_accepted: OFFER_CHANGED_MESSAGE,
  unknown_offer: OFFER_CHANGED_MESSAGE,
  out_of_range: 'Check the year of the funding date.',
};

function useAcceptedOffer(dealId: string, isNeeded: boolean) {
  const query = useListOffersInfiniteQuery({ dealId }, { refetchOnMountOrArgChange: false });
  const { currentData, error, hasNextPage, isFetching, fetchNextPage } = query;
  const offer = currentData?.pages
    .flatMap((page) => page.items)
    .find(({ status }) => status === 'accepted');

  const needsNextPage = isNeeded && !offer && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  return { offer, hasReadAllOffers: Boolean(currentData) && !hasNextPage };
}

/** The Funded choice of the status sheet, and the confirmation that records the funding. */
export function useFundingForm(deal: Deal, onRecorded: () => void) {
  const workspace = useProfile()?.workspace;
  const canRecord = usePermission('access_funding');
  /** While the module is on, only recording a funding sets Funded. */
  const isRequired = Boolean(workspace?.fundingEnabled) && !deal.hasFunding;
  const { offer, hasReadAllOffers } = useAcceptedOffer(deal.id, isRequired && canRecord);
  const [recordFunding] = useRecordFundingMutation();
  const [requestId] = useState(randomUUID);
  const [chosenDate, setFundedAt] = useState<string>();
  const today = formatIsoDate(getTodayInTimeZone(workspace?.timeZone));
  const fundedAt = chosenDate ?? today;

  function getDisabledReason() {
    if (!isRequired) return undefined;
    if (!canRecord) return 'Only funding staff and admins can mark a deal Funded.';
    if (offer) return undefined;
    return hasReadAllOffers
      ? 'Funded needs an accepted offer. Accept one under Offers first.'
      : 'Funded is available once this deal’s offers have loaded.';
  }

  const save = useAsyncAction(async () => {
    if (!offer) return;
    await recordFunding({ dealId: deal.id, id: requestId, offerId: offer.id, fundedAt }).unwrap();
    playLightHaptic();
    showSuccessToast('Funding recorded');
    onRecorded();
  });

  return {
    isRequired,
    disabledReason: getDisabledReason(),
    offer,
    today,
    fundedAt,
    setFundedAt,
    errorMessage: save.error ? getErrorMessage(save.error, ERROR_MESSAGES) : undefined,
    clearError: save.clearError,
    isSaving: save.isPending,
    save: save.run,
  };
}

export type FundingForm = ReturnType<typeof useFundingForm>;
