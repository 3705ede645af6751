import { Button } from '@/components/common/Button';
import { NextPageButton } from '@/components/common/NextPageButton';
import { StateMessage } from '@/components/common/StateMessage';
import { PagedSection, type SectionQuery } from '@/components/deal/PagedSection';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOfferForm } from '@/hooks/useOfferForm';
import { usePermission } from '@/hooks/useProfile';
import type { Deal } from '@/services/dealsApi';
import type { Offer } from '@/services/offersApi';

import { OfferCard } from './OfferCard';
import { OfferSheet } from './OfferSheet';
import { UnsavedOfferCard } from './UnsavedOfferCard';

export function OffersSection({ deal, query }: { deal: Deal; query: SectionQuery<Offer> }) {
  const canUnderwrite = usePermission('underwrite');
  const isOffline = useIsOffline();
  const form = useOfferForm(deal);
  const action = { label: 'New offer', disabled: isOffline, onPress: form.open };
  const hasUnsavedOffer = canUnderwrite && form.hasUnsavedTerms;
  return (
    <>
      {' '}
      {hasUnsavedOffer && <UnsavedOfferCard form={form} />}
      <PagedSection
        query={query}
        subject="the offers"
        emptyState={
          !hasUnsavedOffer && (
            <StateMessage
              icon="pricetag-outline"
              title="No offers yet"
              message={
                canUnderwrite
                  ? 'Try some terms and see the payment as you type.'
                  : 'Offers appear here when underwriting sends them.'
              }
              action={canUnderwrite ? action : undefined}
            />
          )
        }
      >
        {(offers) => (
          <>
            {canUnderwrite && !hasUnsavedOffer && (
              <Button variant="secondary" icon="add" {...action} />
            )}
            {offers.map((offer) => (
              <OfferCard key={offer.id} deal={deal} offer={offer} />
            ))}
            <NextPageButton label="Show earlier" query={query} />
          </>
        )}
      </PagedSection>
      <OfferSheet title="New offer" form={form} />
    </>
  );
}
