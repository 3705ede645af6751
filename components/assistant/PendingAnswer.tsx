import { Chip, ChipGroup } from '@/components/common/Chip';
import { InlineError } from '@/components/common/InlineError';
import { Skeleton, SkeletonBar } from '@/components/common/Skeleton';
import { useAnswerStream } from '@/hooks/useAnswerStream';

import { AnswerText } from './AnswerText';

/** The answer's text as its tokens arrive. The response then replaces it with the full answer. */
export function StreamingAnswer({ aiThreadId }: { aiThreadId: string }) {
  const text = useAnswerStream(aiThreadId);
  if (text) return <AnswerText content={text} />;
  return (
    <Skeleton>
      <SkeletonBar width="86%" />
      <SkeletonBar width="54%" />
    </Skeleton>
  );
}

interface FailedAnswerProps {
  message: string;
  disabled: boolean;
  onRetry(): void;
}

export function FailedAnswer({ message, disabled, onRetry }: FailedAnswerProps) {
  return (
    <>
      <InlineError message={message} />
      <ChipGroup>
        <Chip label="Try again" disabled={disabled} onPress={onRetry} />
      </ChipGroup>
    </>
  );
}
