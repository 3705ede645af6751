import { type ReactNode, useEffect } from 'react';

import { Coverable, LockCoverContext } from '@/components/common/Coverable';
import { BrandBackdrop } from '@/components/lock/BrandBackdrop';
import { LockScreen } from '@/components/lock/LockScreen';
import { useAdapters } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';
import { selectIsCovered, selectIsLocked, selectLockEnabled } from '@/store/lockSlice';

/** Covers the mounted app with the lock screen, or with a blank one in the app switcher. */
export function LockProvider({ children }: { children: ReactNode }) {
  const { crashReporter, screenPrivacy } = useAdapters();
  const lockEnabled = useDeviceSelector(selectLockEnabled);
  const isLocked = useDeviceSelector(selectIsLocked);
  const isCovered = useDeviceSelector(selectIsCovered);

  useEffect(() => {
    if (!lockEnabled) return;
    screenPrivacy.setEnabled(true).catch(crashReporter.reportError);
    // This rejects when Android has destroyed the activity, whose window flags are gone with it.
    return () => void screenPrivacy.setEnabled(false).catch(() => undefined);
  }, [crashReporter, lockEnabled, screenPrivacy]);

  const cover = isCovered && (isLocked ? <LockScreen /> : <BrandBackdrop />);
  return (
    <LockCoverContext value={cover}>
      <Coverable cover={cover}>{children}</Coverable>
    </LockCoverContext>
  );
}
