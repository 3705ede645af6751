import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { getErrorMessage, toApiError } from '@/lib/api/errors';
import { formatCount } from '@/lib/format/text';
import { playLightHaptic } from '@/lib/haptics';
import type { Draft, DraftKey } from '@/store/draftsSlice';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Touchable } from './Touchable';

const ALREADY_SENT_MESSAGE = 'An earlier version of this went through. Send again to add this one.';

interface ComposerProps {
  draftKey: DraftKey;
  placeholder: string;
  maxLength: number;
  /** Rejects when the send fails, which keeps the draft and its id. */
  onSend(draft: Draft): Promise<unknown>;
  describeError?(error: unknown): string;
  /** Shown above the input: recipients, or a mention picker. It can call `useDraft` too. */
  accessory?: ReactNode;
  inputProps?: Pick<AppTextInputProps, 'ref' | 'onFocus' | 'onSelectionChange'>;
}

/** The one composer, for replies, comments and questions. It saves the draft on each keystroke. */
export function Composer({
  draftKey,
  placeholder,
  maxLength,
  onSend,
  describeError = getErrorMessage,
  accessory,
  inputProps,
}: ComposerProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { draft, setText, renewId, removeSentText } = useDraft(draftKey);
  const text = draft?.text ?? '';
  const excessLength = [...text].length - maxLength;

  const send = useAsyncAction(async (sentDraft: Draft) => {
    playLightHaptic();
    try {
      await onSend(sentDraft);
    } catch (error) {
      if (toApiError(error).code === 'id_conflict') renewId();
      throw error;
    }
    removeSentText(sentDraft.text);
  });

  function getMessage() {
    if (excessLength > 0) return `Too long by ${formatCount(excessLength, 'character')}.`;
    if (!send.error) return undefined;
    const isAlreadySent = toApiError(send.error).code === 'id_conflict';
    return isAlreadySent ? ALREADY_SENT_MESSAGE : describeError(send.error);
  }

  return (
    <View style={styles.composer}>
      {accessory}
      <InlineError message={getMessage()} />
      <View style={styles.row}>
        <AppTextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          style={styles.input}
          {...inputProps}
        />
        <Touchable
          aria-label="Send"
          aria-busy={send.isPending}
          disabled={isOffline || !text.trim() || excessLength > 0}
          onPress={() => draft && send.run(draft)}
          style={styles.sendButton}
        >
          {send.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-up" size={22} color="onPrimary" />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.inputBackground,
    fontSize: 15,
    lineHeight: 20,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
