import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardHeading } from '@/components/common/CardHeading';
import { Pill } from '@/components/common/Pill';
import { TermList } from '@/components/common/TermList';
import { FREQUENCY_LABELS } from '@/constants/offers';
import type { OfferForm } from '@/hooks/useOfferForm';

import { CardActions } from './CardActions';

/** The terms of a new offer as they were typed, after its sheet was closed without saving. */
export function UnsavedOfferCard({ form }: { form: OfferForm }) {
  const { amount, factorRate, termDays, frequency } = form.fields;
  return (
    <Card>
      <CardHeading>
        <AppText role="heading" aria-level={2} variant="subheading">
          New offer
        </AppText>
        <Pill label="Not saved" tone="amber" />
      </CardHeading>
      <TermList
        terms={{
          Amount: amount ? amount.replace(/^\$?/, '$') : '–',
          Factor: factorRate || '–',
          Days: termDays || '–',
          Frequency: FREQUENCY_LABELS[frequency],
        }}
      />
      <CardActions
        actions={[
          { label: 'Discard', onPress: form.discardTerms },
          { label: 'Resume', onPress: form.open },
        ]}
      />
    </Card>
  );
}
