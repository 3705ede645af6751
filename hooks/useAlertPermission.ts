import { useEffect, useState } from 'react';

import type { AlertPermission } from '@/lib/adapters/notificationDisplay';

import { useAdapters } from './useRuntime';

/** Checks again when the app becomes active, because the user grants it outside the app. */
export function useAlertPermission() {
  const { appState, crashReporter, notificationDisplay } = useAdapters();
  const [permission, setPermission] = useState<AlertPermission>();

  useEffect(() => {
    const checkPermission = () =>
      notificationDisplay.getPermission().then(setPermission, crashReporter.reportError);
    void checkPermission();
    return appState.subscribe((status) => {
      if (status === 'active') void checkPermission();
    });
  }, [appState, crashReporter, notificationDisplay]);

  async function turnOnAlerts() {
    try {
      if (permission === 'denied') await notificationDisplay.openSystemSettings();
      else await notificationDisplay.requestPermission();
      setPermission(await notificationDisplay.getPermission());
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return { permission, turnOnAlerts };
}
