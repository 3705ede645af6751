import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { formatMoney } from '@/lib/format/money';
import { formatFactorRate } from '@/lib/format/rates';
import type { OfferFields } from '@/lib/offerForm';
import type { Deal } from '@/services/dealsApi';
import type { Offer } from '@/services/offersApi';
import { deleteOfferDraft, saveOfferDraft } from '@/store/draftsSlice';

import { useAccountDispatch, useAccountSelector } from './useStores';

function getInitialFields(amountRequested: string, offer?: Offer): OfferFields {
  return {
    amount: formatMoney(offer?.amount ?? amountRequested).replace('$', ''),
    factorRate: offer ? formatFactorRate(offer.factorRate) : '',
    termDays: offer ? String(offer.termDays) : '',
    frequency: offer?.frequency ?? 'daily',
  };
}

/** The typed terms of a new offer or of `offer`, which persist until they are discarded. */
export function useOfferDraft(deal: Deal, offer?: Offer) {
  const key = offer?.id ?? deal.id;
  const dispatch = useAccountDispatch();
  const draft = useAccountSelector((state) => state.drafts.offers[key]);
  const initialFields = useMemo(
    () => getInitialFields(deal.amountRequested, offer),
    [deal.amountRequested, offer],
  );
  const fields = draft?.fields ?? initialFields;

  function changeFields(changes: Partial<OfferFields>) {
    const id = draft?.id ?? randomUUID();
    dispatch(saveOfferDraft({ key, draft: { id, fields: { ...fields, ...changes } } }));
  }

  /** Gives the terms a new id, after the server stored an offer under the old one. */
  function renewId() {
    dispatch(saveOfferDraft({ key, draft: { id: randomUUID(), fields } }));
  }

  function discard() {
    dispatch(deleteOfferDraft(key));
  }

  return { id: draft?.id, exists: Boolean(draft), fields, changeFields, renewId, discard };
}
