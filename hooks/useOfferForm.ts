import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getErrorMessage, toApiError } from '@/lib/api/errors';
import { formatMoney } from '@/lib/format/money';
import { formatFactorRate } from '@/lib/format/rates';
import { playLightHaptic } from '@/lib/haptics';
import {
  getRefusedFieldErrors,
  type OfferFields,
  toOfferTerms,
  validateOfferFields,
} from '@/lib/offerForm';
import { showSuccessToast } from '@/lib/toast';
import type { Deal } from '@/services/dealsApi';
import { type Offer, useCreateOfferMutation, useUpdateOfferMutation } from '@/services/offersApi';

import { useAsyncAction } from './useAsyncAction';
import { useOfferPreview } from './useOfferPreview';

const ERROR_MESSAGES = {
  id_conflict: 'An earlier version of this offer was saved. Save again to add this one too.',
  offer_funded: 'This offer was funded, so it can’t change.',
};

const formatAmountField = (amount: string) => formatMoney(amount).replace('$', '');

function getInitialFields(deal: Deal, offer?: Offer): OfferFields {
  return {
    amount: formatAmountField(offer?.amount ?? deal.amountRequested),
    factorRate: offer ? formatFactorRate(offer.factorRate) : '',
    termDays: offer ? String(offer.termDays) : '',
    frequency: offer?.frequency ?? 'daily',
  };
}

/** The state of the sheet that creates an offer or edits `offer`. Closing it keeps the input. */
export function useOfferForm(deal: Deal, offer?: Offer) {
  const [createOffer] = useCreateOfferMutation();
  const [updateOffer] = useUpdateOfferMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [newOfferId, setNewOfferId] = useState(() => randomUUID());
  const [fields, setFields] = useState(() => getInitialFields(deal, offer));
  const [isDirty, setIsDirty] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const localErrors = validateOfferFields(fields);
  const isValid = Object.keys(localErrors).length === 0;
  const preview = useOfferPreview(deal.id, fields, isOpen && isValid);

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (!isValid) return;
    const body = { dealId: deal.id, ...toOfferTerms(fields) };
    try {
      if (offer) await updateOffer({ ...body, offerId: offer.id }).unwrap();
      else await createOffer({ ...body, id: newOfferId, status: 'draft' }).unwrap();
    } catch (error) {
      if (toApiError(error).code === 'id_conflict') setNewOfferId(randomUUID());
      throw error;
    }
    playLightHaptic();
    showSuccessToast('Draft saved');
    setNewOfferId(randomUUID());
    setIsDirty(false);
    setIsOpen(false);
  });

  function open() {
    if (!isDirty) setFields(getInitialFields(deal, offer));
    setHasSubmitted(false);
    save.clearError();
    setIsOpen(true);
  }

  function changeFields(changes: Partial<OfferFields>) {
    setFields({ ...fields, ...changes });
    setIsDirty(true);
    save.clearError();
  }

  const refusedErrors = getRefusedFieldErrors(save.error ?? preview.error);
  const hasRefusedField = Object.keys(refusedErrors).length > 0;

  /** An empty field is an error only after the user tried to save. */
  function getFieldError(name: keyof OfferFields) {
    return hasSubmitted || fields[name] ? (localErrors[name] ?? refusedErrors[name]) : undefined;
  }

  return {
    isOpen,
    open,
    close: () => setIsOpen(false),
    fields,
    changeFields,
    getFieldError,
    preview: preview.preview,
    isPreviewStale: preview.isStale,
    hasPreviewFailed: Boolean(preview.error) && !hasRefusedField,
    errorMessage:
      save.error && !hasRefusedField ? getErrorMessage(save.error, ERROR_MESSAGES) : undefined,
    isSaving: save.isPending,
    save: save.run,
  };
}

export type OfferForm = ReturnType<typeof useOfferForm>;
