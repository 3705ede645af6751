import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { createThemedStyles } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';
import { playLightHaptic } from '@/lib/haptics';
import { showErrorToast } from '@/lib/toast';
import { type EmailMessage, useResendReplyMutation } from '@/services/inboxApi';

import { TextAction } from './TextAction';

const REASONS = {
  bounced: 'Their mail server returned it.',
  refused: 'The mail server refused it.',
  server_unavailable: 'The mail server couldn’t be reached.',
};
const RESEND_ERRORS = { still_sending: 'It’s still on its way to someone else. Try again later.' };

export function DeliveryFailure({ reply }: { reply: EmailMessage }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const canCollaborate = usePermission('collaborate');
  const [resendReply, { isLoading }] = useResendReplyMutation();

  async function sendAgain() {
    playLightHaptic();
    const { error } = await resendReply({ threadId: reply.threadId, messageId: reply.id });
    if (error) showErrorToast(getErrorMessage(error, RESEND_ERRORS));
  }

  return (
    <View style={styles.notice}>
      <AppText variant="caption" tone="red">
        Not delivered to {reply.failedAddresses.join(', ')}.{' '}
        {REASONS[reply.deliveryError ?? 'refused']}
      </AppText>
      {canCollaborate && (
        <TextAction
          icon="refresh"
          label="Send again"
          aria-busy={isLoading}
          disabled={isOffline || isLoading}
          onPress={sendAgain}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.red.tint,
  },
}));
