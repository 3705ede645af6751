import { type AxiosInstance, isAxiosError } from 'axios';

import { toApiError } from './errors';

export type SessionEndReason = 'account_deactivated' | 'session_expired';

interface AccountClientOptions {
  /** An instance that no other account uses. */
  http: AxiosInstance;
  /** Exchanges the stored refresh token for a new access token. */
  requestAccessToken(): Promise<string>;
  onSessionEnd(reason: SessionEndReason): void;
}

/** One account's authenticated HTTP client. Its access token lives only in memory. */
export interface AccountClient {
  http: AxiosInstance;
  getAccessToken(): Promise<string>;
  setAccessToken(accessToken: string): void;
  /** Replaces a token that the server refused. All callers share one request. */
  renewAccessToken(refusedToken: string): Promise<string>;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The token that the request was sent with. */
    accessToken?: string;
    isRetry?: boolean;
  }
}

export function createAccountClient(options: AccountClientOptions): AccountClient {
  const { http, requestAccessToken, onSessionEnd } = options;
  let accessToken: string | undefined;
  let pendingRefresh: Promise<string> | undefined;

  async function refreshAccessToken() {
    try {
      accessToken = await requestAccessToken();
      return accessToken;
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'account_deactivated' || code === 'session_expired') onSessionEnd(code);
      // An axios error would reach the interceptor below, which would retry the refresh request.
      throw toApiError(error);
    }
  }

  async function getAccessToken() {
    if (accessToken) return accessToken;
    pendingRefresh ??= refreshAccessToken().finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  }

  function renewAccessToken(refusedToken: string) {
    if (accessToken === refusedToken) accessToken = undefined;
    return getAccessToken();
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

  return {
    http,
    getAccessToken,
    renewAccessToken,
    setAccessToken: (token) => (accessToken = token),
  };
}
