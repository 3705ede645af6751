import { subDays } from 'date-fns/subDays';

import { formatIsoDate, getTodayInTimeZone } from '@/lib/format/dates';
import type { Schemas } from '@/services/types';

import type { TestWorkspace } from './api';

type OfferTerms = Partial<Schemas['OfferCreate']>;

export function getPastDate(dayCount: number): string {
  return formatIsoDate(subDays(getTodayInTimeZone('America/New_York'), dayCount));
}

/** By default $50,000 × 1.40, in 125 payments of $560.00. */
export async function createDealWithAcceptedOffer(
  workspace: TestWorkspace,
  merchantName: string,
  terms: OfferTerms = {},
) {
  const deal = await workspace.createDeal({ merchantName, merchantPhone: '(212) 555-0142' });
  const offer: Schemas['OfferRead'] = await workspace.admin.post(`/deals/${deal.id}/offers`, {
    amount: '50000',
    factorRate: '1.40',
    termDays: 125,
    status: 'accepted',
    ...terms,
  });
  return { deal, offer };
}

export async function fundDeal(
  workspace: TestWorkspace,
  merchantName: string,
  fundedAt: string,
  terms: OfferTerms = {},
) {
  const { admin } = workspace;
  const { deal, offer } = await createDealWithAcceptedOffer(workspace, merchantName, terms);
  await admin.post(`/deals/${deal.id}/funding`, { offerId: offer.id, fundedAt });

  const path = `/funded-deals/${deal.id}`;
  const paymentIds: string[] = [];
  let cursor: string | null = null;
  do {
    const page: Schemas['PaymentPage'] = await admin.get(`${path}/payments`, {
      limit: 100,
      cursor,
    });
    paymentIds.push(...page.items.map((payment) => payment.id));
    cursor = page.nextCursor;
  } while (cursor);

  return {
    dealId: deal.id,
    path,
    paymentIds,
    updatePayment: (index: number, body: Schemas['PaymentUpdate']) =>
      admin.patch(`/payments/${paymentIds[index]}`, body),
  };
}
