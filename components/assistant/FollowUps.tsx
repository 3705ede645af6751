import { Button } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import type { Exchange } from '@/lib/assistant/exchanges';
import type { AiMessage, Question } from '@/services/assistantApi';

const CONFIRMATION = 'Yes, show me';

interface FollowUpsProps {
  exchange: Exchange<AiMessage>;
  disabled: boolean;
  onAsk(question: Omit<Question, 'id'>): void;
}

/** What the user can tap after the latest exchange. */
export function FollowUps({ exchange: { question, answer }, disabled, onAsk }: FollowUpsProps) {
  if (answer?.needsConfirmation) {
    return (
      <Button
        label={CONFIRMATION}
        disabled={disabled}
        onPress={() => onAsk({ content: CONFIRMATION, confirmedAnswerId: answer.id })}
      />
    );
  }
  const choices = answer?.suggestions.map((content) => ({ label: content, content })) ?? [
    { label: 'Ask again', content: question },
  ];
  return (
    <ChipGroup>
      {choices.map(({ label, content }, index) => (
        <Chip key={index} label={label} disabled={disabled} onPress={() => onAsk({ content })} />
      ))}
    </ChipGroup>
  );
}
