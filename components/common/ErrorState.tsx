import { isNotAvailableError, toApiError } from '@/lib/api/errors';

import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  error: unknown;
  /** What failed to load, as it reads in a sentence: "your cases", "this deal". */
  subject: string;
  onRetry(): void;
  onGoBack?(): void;
}

export function ErrorState({ error, subject, onRetry, onGoBack }: ErrorStateProps) {
  const retryAction = { label: 'Try again', onPress: onRetry };
  if (isNotAvailableError(error)) {
    return (
      <StateMessage
        icon="lock-closed-outline"
        tone="gray"
        title="Not available"
        message={`We can’t show ${subject}. It was removed, or your role can’t see it.`}
        action={onGoBack && { label: 'Go back', onPress: onGoBack }}
      />
    );
  }
  switch (toApiError(error).code) {
    case 'offline':
      return (
        <StateMessage
          icon="cloud-offline-outline"
          tone="amber"
          title="No connection"
          message={`We’ll load ${subject} as soon as you’re back online.`}
          action={retryAction}
        />
      );
    case 'timeout':
      return (
        <StateMessage
          icon="time-outline"
          tone="amber"
          title="This is taking too long"
          message={`We couldn’t load ${subject}. Check your connection.`}
          action={retryAction}
        />
      );
    default:
      return (
        <StateMessage
          icon="alert-circle-outline"
          tone="red"
          title="Something went wrong"
          message={`We couldn’t load ${subject}.`}
          action={retryAction}
        />
      );
  }
}
