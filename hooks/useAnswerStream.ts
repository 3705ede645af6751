import { useState } from 'react';

import { useSocketEvent } from './useSocketEvent';

const EMPTY_STREAM = { messageId: '', tokenCount: 0, text: '' };

/** The text of the thread's latest answer so far. It stops at a gap, and never skips a word. */
export function useAnswerStream(aiThreadId: string): string {
  const [stream, setStream] = useState(EMPTY_STREAM);

  useSocketEvent('ai:token', ({ threadId, messageId, index, text }) => {
    if (threadId !== aiThreadId) return;
    setStream((previous) => {
      const current = previous.messageId === messageId ? previous : EMPTY_STREAM;
      if (index !== current.tokenCount) return previous;
      return { messageId, tokenCount: index + 1, text: current.text + text };
    });
  });

  return stream.text;
}
