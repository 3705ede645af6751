import { ALERT_TEXT } from '@/constants/notificationTypes';
import type { AlertData, AlertPermission } from '@/lib/adapters/notificationDisplay';

import { createLaunchEvents } from './launchEvents';
import type { StorageBackend } from './storage';

const STORAGE_KEY = 'notificationDisplay';

export interface ShownAlert {
  text: string;
  data: AlertData;
}

interface DisplayState {
  permission: AlertPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: AlertPermission;
  /** Newest first. */
  alerts: ShownAlert[];
}

const INITIAL_STATE: DisplayState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  alerts: [],
};

/** The state is in `storage`, because a phone's alerts outlast the app. */
export function createFakeNotificationDisplay(storage: StorageBackend) {
  const taps = createLaunchEvents<AlertData>(storage, 'launchTap');
  const getState = (): DisplayState => ({
    ...INITIAL_STATE,
    ...JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'),
  });
  const configure = (changes: Partial<DisplayState>) =>
    storage.setItem(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));

  async function dismiss(isMatch: (alert: AlertData) => boolean) {
    configure({ alerts: getState().alerts.filter(({ data }) => !isMatch(data)) });
  }

  return {
    getState,
    configure,
    dismiss,
    subscribeToTaps: taps.subscribe,
    getPermission: async () => getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = getState();
      if (permission === 'undetermined') configure({ permission: promptAnswer });
      return getState().permission;
    },
    openSystemSettings: async () => configure({ permission: 'granted' }),
    async show(data: AlertData) {
      const { permission, alerts } = getState();
      if (permission === 'granted') configure({ alerts: [{ text: ALERT_TEXT, data }, ...alerts] });
    },
    /** With `isColdStart`, the tap reaches the app when it next starts. */
    tap({ data }: ShownAlert, { isColdStart = false } = {}) {
      void dismiss(({ notificationId }) => notificationId === data.notificationId);
      if (isColdStart) taps.setLaunchEvent(data);
      else taps.emit(data);
    },
  };
}
