import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '@/lib/adapters/authBrowser';

const REDIRECT_URL = 'tranche://auth/google';

export const authBrowser: AuthBrowser = {
  getRedirectUrl: () => REDIRECT_URL,
  async open(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
