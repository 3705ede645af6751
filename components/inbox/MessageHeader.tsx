import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { formatDate, formatTime, formatTimeOrDay } from '@/lib/format/dates';
import { formatSender } from '@/lib/format/email';
import type { EmailMessage } from '@/services/inboxApi';

import { AddressList } from './AddressList';

const STATUS_LABELS = { sending: 'Sending…', sent: 'Sent', failed: 'Failed' };

/** A tap shows the addresses, which a sender's display name can disguise. */
export function MessageHeader({ message }: { message: EmailMessage }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { from, to, cc, sentAt, deliveryStatus } = message;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.sender}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {formatSender(message.fromName, from)}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
        </View>
        <AppText
          variant="caption"
          color="textCaption"
          tone={deliveryStatus === 'failed' ? 'red' : undefined}
        >
          {formatTimeOrDay(sentAt)}
          {deliveryStatus && ` · ${STATUS_LABELS[deliveryStatus]}`}
        </AppText>
      </Touchable>
      {isExpanded && (
        <AddressList
          fields={{
            From: [from],
            To: to,
            Cc: cc,
            Date: [`${formatDate(sentAt)} at ${formatTime(sentAt)}`],
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  sender: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
