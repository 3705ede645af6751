import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { FailureScreen } from '@/components/common/FailureScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { SIGN_OUT_FAILED_MESSAGE } from '@/hooks/useSignOut';
import { showErrorToast } from '@/lib/toast';

export function KeychainErrorScreen() {
  const { loadDevice, resetDevice } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <FailureScreen
        icon="key-outline"
        title="Couldn’t open your accounts"
        message="This phone’s secure storage didn’t respond. You’re still signed in."
        action={{ label: 'Try again', onPress: loadDevice }}
        footer={<Button variant="text" label="Start over" onPress={() => setIsConfirming(true)} />}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Start over?"
        message="This signs out every account on this phone and turns the lock off."
        confirmLabel="Sign out of all accounts"
        onConfirm={() =>
          resetDevice().then(loadDevice, () => showErrorToast(SIGN_OUT_FAILED_MESSAGE))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
