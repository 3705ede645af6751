import { memo } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeading } from '@/components/common/CardHeading';
import { Pill } from '@/components/common/Pill';
import { TermList } from '@/components/common/TermList';
import { FREQUENCY_LABELS, OFFER_STATUSES } from '@/constants/offers';
import { usePermission } from '@/hooks/useProfile';
import { formatCents, formatMoney } from '@/lib/format/money';
import { formatFactorRate } from '@/lib/format/rates';
import { formatCount } from '@/lib/format/text';
import type { Deal } from '@/services/dealsApi';
import type { Offer } from '@/services/offersApi';

import { OfferActions } from './OfferActions';
import { OfferLoad } from './OfferLoad';

export const OfferCard = memo(function OfferCard({ deal, offer }: { deal: Deal; offer: Offer }) {
  const canUnderwrite = usePermission('underwrite');
  const isFunded = deal.hasFunding && offer.status === 'accepted';
  return (
    <Card>
      <CardHeading>
        <AppText role="heading" aria-level={2} variant="figure" tabular>
          {formatMoney(offer.amount)}
        </AppText>
        <Pill {...OFFER_STATUSES[offer.status]} />
      </CardHeading>
      <TermList
        terms={{
          Factor: formatFactorRate(offer.factorRate),
          Term: formatCount(offer.termDays, 'day'),
          [FREQUENCY_LABELS[offer.frequency]]: formatCents(offer.payment),
          Payback: formatMoney(offer.paybackAmount),
        }}
      />
      <OfferLoad offer={offer} />
      {canUnderwrite && !isFunded && <OfferActions deal={deal} offer={offer} />}
    </Card>
  );
});
