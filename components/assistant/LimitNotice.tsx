import { Notice } from '@/components/common/Notice';
import { formatDuration } from '@/lib/format/text';

export function LimitNotice({ remainingSeconds }: { remainingSeconds: number }) {
  if (remainingSeconds === 0) return null;
  const message = `You’ve used your 30 questions for this hour. Ask again in ${formatDuration(remainingSeconds)}.`;
  return <Notice role="alert" icon="hourglass-outline" message={message} />;
}
