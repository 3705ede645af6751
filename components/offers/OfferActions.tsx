import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { OFFER_STATUSES } from '@/constants/offers';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOfferForm } from '@/hooks/useOfferForm';
import { createThemedStyles } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';
import { playLightHaptic } from '@/lib/haptics';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import type { Deal } from '@/services/dealsApi';
import { type Offer, type OfferStatus, useUpdateOfferMutation } from '@/services/offersApi';

import { OfferSheet } from './OfferSheet';

const NEXT_STEPS: Record<OfferStatus, { label: string; status: OfferStatus }[]> = {
  draft: [{ label: 'Mark sent', status: 'sent' }],
  sent: [
    { label: 'Mark rejected', status: 'rejected' },
    { label: 'Mark accepted', status: 'accepted' },
  ],
  accepted: [{ label: 'Move back to sent', status: 'sent' }],
  rejected: [{ label: 'Move back to sent', status: 'sent' }],
};

const ERROR_MESSAGES = {
  offer_already_accepted: 'Another offer is already accepted. Move it back to sent first.',
  offer_funded: 'This offer was funded, so it can’t change.',
};

export function OfferActions({ deal, offer }: { deal: Deal; offer: Offer }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const form = useOfferForm(deal, offer);
  const [updateOffer, { isLoading, originalArgs }] = useUpdateOfferMutation();

  async function changeStatus(status: OfferStatus) {
    if (isLoading) return;
    const { error } = await updateOffer({ dealId: deal.id, offerId: offer.id, status });
    if (error) return showErrorToast(getErrorMessage(error, ERROR_MESSAGES));
    playLightHaptic();
    showSuccessToast(`Offer marked ${OFFER_STATUSES[status].label.toLowerCase()}`);
  }

  return (
    <View style={styles.actions}>
      {offer.status === 'draft' && (
        <Button
          variant="text"
          label="Edit terms"
          disabled={isOffline}
          onPress={form.open}
          style={styles.action}
        />
      )}
      {NEXT_STEPS[offer.status].map(({ label, status }) => (
        <Button
          key={status}
          variant="text"
          label={label}
          isBusy={isLoading && originalArgs?.status === status}
          disabled={isOffline}
          onPress={() => changeStatus(status)}
          style={styles.action}
        />
      ))}
      <OfferSheet title="Edit offer" form={form} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    marginBottom: -12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: { flexGrow: 1, minWidth: '50%' },
}));
