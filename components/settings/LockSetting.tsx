import { CardGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SwitchRow } from '@/components/common/SwitchRow';
import { AUTHENTICATION_MESSAGES, BIOMETRIC_TYPES } from '@/constants/biometrics';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBiometricSupport } from '@/hooks/useBiometricSupport';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';
import type { BiometricSupport } from '@/lib/adapters/biometrics';
import { showErrorToast } from '@/lib/toast';
import { selectLockEnabled } from '@/store/lockSlice';

function getUnavailableMessage({ type }: BiometricSupport): string {
  return type
    ? `Set up ${BIOMETRIC_TYPES[type].name} in your phone’s settings to use the lock.`
    : 'This phone has no face or fingerprint sensor.';
}

export function LockSetting() {
  const { appLock } = useRuntime();
  const lockEnabled = useDeviceSelector(selectLockEnabled);
  const support = useBiometricSupport();
  const change = useAsyncAction(async (isOn: boolean) => {
    const message = await appLock.changeSetting(isOn).then(
      (result) => AUTHENTICATION_MESSAGES[result],
      () => 'Couldn’t save this setting. Try again.',
    );
    if (message) showErrorToast(message);
  });

  const biometric = support?.type ? BIOMETRIC_TYPES[support.type] : undefined;
  // A lock that is on can still be turned off with the passcode.
  const isUnavailable = !!support && !support.isEnrolled && !lockEnabled;
  return (
    <CardGroup>
      <SwitchRow
        title={biometric ? `Lock with ${biometric.name}` : 'App lock'}
        subtitle={
          isUnavailable ? getUnavailableMessage(support) : 'On opening, and after 5 minutes away'
        }
        leading={<IconTile icon={biometric?.icon ?? 'lock-closed-outline'} tone="blue" />}
        isOn={lockEnabled}
        disabled={!support || isUnavailable}
        onChange={change.run}
      />
    </CardGroup>
  );
}
