import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Composer } from '@/components/common/Composer';
import { findMentionedIds } from '@/lib/mentions';
import { useCreateCommentMutation } from '@/services/activityApi';
import { useListColleaguesQuery } from '@/services/colleaguesApi';
import type { Draft } from '@/store/draftsSlice';

import { MentionPicker } from './MentionPicker';

const MAX_COMMENT_LENGTH = 10_000;

interface CommentComposerProps {
  dealId: string;
  /** Called on focus and on send, when the latest comment should be in view. */
  onInteract(): void;
}

export function CommentComposer({ dealId, onInteract }: CommentComposerProps) {
  const draftKey = `comment:${dealId}` as const;
  const colleaguesQuery = useListColleaguesQuery();
  const [createComment] = useCreateCommentMutation();
  const inputRef = useRef<TextInput>(null);
  const [caretIndex, setCaretIndex] = useState<number>();

  /** Fails without the list of colleagues, rather than send a mention that notifies nobody. */
  async function resolveMentions(text: string) {
    if (!text.includes('@')) return [];
    return findMentionedIds(
      text,
      colleaguesQuery.data ?? (await colleaguesQuery.refetch().unwrap()),
    );
  }

  async function sendComment({ id, text }: Draft) {
    await createComment({ dealId, id, body: text, mentions: await resolveMentions(text) }).unwrap();
    onInteract();
  }

  return (
    <Composer
      draftKey={draftKey}
      placeholder="Comment or @mention"
      maxLength={MAX_COMMENT_LENGTH}
      onSend={sendComment}
      accessory={
        <MentionPicker
          draftKey={draftKey}
          caretIndex={caretIndex}
          colleagues={colleaguesQuery.data ?? []}
          onInsert={() => {
            setCaretIndex(undefined);
            inputRef.current?.focus();
          }}
        />
      }
      inputProps={{
        ref: inputRef,
        onFocus: onInteract,
        onSelectionChange: ({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end),
      }}
    />
  );
}
