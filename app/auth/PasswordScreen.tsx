import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useRuntime } from '@/hooks/useRuntime';
import type { AuthScreenProps } from '@/lib/navigation';
import { getSignInErrorMessage } from '@/lib/signInErrors';

export function PasswordScreen({ navigation, route }: AuthScreenProps<'Password'>) {
  const { email } = route.params;
  const { accountManager, authApi } = useRuntime();
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);

  const signIn = useAsyncAction(async () => {
    const session = await authApi.signInWithPassword({ email, password });
    await accountManager.addAccount(session, 'password');
  });
  const codeRequest = useCodeRequest((_, resendInSeconds) =>
    navigation.replace('Code', { email, resendInSeconds }),
  );

  function changePassword(text: string) {
    setPassword(text);
    signIn.clearError();
    codeRequest.clearError();
  }

  const error = codeRequest.error ?? signIn.error;
  return (
    <AuthLayout title="Enter your password" subtitle={`Signing in as ${email}.`}>
      <TextField
        label="Password"
        icon="key-outline"
        value={password}
        onChangeText={changePassword}
        onSubmitEditing={() => password && signIn.run()}
        error={error ? getSignInErrorMessage(error) : undefined}
        secureTextEntry={!isVisible}
        autoFocus
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsVisible(!isVisible)}
            style={styles.visibilityButton}
          />
        }
      />
      <Button label="Sign in" isBusy={signIn.isPending} disabled={!password} onPress={signIn.run} />
      <View>
        <Button
          variant="text"
          label="Email me a code instead"
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.run(email)}
        />
        <Button variant="text" label="Use a different email" onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -SPACING.md },
});
