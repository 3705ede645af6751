import { selectCurrentAccount } from '@/store/accountsSlice';

export const PHONE_FRAME_ID = 'phone';

export function getPhoneFrame() {
  return document.getElementById(PHONE_FRAME_ID) as HTMLIFrameElement;
}

/** The fakes and the runtime of the app inside the phone frame, or undefined while it loads. */
export function findPreview(): Window['preview'] | undefined {
  return getPhoneFrame()?.contentWindow?.preview;
}

export function getPreview(): Window['preview'] {
  const preview = findPreview();
  if (!preview) throw new Error('The app in the phone frame has not loaded.');
  return preview;
}

export function getCurrentAccount() {
  const account = selectCurrentAccount(getPreview().runtime.deviceStore.getState());
  if (!account) throw new Error('Sign in first.');
  return account;
}

/** On a phone the user leaves the app to change a system setting, and the app reads it on return. */
export function reactivateApp() {
  const { appState } = getPreview().device;
  if (appState.getStatus() !== 'active') return;
  appState.setStatus('inactive');
  setTimeout(() => appState.setStatus('active'));
}
