export interface ScreenPrivacy {
  /** Hides the app's content in the system's app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
