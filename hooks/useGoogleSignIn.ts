import type { ApiError } from '@/lib/api/errors';
import { requestGoogleCode } from '@/lib/googleSignIn';

import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

export function useGoogleSignIn() {
  const { accountManager, adapters, apiUrl, authApi, reachability } = useRuntime();
  return useAsyncAction(async (loginHint: string) => {
    // Without this the user would get the browser's own error page.
    await reachability.probe();
    if (reachability.isOffline()) throw { code: 'offline' } satisfies ApiError;
    const grant = await requestGoogleCode(apiUrl, adapters.authBrowser, loginHint);
    await accountManager.addAccount(await authApi.signInWithGoogle(grant), 'google');
  });
}
