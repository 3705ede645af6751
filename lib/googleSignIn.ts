import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytes,
} from 'expo-crypto';

import type { AuthBrowser } from './adapters/authBrowser';
import type { ApiError } from './api/errors';

const VERIFIER_BYTE_COUNT = 32;

function createCodeVerifier(): string {
  const bytes = getRandomBytes(VERIFIER_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The S256 method of RFC 7636. */
async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Runs the browser leg of Google sign-in, and returns the body of `POST /auth/google`.
 * Another app that intercepts the code cannot redeem it, because it lacks the verifier.
 */
export async function requestGoogleCode(
  apiUrl: string,
  authBrowser: AuthBrowser,
  loginHint: string,
) {
  const codeVerifier = createCodeVerifier();
  const query = new URLSearchParams({
    codeChallenge: await computeCodeChallenge(codeVerifier),
    redirectUrl: authBrowser.getRedirectUrl(),
    ...(loginHint && { loginHint }),
  });
  const resultUrl = await authBrowser.open(`${apiUrl}/auth/google/start?${query}`);
  if (!resultUrl) throw { code: 'google_cancelled' } satisfies ApiError;
  const result = new URL(resultUrl).searchParams;
  const code = result.get('code');
  if (!code) throw { code: result.get('error') ?? 'google_failed' } satisfies ApiError;
  return { code, codeVerifier };
}
