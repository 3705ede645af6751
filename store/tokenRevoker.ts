import { toApiError } from '@/lib/api/errors';
import { createSerialQueue } from '@/lib/serialQueue';
import type { AuthApi } from '@/services/authApi';

import type { Keychain } from './keychain';

/** Revokes refresh tokens on the server, and keeps each one until the server has answered. */
export function createTokenRevoker({ pendingRevocations }: Keychain, authApi: AuthApi) {
  const enqueue = createSerialQueue();

  function updatePendingTokens(update: (tokens: string[]) => string[]) {
    return enqueue(async () => pendingRevocations.write(update(await pendingRevocations.read())));
  }

  async function sendRevocation(refreshToken: string) {
    try {
      await authApi.signOut({ refreshToken });
    } catch (error) {
      // 401 means that the token is already invalid.
      if (toApiError(error).status !== 401) throw error;
    }
    await updatePendingTokens((tokens) => tokens.filter((token) => token !== refreshToken));
  }

  return {
    /** Never rejects, and does not wait for the server. */
    async revokeToken(refreshToken: string) {
      await updatePendingTokens((tokens) => [...tokens, refreshToken]).catch(() => undefined);
      sendRevocation(refreshToken).catch(() => undefined);
    },
    /** Never rejects. A token that fails again stays pending. */
    async retryRevocations() {
      const tokens = await pendingRevocations.read().catch(() => []);
      await Promise.allSettled(tokens.map(sendRevocation));
    },
  };
}

export type TokenRevoker = ReturnType<typeof createTokenRevoker>;
