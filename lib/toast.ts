import Toast from 'react-native-toast-message';

/** Shorter than an error's, because a toast covers the Back button. */
const SUCCESS_VISIBILITY_MS = 2000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_VISIBILITY_MS });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message });
}
