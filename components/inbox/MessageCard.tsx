import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCount } from '@/lib/format/text';
import type { EmailMessage } from '@/services/inboxApi';

import { AttachmentRow } from './AttachmentRow';
import { DeliveryFailure } from './DeliveryFailure';
import { HtmlBody } from './HtmlBody';
import { MessageHeader } from './MessageHeader';
import { QuotedText } from './QuotedText';
import { TextAction } from './TextAction';
import { TextBody } from './TextBody';

/** Longer HTML would make thousands of native views, so its text is shown instead. */
const MAX_RENDERED_HTML_LENGTH = 60_000;
const KIND_PILLS = {
  auto_reply: { label: 'Automatic reply', tone: 'gray', icon: 'time-outline' },
  bounce: { label: 'Bounced', tone: 'red', icon: 'return-down-back-outline' },
} as const;

interface MessageCardProps {
  message: EmailMessage;
  dealId: string | null | undefined;
}

export const MessageCard = memo(function MessageCard({ message, dealId }: MessageCardProps) {
  const styles = useStyles();
  const [showsHistory, setShowsHistory] = useState(false);
  const [showsInlineImages, setShowsInlineImages] = useState(false);
  const { kind, html, quotedText, attachments, inlineImages, deliveryStatus } = message;
  const files = showsInlineImages ? [...attachments, ...inlineImages] : attachments;
  const isIncoming = message.direction === 'in';

  return (
    <Card style={isIncoming ? styles.incoming : styles.outgoing}>
      <MessageHeader message={message} />
      {kind !== 'regular' && (
        <View style={styles.kind}>
          <Pill {...KIND_PILLS[kind]} />
        </View>
      )}
      {html && html.length <= MAX_RENDERED_HTML_LENGTH ? (
        <HtmlBody html={html} />
      ) : (
        <TextBody text={message.newText} />
      )}
      {files.map((file) => (
        <AttachmentRow
          key={file.id}
          attachment={file}
          threadId={message.threadId}
          dealId={dealId}
        />
      ))}
      {inlineImages.length > 0 && !showsInlineImages && (
        <TextAction
          icon="images-outline"
          label={`Show ${formatCount(inlineImages.length, 'embedded image')}`}
          onPress={() => setShowsInlineImages(true)}
        />
      )}
      {deliveryStatus === 'failed' && <DeliveryFailure reply={message} />}
      {deliveryStatus === 'sending' && message.deliveryError && (
        <AppText variant="caption" tone="amber">
          The mail server hasn’t taken this yet. We’ll keep trying.
        </AppText>
      )}
      {isIncoming && !!quotedText && (
        <TextAction
          icon={showsHistory ? 'chevron-up' : 'ellipsis-horizontal'}
          label={showsHistory ? 'Hide quoted history' : 'Show quoted history'}
          onPress={() => setShowsHistory(!showsHistory)}
        />
      )}
      {showsHistory && !!quotedText && <QuotedText text={quotedText} />}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  incoming: { marginRight: SPACING.lg },
  outgoing: { marginLeft: SPACING.xl, backgroundColor: colors.inputBackground },
  kind: { flexDirection: 'row' },
}));
