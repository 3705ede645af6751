import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Composer } from '@/components/common/Composer';
import { ErrorState } from '@/components/common/ErrorState';
import { NextPageButton } from '@/components/common/NextPageButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonCards } from '@/components/common/Skeleton';
import { PAGE_MARGIN } from '@/constants/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { type ConversationOptions, useConversation } from '@/hooks/useConversation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage, isNotAvailableError } from '@/lib/api/errors';
import { playLightHaptic } from '@/lib/haptics';
import type { Question } from '@/services/assistantApi';

import { AnswerView } from './AnswerView';
import { FollowUps } from './FollowUps';
import { LimitNotice } from './LimitNotice';
import { FailedAnswer, StreamingAnswer } from './PendingAnswer';
import { Transcript, type TranscriptEntry } from './Transcript';
import { Welcome } from './Welcome';

const MAX_QUESTION_LENGTH = 1000;

/** LimitNotice reports the question limit, with a countdown. */
const describeError = (error: unknown) => getErrorMessage(error, { question_limit: '' });

interface ConversationProps extends ConversationOptions {
  header: ReactNode;
  onNewChat(): void;
}

export function Conversation({ header, onNewChat, ...options }: ConversationProps) {
  const { aiThreadId, isNew } = options;
  const { query, error, isLoading, exchanges, pendingQuestion, limitSeconds, ask } =
    useConversation(options);
  const isOffline = useIsOffline();
  const isAskingDisabled = isOffline || limitSeconds > 0;
  // A typed question that fails stays in the composer. A tapped one stays here, with its id.
  const [tappedQuestion, setTappedQuestion] = useState<Question>();
  const tappedRequest = useAsyncAction(ask);

  function askTappedQuestion(fields: Omit<Question, 'id'>) {
    const question = { id: randomUUID(), ...fields };
    playLightHaptic();
    setTappedQuestion(question);
    void tappedRequest.run(question);
  }

  function askTypedQuestion(question: Question) {
    tappedRequest.clearError();
    Keyboard.dismiss();
    return ask(question);
  }

  function buildUnansweredEntry(): TranscriptEntry | undefined {
    const question = pendingQuestion ?? (tappedRequest.error ? tappedQuestion : undefined);
    if (!question) return undefined;
    // After `ai:done`, the answer can arrive with the thread before or without its own response.
    if (exchanges.some(({ answer }) => answer?.questionId === question.id)) return undefined;
    return {
      questionId: question.id,
      question: question.content,
      responseId: pendingQuestion ? 'pending' : 'failed',
      response: pendingQuestion ? (
        <StreamingAnswer aiThreadId={aiThreadId} />
      ) : (
        <FailedAnswer
          message={describeError(tappedRequest.error)}
          disabled={isAskingDisabled}
          onRetry={() => tappedRequest.run(question)}
        />
      ),
    };
  }

  function buildEntries(): TranscriptEntry[] {
    const unansweredEntry = buildUnansweredEntry();
    const entries = exchanges
      .filter(({ questionId }) => questionId !== unansweredEntry?.questionId)
      .map((exchange) => ({
        ...exchange,
        responseId: exchange.answer?.id,
        response: (
          <>
            <AnswerView answer={exchange.answer} />
            {!unansweredEntry && exchange === exchanges.at(-1) && (
              <FollowUps
                exchange={exchange}
                disabled={isAskingDisabled}
                onAsk={askTappedQuestion}
              />
            )}
          </>
        ),
      }));
    return unansweredEntry ? [...entries, unansweredEntry] : entries;
  }

  function renderContent() {
    if (error) {
      return (
        <ErrorState
          error={error}
          subject="this chat"
          onRetry={query.refetch}
          onGoBack={onNewChat}
        />
      );
    }
    if (isLoading) {
      return (
        <View style={styles.skeleton}>
          <SkeletonCards count={3} />
        </View>
      );
    }
    const entries = buildEntries();
    if (entries.length === 0)
      return <Welcome disabled={isAskingDisabled} onAsk={askTappedQuestion} />;
    return (
      <Transcript
        entries={entries}
        header={<NextPageButton label="Show earlier questions" query={query} />}
      />
    );
  }

  return (
    <Screen header={header} savedAt={query.fulfilledTimeStamp}>
      {renderContent()}
      {!isNotAvailableError(error) && (
        <Composer
          draftKey={`question:${isNew ? 'new' : aiThreadId}`}
          placeholder={isNew ? 'Ask a question' : 'Ask a follow-up'}
          maxLength={MAX_QUESTION_LENGTH}
          onSend={({ id, text }) => askTypedQuestion({ id, content: text.trim() })}
          describeError={describeError}
          accessory={<LimitNotice remainingSeconds={limitSeconds} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', padding: PAGE_MARGIN },
});
