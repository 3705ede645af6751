import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { AUTHENTICATION_MESSAGES, BIOMETRIC_TYPES } from '@/constants/biometrics';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackButton } from '@/hooks/useBackButton';
import { useBiometricSupport } from '@/hooks/useBiometricSupport';
import { useRuntime } from '@/hooks/useRuntime';
import { SIGN_OUT_FAILED_MESSAGE } from '@/hooks/useSignOut';
import { useDeviceSelector } from '@/hooks/useStores';

import { BrandBackdrop } from './BrandBackdrop';

export function LockScreen() {
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const cancelSignOut = useCallback(() => setIsConfirmingSignOut(false), []);
  useBackButton(isConfirmingSignOut ? cancelSignOut : BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="dialog" aria-modal aria-label="Tranche is locked" style={styles.fill}>
      {isConfirmingSignOut ? (
        <SignOutStep onCancel={cancelSignOut} />
      ) : (
        <UnlockStep onSignOut={() => setIsConfirmingSignOut(true)} />
      )}
    </View>
  );
}

function UnlockStep({ onSignOut }: { onSignOut(): void }) {
  const { appLock } = useRuntime();
  const unlockResult = useDeviceSelector((state) => state.lock.unlockResult);
  const support = useBiometricSupport();
  const biometric = support?.type && support.isEnrolled ? BIOMETRIC_TYPES[support.type] : undefined;
  const footer = (
    <>
      <Button
        variant="onHeader"
        icon={biometric?.icon ?? 'lock-open-outline'}
        label={biometric ? `Unlock with ${biometric.name}` : 'Unlock'}
        onPress={() => appLock.unlock()}
      />
      <Button variant="textOnHeader" label="Sign out" onPress={onSignOut} />
    </>
  );
  return (
    <BrandBackdrop footer={footer}>
      <LockMessage
        title="Tranche is locked"
        message="Unlock to pick up where you left off."
        error={unlockResult ? AUTHENTICATION_MESSAGES[unlockResult] : undefined}
      />
    </BrandBackdrop>
  );
}

function SignOutStep({ onCancel }: { onCancel(): void }) {
  const signOut = useAsyncAction(useRuntime().resetDevice);
  const footer = (
    <>
      <Button
        variant="danger"
        label="Sign out of all accounts"
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
      <Button variant="textOnHeader" label="Cancel" onPress={onCancel} />
    </>
  );
  return (
    <BrandBackdrop footer={footer}>
      <LockMessage
        title="Sign out?"
        message="This signs out every account on this phone, deletes their unsent drafts and turns the lock off."
        error={signOut.error ? SIGN_OUT_FAILED_MESSAGE : undefined}
      />
    </BrandBackdrop>
  );
}

function LockMessage({
  title,
  message,
  error,
}: {
  title: string;
  message: string;
  error?: string;
}) {
  useAnnouncement(error);

  return (
    <>
      <AppText role="heading" variant="title" color="onHeader" style={styles.title}>
        {title}
      </AppText>
      <AppText
        role={error ? 'alert' : undefined}
        color={error ? 'onHeader' : 'onHeaderMuted'}
        style={styles.message}
      >
        {error ?? message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
});
