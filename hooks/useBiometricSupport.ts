import { useEffect, useState } from 'react';

import type { BiometricSupport } from '@/lib/adapters/biometrics';

import { useAdapters } from './useRuntime';
import { useDeviceSelector } from './useStores';

const NO_SUPPORT: BiometricSupport = { type: null, isEnrolled: false };

/** Undefined at first. It is read again when the user returns from the system's settings. */
export function useBiometricSupport() {
  const { biometrics } = useAdapters();
  const isAppActive = useDeviceSelector((state) => state.lock.isAppActive);
  const [support, setSupport] = useState<BiometricSupport>();

  useEffect(() => {
    biometrics.getSupport().then(setSupport, () => setSupport(NO_SUPPORT));
  }, [biometrics, isAppActive]);

  return support;
}
