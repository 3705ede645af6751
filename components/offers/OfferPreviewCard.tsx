import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TermList } from '@/components/common/TermList';
import { SPACING } from '@/constants/layout';
import { FREQUENCY_LABELS } from '@/constants/offers';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { OfferForm } from '@/hooks/useOfferForm';
import { formatCents, formatMoney } from '@/lib/format/money';

import { OfferLoad } from './OfferLoad';

export function OfferPreviewCard({ form }: { form: OfferForm }) {
  const isOffline = useIsOffline();
  const { preview, isPreviewStale, hasPreviewFailed } = form;

  if (!preview || isOffline) {
    let message = 'Fill in the terms to see the payment and what it does to the payment load.';
    if (hasPreviewFailed) message = 'We couldn’t work out the payment. You can still save.';
    if (isOffline) message = 'You’re offline. The payment appears when you’re back online.';
    return (
      <Card style={styles.card}>
        <AppText variant="caption" color="textCaption" style={styles.message}>
          {message}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={[styles.figures, isPreviewStale && styles.stale]}>
        <TermList
          terms={{
            [`${FREQUENCY_LABELS[preview.frequency]} payment`]: formatCents(preview.payment),
            Payments: String(preview.paymentCount),
            Payback: formatMoney(preview.paybackAmount),
          }}
        />
        <OfferLoad offer={preview} />
        {preview.lastPayment !== preview.payment && (
          <AppText variant="caption" color="textCaption">
            The last payment is {formatCents(preview.lastPayment)}.
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the figures, so that the fields stay in place when they arrive.
  card: { minHeight: 140, justifyContent: 'center' },
  message: { textAlign: 'center', paddingHorizontal: SPACING.lg },
  figures: { gap: SPACING.sm },
  stale: { opacity: 0.5 },
});
