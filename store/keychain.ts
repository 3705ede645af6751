import type { AccountNotice } from '@/lib/accountNotices';
import type { KeyValueStorage } from '@/lib/adapters/storage';

import type { Account } from './accountsSlice';

export const getRefreshTokenKey = (accountId: string) => `refreshToken.${accountId}`;

/** Every item that the app keeps in the secure store. */
export function createKeychain(secureStorage: KeyValueStorage) {
  function defineItem<Value>(key: string, defaultValue: Value) {
    return {
      async read(): Promise<Value> {
        const text = await secureStorage.getItem(key);
        return text === null ? defaultValue : JSON.parse(text);
      },
      write: (value: Value) => secureStorage.setItem(key, JSON.stringify(value)),
      remove: () => secureStorage.removeItem(key),
    };
  }

  return {
    accounts: defineItem<Account[]>('accounts', []),
    /** Stored, because a background task can end a session long before the app is opened. */
    notices: defineItem<AccountNotice[]>('notices', []),
    /** Not in AsyncStorage, where a failed read is the same as no value. */
    lockEnabled: defineItem('lockEnabled', false),
    /** Refresh tokens of ended sign-ins that the server has not revoked yet. */
    pendingRevocations: defineItem<string[]>('pendingRevocations', []),
    getRefreshTokenItem: (accountId: string) =>
      defineItem<string | null>(getRefreshTokenKey(accountId), null),
  };
}

export type Keychain = ReturnType<typeof createKeychain>;
