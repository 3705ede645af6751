import { toApiError } from '@/lib/api/errors';

import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

/** Emails a code. One that was sent a moment ago is still valid, so that counts as sent. */
export function useCodeRequest(onSent: (email: string, resendInSeconds: number) => void) {
  const { authApi } = useRuntime();
  return useAsyncAction(async (email: string) => {
    try {
      onSent(email, (await authApi.requestCode({ email })).resendInSeconds);
    } catch (error) {
      const { code, retryAfterSeconds = 0 } = toApiError(error);
      if (code !== 'code_recently_sent') throw error;
      onSent(email, retryAfterSeconds);
    }
  });
}
