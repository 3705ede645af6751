import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import type { Adapters } from '@/lib/adapters';
import type { AppStatus } from '@/lib/adapters/appState';
import type { AuthenticationResult } from '@/lib/adapters/biometrics';

import type { DeviceStore } from './deviceStore';
import type { Keychain } from './keychain';
import {
  selectIsLocked,
  setAppActive,
  setLocked,
  setLockEnabled,
  setUnlockResult,
} from './lockSlice';

/** The system's own time corrections stay below this. */
const CLOCK_TOLERANCE_MS = 2000;

interface Instant {
  wallTime: number;
  monotonicTime: number;
}

/** The wall clock can be set back and the monotonic clock pauses in sleep, so both are checked. */
function isLockDue(start: Instant, end: Instant): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  const isClockSetBack = wallDurationMs < monotonicDurationMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || wallDurationMs >= LOCK_TIMEOUT_MS;
}

/** Locks the app on a cold start and after LOCK_TIMEOUT_MS in the background. */
export class AppLock {
  private backgroundedAt?: Instant;
  private isPromptOpen = false;
  /** The lock screen opens the prompt by itself once for each return to the app. */
  private isPromptDue = true;

  constructor(
    private readonly adapters: Adapters,
    private readonly deviceStore: DeviceStore,
    private readonly keychain: Keychain,
  ) {
    adapters.appState.subscribe((status) => this.handleAppStatus(status));
  }

  async load() {
    this.deviceStore.dispatch(setLockEnabled(await this.keychain.lockEnabled.read()));
    this.deviceStore.dispatch(setLocked(true));
    this.handleAppStatus(this.adapters.appState.getStatus());
  }

  async unlock() {
    if (this.isPromptOpen) return;
    this.deviceStore.dispatch(setUnlockResult(null));
    const result = await this.authenticate('Unlock Tranche');
    this.deviceStore.dispatch(result === 'success' ? setLocked(false) : setUnlockResult(result));
  }

  /** Turning the lock on also needs the prompt, which proves that the user can pass it. */
  async changeSetting(lockEnabled: boolean): Promise<AuthenticationResult> {
    const result = await this.authenticate(lockEnabled ? 'Turn on the lock' : 'Turn off the lock');
    if (result === 'success') await this.saveSetting(lockEnabled);
    return result;
  }

  /** Skips the prompt, so call it only after every account is signed out. */
  reset() {
    return this.saveSetting(false);
  }

  private async saveSetting(lockEnabled: boolean) {
    await this.keychain.lockEnabled.write(lockEnabled);
    this.deviceStore.dispatch(setLockEnabled(lockEnabled));
  }

  private async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.isPromptOpen = true;
    const result = await this.adapters.biometrics
      .authenticate(promptMessage)
      .catch(() => 'failed' as const);
    this.isPromptOpen = false;
    // Android's passcode screen puts the app in the background. That time is not counted.
    if (result === 'success' && this.backgroundedAt) this.backgroundedAt = this.getInstant();
    return result;
  }

  private handleAppStatus(status: AppStatus) {
    if (status === 'background') {
      this.backgroundedAt ??= this.getInstant();
      this.isPromptDue ||= !this.isPromptOpen;
    }
    if (status === 'active' && this.backgroundedAt) {
      if (isLockDue(this.backgroundedAt, this.getInstant()))
        this.deviceStore.dispatch(setLocked(true));
      this.backgroundedAt = undefined;
    }
    // This removes the cover, so it comes after the decision to lock.
    this.deviceStore.dispatch(setAppActive(status === 'active'));
    if (status === 'active' && this.isPromptDue && selectIsLocked(this.deviceStore.getState())) {
      this.isPromptDue = false;
      void this.unlock();
    }
  }

  private getInstant(): Instant {
    const { clock } = this.adapters;
    return { wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime() };
  }
}
