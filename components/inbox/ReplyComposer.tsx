import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Composer } from '@/components/common/Composer';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useDraft } from '@/hooks/useDraft';
import { getErrorMessage } from '@/lib/api/errors';
import { formatCount } from '@/lib/format/text';
import { type ReplyPreview, type Thread, useSendReplyMutation } from '@/services/inboxApi';

import { AddressList } from './AddressList';
import { QuotedText } from './QuotedText';

const MAX_REPLY_LENGTH = 50_000;
const SEND_ERRORS = {
  no_recipient: 'This email has no address to reply to.',
  timeout:
    'This is taking too long. Your draft is saved, and sending it again won’t send it twice.',
};

interface ReplyComposerProps {
  thread: Thread;
  /** Undefined until the thread has loaded. A draft can be written meanwhile. */
  reply: ReplyPreview | undefined;
}

export function ReplyComposer({ thread, reply }: ReplyComposerProps) {
  const [sendReply] = useSendReplyMutation();
  return (
    <Composer
      draftKey={`reply:${thread.id}`}
      placeholder="Write a reply"
      maxLength={MAX_REPLY_LENGTH}
      // The id pins the recipients on screen, even if another message arrives during the send.
      onSend={({ id, text }) =>
        sendReply({ threadId: thread.id, id, body: text, inReplyToId: reply?.inReplyToId }).unwrap()
      }
      describeError={(error) => getErrorMessage(error, SEND_ERRORS)}
      accessory={reply && <ReplyDetails thread={thread} reply={reply} />}
    />
  );
}

function describeRecipients({ senderAddress, senderName }: Thread, { to, cc }: ReplyPreview) {
  const [first, ...others] = [...to, ...cc];
  const name = first === senderAddress ? senderName : first;
  return others.length > 0 ? `To ${name} and ${formatCount(others.length, 'other')}` : `To ${name}`;
}

function ReplyDetails({ thread, reply }: { thread: Thread; reply: ReplyPreview }) {
  const [isOpen, setIsOpen] = useState(false);
  const { draft } = useDraft(`reply:${thread.id}`);
  const textProps = {
    variant: 'caption',
    color: 'textCaption',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <>
      <Touchable
        accessibilityHint="Shows the recipients and the quoted history"
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <AppText {...textProps} style={styles.recipients}>
          {describeRecipients(thread, reply)}
        </AppText>
        <Icon name="chevron-down" size={14} />
        <AppText {...textProps} style={styles.note}>
          {draft ? 'Draft saved' : 'Quoted history'}
        </AppText>
      </Touchable>
      <Sheet title="Your reply" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Card>
          <AddressList fields={{ To: reply.to, Cc: reply.cc }} />
        </Card>
        <SectionLabel>Quoted below your reply</SectionLabel>
        <Card>
          <QuotedText text={reply.quotedText} />
        </Card>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -10,
    marginBottom: -SPACING.sm,
  },
  recipients: { flexShrink: 1 },
  note: { flexShrink: 0, marginLeft: 'auto', paddingLeft: SPACING.sm },
});
