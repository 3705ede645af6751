import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { SavedAccountList } from '@/components/auth/SavedAccountList';
import { Button } from '@/components/common/Button';
import { HeaderButton } from '@/components/common/HeaderButton';
import { InlineError } from '@/components/common/InlineError';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { MAX_ACCOUNT_COUNT } from '@/constants/limits';
import { useBackButton } from '@/hooks/useBackButton';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useGoogleSignIn } from '@/hooks/useGoogleSignIn';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';
import { formatAccountNotices } from '@/lib/accountNotices';
import type { AuthScreenProps } from '@/lib/navigation';
import {
  ACCOUNT_LIMIT_MESSAGE,
  getSignInErrorMessage,
  INVALID_EMAIL_MESSAGE,
} from '@/lib/signInErrors';
import { type Account, setSignInRequest } from '@/store/accountsSlice';

const EMAIL_PATTERN = /\S@\S/;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { accountManager, deviceStore } = useRuntime();
  const { accounts, currentAccountId, notices, signInRequest } = useDeviceSelector(
    (state) => state.accounts,
  );
  const [email, setEmail] = useState(signInRequest?.email ?? '');
  const [emailError, setEmailError] = useState<string>();
  const googleSignIn = useGoogleSignIn();
  const codeRequest = useCodeRequest((sentTo, resendInSeconds) =>
    navigation.navigate('Code', { email: sentTo, resendInSeconds }),
  );
  const cancel = useCallback(() => deviceStore.dispatch(setSignInRequest(null)), [deviceStore]);
  useBackButton(useIsFocused() && currentAccountId ? cancel : undefined);

  const trimmedEmail = email.trim();
  const isAtLimit = accounts.length >= MAX_ACCOUNT_COUNT;
  const isSaved = accounts.some((account) => account.email === trimmedEmail.toLowerCase());

  function changeEmail(text: string) {
    setEmail(text);
    setEmailError(undefined);
    codeRequest.clearError();
    googleSignIn.clearError();
  }

  function continueWithEmail(onValid: (email: string) => void) {
    googleSignIn.clearError();
    if (!EMAIL_PATTERN.test(trimmedEmail)) setEmailError(INVALID_EMAIL_MESSAGE);
    else if (isAtLimit && !isSaved) setEmailError(ACCOUNT_LIMIT_MESSAGE);
    else onValid(trimmedEmail);
  }

  function continueWithGoogle(loginHint: string) {
    changeEmail(loginHint);
    void googleSignIn.run(EMAIL_PATTERN.test(loginHint) ? loginHint : '');
  }

  function openPasswordScreen(validEmail: string) {
    navigation.navigate('Password', { email: validEmail });
  }

  /** An expired account signs in again in the way that it did before. */
  function selectAccount(account: Account) {
    if (!account.isExpired) {
      void accountManager.clearNotices().then(() => accountManager.switchAccount(account.id));
      return;
    }
    const startSignIn = {
      code: codeRequest.run,
      password: openPasswordScreen,
      google: continueWithGoogle,
    };
    changeEmail(account.email);
    void startSignIn[account.authMethod](account.email);
  }

  const requestError = codeRequest.error ? getSignInErrorMessage(codeRequest.error) : undefined;
  return (
    <AuthLayout
      title={currentAccountId && !signInRequest?.email ? 'Add account' : 'Sign in'}
      subtitle="Use the work account your administrator set up."
      action={currentAccountId && <HeaderButton icon="close" label="Cancel" onPress={cancel} />}
    >
      {notices.length > 0 && <Notice role="status" message={formatAccountNotices(notices)} />}
      {isAtLimit && signInRequest?.email === '' && (
        <Notice role="status" message={ACCOUNT_LIMIT_MESSAGE} />
      )}
      {accounts.length > 0 && (!currentAccountId || isAtLimit) && (
        <SavedAccountList accounts={accounts} onSelect={selectAccount} />
      )}
      <TextField
        label="Work email"
        icon="mail-outline"
        placeholder="name@company.com"
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={() => continueWithEmail(codeRequest.run)}
        error={emailError ?? requestError}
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
        onPress={() => continueWithEmail(openPasswordScreen)}
      />
      <InlineError
        message={googleSignIn.error ? getSignInErrorMessage(googleSignIn.error) : undefined}
      />
      <Button
        variant="secondary"
        icon="logo-google"
        label="Continue with Google"
        isBusy={googleSignIn.isPending}
        onPress={() => continueWithGoogle(trimmedEmail)}
      />
    </AuthLayout>
  );
}
