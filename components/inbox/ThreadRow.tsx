import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { UnreadDot } from '@/components/common/UnreadDot';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useHasLargeText } from '@/hooks/useLayout';
import { useProfile } from '@/hooks/useProfile';
import { useAccountSelector } from '@/hooks/useStores';
import { formatTimeOrDay } from '@/lib/format/dates';
import { formatSender, formatSubject } from '@/lib/format/email';
import type { Thread } from '@/services/inboxApi';

interface ThreadRowProps {
  thread: Thread;
  /** For a list that is already about one deal. */
  hidesDeal?: boolean;
  onPress(threadId: string): void;
}

function formatPreview({ preview, lastAuthorId, lastAuthorName }: Thread, userId?: string) {
  if (!lastAuthorName) return preview;
  return `${lastAuthorId === userId ? 'You' : lastAuthorName.split(' ')[0]}: ${preview}`;
}

export const ThreadRow = memo(function ThreadRow({ thread, hidesDeal, onPress }: ThreadRowProps) {
  const userId = useProfile()?.user.id;
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const hasDraft = useAccountSelector((state) => `reply:${thread.id}` in state.drafts.byKey);
  const { unread, hasAttachments, hasFailedReply } = thread;
  const sender = formatSender(thread.senderName);
  const subject = formatSubject(thread.subject);
  const preview = formatPreview(thread, userId);
  const time = formatTimeOrDay(thread.lastAt);
  const merchantName = hidesDeal ? null : thread.merchantName;
  const labelParts = [
    unread && 'Unread',
    sender,
    subject,
    preview,
    hasAttachments && 'Has attachments',
    hasFailedReply && 'Not delivered',
    hasDraft && 'Draft',
    merchantName && `Linked to ${merchantName}`,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => onPress(thread.id)}
      style={styles.row}
    >
      {!hasLargeText && <Avatar name={sender} />}
      <View style={styles.text}>
        <View style={styles.senderLine}>
          <AppText
            variant={unread ? 'bodyStrong' : 'body'}
            numberOfLines={lineCount}
            style={styles.fill}
          >
            {sender}
          </AppText>
          {hasAttachments && <Icon name="attach" size={16} />}
          <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {time}
          </AppText>
          {unread && <UnreadDot />}
        </View>
        <AppText
          variant={unread ? 'bodyStrong' : 'body'}
          color={unread ? 'textBody' : 'textSubtitle'}
          numberOfLines={lineCount}
          style={styles.subject}
        >
          {subject}
        </AppText>
        <AppText variant="caption" color="textCaption" numberOfLines={1}>
          {preview}
        </AppText>
        {(hasFailedReply || hasDraft || !!merchantName) && (
          <View style={styles.pills}>
            {hasFailedReply && <Pill tone="red" icon="alert-circle" label="Not delivered" />}
            {hasDraft && <Pill tone="orange" icon="create-outline" label="Draft" />}
            {!!merchantName && <Pill tone="gray" icon="briefcase-outline" label={merchantName} />}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  fill: { flex: 1 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subject: { fontSize: 14 },

  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
});
