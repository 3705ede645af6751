import { type AxiosInstance, isAxiosError } from 'axios';

import { type ApiError, toApiError } from './errors';

export const SESSION_EXPIRED_ERROR: ApiError = { code: 'session_expired', status: 401 };

/** One account's authenticated HTTP client. Its access token lives only in memory. */
export interface AccountClient {
  http: AxiosInstance;
  getAccessToken(): Promise<string>;
  /** Supersedes a refresh in flight. After `undefined`, the next request refreshes. */
  setAccessToken(accessToken: string | undefined): void;
  /** Replaces a token that the server refused. All callers share one request. */
  renewAccessToken(refusedToken: string): Promise<string>;
  /** Makes every later request fail without reaching the server. */
  close(): void;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The token that the request was sent with. */
    accessToken?: string;
    isRetry?: boolean;
  }
}

/**
 * `http` is an instance that no other account uses. `requestAccessToken` exchanges the stored
 * refresh token, and must store nothing once its `signal` is aborted.
 */
export function createAccountClient(
  http: AxiosInstance,
  requestAccessToken: (signal: AbortSignal) => Promise<string>,
): AccountClient {
  let accessToken: string | undefined;
  let pendingRefresh: Promise<string> | undefined;
  let refreshController = new AbortController();
  let isClosed = false;

  async function refreshAccessToken(signal: AbortSignal): Promise<string> {
    const [result] = await Promise.allSettled([requestAccessToken(signal)]);
    if (signal.aborted) return getAccessToken();
    pendingRefresh = undefined;
    // An axios error would reach the interceptor below, which would retry the refresh request.
    if (result.status === 'rejected') throw toApiError(result.reason);
    accessToken = result.value;
    return accessToken;
  }

  async function getAccessToken() {
    if (isClosed) throw SESSION_EXPIRED_ERROR;
    if (accessToken) return accessToken;
    pendingRefresh ??= refreshAccessToken(refreshController.signal);
    return pendingRefresh;
  }

  function setAccessToken(token: string | undefined) {
    refreshController.abort();
    refreshController = new AbortController();
    pendingRefresh = undefined;
    accessToken = token;
  }

  function renewAccessToken(refusedToken: string) {
    if (accessToken === refusedToken) accessToken = undefined;
    return getAccessToken();
  }

  function close() {
    isClosed = true;
    setAccessToken(undefined);
  }

  http.interceptors.request.use(async (config) => {
    config.accessToken = await getAccessToken();
    config.headers.setAuthorization(`Bearer ${config.accessToken}`);
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const { config } = error;
    if (!config?.accessToken || config.isRetry) throw error;
    await renewAccessToken(config.accessToken);
    return http.request({ ...config, isRetry: true });
  });

  return { http, getAccessToken, setAccessToken, renewAccessToken, close };
}
