import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import type { AiMessage } from '@/services/assistantApi';

import { AnswerText } from './AnswerText';
import { ResultCard } from './ResultCard';

export const AnswerView = memo(function AnswerView({ answer }: { answer?: AiMessage }) {
  if (!answer) {
    return (
      <AppText color="textCaption">
        This answer isn’t available. It may have used data that your role can no longer see.
      </AppText>
    );
  }
  return (
    <>
      {answer.outcome === 'not_permitted' && (
        <View style={styles.pillLine}>
          <Pill label="Not available" tone="gray" icon="lock-closed-outline" />
        </View>
      )}
      <AnswerText content={answer.content} />
      <AnswerDetails answer={answer} />
    </>
  );
});

function AnswerDetails({ answer }: { answer: AiMessage }) {
  const { result, interpretation, needsConfirmation } = answer;
  if (result?.rows.length) return <ResultCard result={result} interpretation={interpretation} />;
  if (!interpretation) return null;
  if (needsConfirmation) {
    return (
      <Card>
        <AppText variant="bodyStrong">{interpretation}</AppText>
      </Card>
    );
  }
  return (
    <AppText variant="caption" color="textCaption">
      {interpretation}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pillLine: { flexDirection: 'row' },
});
