import type { AuthBrowser } from '@/lib/adapters/authBrowser';

const POLL_INTERVAL_MS = 100;

/** A page of dev/public. The preview can read a popup's address only on its own origin. */
const getRedirectUrl = () => `${window.location.origin}/auth-redirect.html`;

function readAddress(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    return '';
  }
}

/** Uses a popup window in place of the phone's browser sheet. */
export function createFakeAuthBrowser(): AuthBrowser {
  return {
    getRedirectUrl,
    async open(url) {
      const popup = window.open(url, '_blank', 'popup,width=480,height=720');
      while (popup && !popup.closed) {
        const address = readAddress(popup);
        if (address.startsWith(getRedirectUrl())) {
          popup.close();
          return address;
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
