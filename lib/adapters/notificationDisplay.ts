/** All that an alert carries. The app fetches the rest after it is unlocked. */
export interface AlertData {
  accountId: string;
  notificationId: string;
}

/** After `denied`, only the phone's settings can grant it. */
export type AlertPermission = 'granted' | 'undetermined' | 'denied';

/** The system's alerts. Each one shows ALERT_TEXT. */
export interface NotificationDisplay {
  getPermission(): Promise<AlertPermission>;
  /** Shows the system's prompt, if the permission is undetermined. */
  requestPermission(): Promise<AlertPermission>;
  openSystemSettings(): Promise<void>;
  show(alert: AlertData): Promise<void>;
  dismiss(isMatch: (alert: AlertData) => boolean): Promise<void>;
  /** Reports the tap that launched the app, once, and then each later tap. */
  subscribeToTaps(listener: (alert: AlertData) => void): () => void;
}
