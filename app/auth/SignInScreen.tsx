import { useState } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import type { AuthScreenProps } from '@/lib/navigation';
import { getSignInErrorMessage, INVALID_EMAIL_MESSAGE } from '@/lib/signInErrors';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const codeRequest = useCodeRequest((sentTo, resendInSeconds) =>
    navigation.navigate('Code', { email: sentTo, resendInSeconds }),
  );

  function changeEmail(text: string) {
    setEmail(text);
    setIsIncomplete(false);
    codeRequest.clearError();
  }

  function continueWithEmail(onComplete: (email: string) => void) {
    if (/\S@\S/.test(email)) onComplete(email.trim());
    else setIsIncomplete(true);
  }

  const requestError = codeRequest.error ? getSignInErrorMessage(codeRequest.error) : undefined;
  return (
    <AuthLayout title="Sign in" subtitle="Use the work account your administrator set up.">
      <TextField
        label="Work email"
        icon="mail-outline"
        placeholder="name@company.com"
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={() => continueWithEmail(codeRequest.run)}
        error={isIncomplete ? INVALID_EMAIL_MESSAGE : requestError}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Button
        label="Email me a code"
        isBusy={codeRequest.isPending}
        onPress={() => continueWithEmail(codeRequest.run)}
      />
      <Button
        variant="secondary"
        icon="key-outline"
        label="Use my password"
        onPress={() =>
          continueWithEmail((completeEmail) =>
            navigation.navigate('Password', { email: completeEmail }),
          )
        }
      />
    </AuthLayout>
  );
}
