import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeInput } from '@/components/auth/CodeInput';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { InlineError } from '@/components/common/InlineError';
import { SPACING } from '@/constants/layout';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useCountdown } from '@/hooks/useCountdown';
import { useRuntime } from '@/hooks/useRuntime';
import { toApiError } from '@/lib/api/errors';
import { formatCountdown } from '@/lib/format/dates';
import type { AuthScreenProps } from '@/lib/navigation';
import { getSignInErrorMessage } from '@/lib/signInErrors';
import { showSuccessToast } from '@/lib/toast';

export function CodeScreen({ navigation, route }: AuthScreenProps<'Code'>) {
  const { email } = route.params;
  const { accountManager, authApi } = useRuntime();
  const [code, setCode] = useState('');
  const resendCountdown = useCountdown(route.params.resendInSeconds);

  const verification = useAsyncAction(async (enteredCode: string) => {
    await accountManager.addAccount(await authApi.verifyCode({ email, code: enteredCode }), 'code');
  });
  const codeRequest = useCodeRequest((_, resendInSeconds) => {
    changeCode('');
    resendCountdown.restart(resendInSeconds);
    showSuccessToast('We sent a new code.');
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    verification.clearError();
    codeRequest.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void verification.run(newCode);
  }

  const error = codeRequest.error ?? verification.error;
  return (
    <AuthLayout
      title="Check your email"
      subtitle={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
    >
      <CodeInput
        code={code}
        isInvalid={toApiError(verification.error).status === 401}
        onChange={changeCode}
      />
      <InlineError message={error ? getSignInErrorMessage(error) : undefined} />
      <Button
        label="Sign in"
        isBusy={verification.isPending}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verification.run(code)}
      />
      <View>
        {resendCountdown.remainingSeconds > 0 ? (
          <AppText color="textCaption" tabular style={styles.countdown}>
            Send a new code in {formatCountdown(resendCountdown.remainingSeconds)}
          </AppText>
        ) : (
          <Button
            variant="text"
            label="Send a new code"
            isBusy={codeRequest.isPending}
            onPress={() => codeRequest.run(email)}
          />
        )}
        <Button variant="text" label="Use a different email" onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md, textAlign: 'center' },
});
