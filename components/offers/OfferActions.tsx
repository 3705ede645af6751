import { OFFER_STATUSES } from '@/constants/offers';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOfferForm } from '@/hooks/useOfferForm';
import { getErrorMessage } from '@/lib/api/errors';
import { playLightHaptic } from '@/lib/haptics';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import type { Deal } from '@/services/dealsApi';
import { type Offer, type OfferStatus, useUpdateOfferMutation } from '@/services/offersApi';

import { type CardAction, CardActions } from './CardActions';
import { OfferSheet } from './OfferSheet';

const NEXT_STEPS: Record<OfferStatus, { label: string; status: OfferStatus }[]> = {
  draft: [{ label: 'Mark sent', status: 'sent' }],
  sent: [
    { label: 'Mark rejected', status: 'rejected' },
    { label: 'Mark accepted', status: 'accepted' },
  ],
  accepted: [{ label: 'Move back to sent', status: 'sent' }],
  rejected: [{ label: 'Move back to sent', status: 'sent' }],
};

const ERROR_MESSAGES = {
  offer_already_accepted: 'Another offer is already accepted. Move it back to sent first.',
  offer_funded: 'This offer was funded, so it can’t change.',
};

export function OfferActions({ deal, offer }: { deal: Deal; offer: Offer }) {
  const isOffline = useIsOffline();
  const form = useOfferForm(deal, offer);
  const [updateOffer, { isLoading, originalArgs }] = useUpdateOfferMutation();

  async function changeStatus(status: OfferStatus) {
    if (isLoading) return;
    const { error } = await updateOffer({ dealId: deal.id, offerId: offer.id, status });
    if (error) return showErrorToast(getErrorMessage(error, ERROR_MESSAGES));
    playLightHaptic();
    showSuccessToast(`Offer marked ${OFFER_STATUSES[status].label.toLowerCase()}`);
  }

  function listActions(): CardAction[] {
    // A status change waits for the edit, so that nobody sends terms other than those on screen.
    if (form.hasUnsavedTerms) {
      return [
        { label: 'Discard edits', onPress: form.discardTerms },
        { label: 'Resume editing', onPress: form.open },
      ];
    }
    const statusActions = NEXT_STEPS[offer.status].map(({ label, status }) => ({
      label,
      isBusy: isLoading && originalArgs?.status === status,
      disabled: isOffline,
      onPress: () => changeStatus(status),
    }));
    const editAction = { label: 'Edit terms', disabled: isOffline, onPress: form.open };
    return offer.status === 'draft' ? [editAction, ...statusActions] : statusActions;
  }

  return (
    <>
      <CardActions actions={listActions()} />
      <OfferSheet title="Edit offer" form={form} />
    </>
  );
}
