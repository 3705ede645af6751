import { useState } from 'react';

import { getErrorMessage, toApiError } from '@/lib/api/errors';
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
import { useOfferDraft } from './useOfferDraft';
import { useOfferPreview } from './useOfferPreview';

const ERROR_MESSAGES = {
  id_conflict: 'An earlier version of this offer was saved. Save again to add this one too.',
  offer_funded: 'This offer was funded, so it can’t change.',
};

/** The state of the sheet that creates an offer or edits `offer`. */
export function useOfferForm(deal: Deal, offer?: Offer) {
  const [createOffer] = useCreateOfferMutation();
  const [updateOffer] = useUpdateOfferMutation();
  const [isOpen, setIsOpen] = useState(false);
  const draft = useOfferDraft(deal, offer);
  const { fields } = draft;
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
      else await createOffer({ ...body, id: draft.id, status: 'draft' }).unwrap();
    } catch (error) {
      if (toApiError(error).code === 'id_conflict') draft.renewId();
      throw error;
    }
    playLightHaptic();
    showSuccessToast('Draft saved');
    setIsOpen(false);
    setHasSubmitted(false);
    draft.discard();
  });

  function open() {
    setHasSubmitted(false);
    save.clearError();
    setIsOpen(true);
  }

  function changeFields(changes: Partial<OfferFields>) {
    draft.changeFields(changes);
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
    hasUnsavedTerms: draft.exists,
    discardTerms: draft.discard,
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
