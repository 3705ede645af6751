import { AppText } from '@/components/common/AppText';
import { LoadBar } from '@/components/positions/LoadBar';
import { formatLoadPercent, formatPercent } from '@/lib/format/rates';
import type { OfferPreview } from '@/services/offersApi';

/** The merchant's payment load with `offer` added to the existing positions. */
export function OfferLoad({ offer }: { offer: OfferPreview }) {
  const { pct, maxPct, isOverLimit } = offer.paymentLoad;
  if (pct === null) {
    return (
      <AppText variant="caption" color="textCaption">
        Payment load is unknown: there are no deposits on file.
      </AppText>
    );
  }
  const existingPct = Number(offer.existingLoadPct);
  return (
    <>
      <LoadBar existingPct={existingPct} totalPct={Number(pct)} maxPct={Number(maxPct)} />
      <AppText variant="caption" color="textCaption" tone={isOverLimit ? 'amber' : undefined}>
        {formatLoadPercent(pct, maxPct)} of deposits
        {existingPct > 0 && ', with existing positions'}
        {isOverLimit && `\nOver your ${formatPercent(maxPct, 2)} limit`}
      </AppText>
    </>
  );
}
