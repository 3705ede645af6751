import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, CardGroup } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { InlineError } from '@/components/common/InlineError';
import { TermList } from '@/components/common/TermList';
import { FREQUENCY_LABELS } from '@/constants/offers';
import type { FundingForm } from '@/hooks/useFundingForm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCents, formatMoney } from '@/lib/format/money';
import { formatFactorRate } from '@/lib/format/rates';
import { formatCount } from '@/lib/format/text';
import type { Offer } from '@/services/offersApi';

interface FundingConfirmationProps {
  offer: Offer;
  form: FundingForm;
}

export function FundingConfirmation({ offer, form }: FundingConfirmationProps) {
  return (
    <>
      <Card>
        <AppText variant="caption" color="textCaption">
          Accepted offer
        </AppText>
        <AppText variant="display" tabular>
          {formatMoney(offer.amount)}
        </AppText>
        <TermList
          terms={{
            Factor: formatFactorRate(offer.factorRate),
            Payback: formatMoney(offer.paybackAmount),
            [FREQUENCY_LABELS[offer.frequency]]: formatCents(offer.payment),
          }}
        />
      </Card>
      <CardGroup>
        <DateField
          label="Funded on"
          value={form.fundedAt}
          maximum={form.today}
          onChange={form.setFundedAt}
        />
      </CardGroup>
      <AppText variant="caption" color="textCaption">
        {`This schedules ${formatCount(offer.paymentCount, 'payment')} on banking days and locks the offer. It can’t be undone.`}
      </AppText>
    </>
  );
}

export function FundingConfirmationFooter({ offer, form }: FundingConfirmationProps) {
  const isOffline = useIsOffline();
  return (
    <>
      <InlineError message={form.errorMessage} />
      <Button
        label={`Record ${formatMoney(offer.amount)} funding`}
        disabled={isOffline}
        isBusy={form.isSaving}
        onPress={form.save}
      />
    </>
  );
}
