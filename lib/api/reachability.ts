import type { AxiosInstance } from 'axios';

import { toApiError } from './errors';
import { createHttpClient } from './http';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

/** Tracks whether the server answers, whatever the radio says, and probes it while it does not. */
export class Reachability {
  private readonly http: AxiosInstance;
  private readonly listeners = new Set<(isOffline: boolean) => void>();
  private offline = false;
  private stopped = false;
  private probeDelayMs = FIRST_PROBE_DELAY_MS;
  private probeTimer?: ReturnType<typeof setTimeout>;

  constructor(apiUrl: string) {
    this.http = createHttpClient(apiUrl);
  }

  isOffline = () => this.offline;

  subscribe = (listener: (isOffline: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Draws conclusions from every response that `http` receives. */
  observe(http: AxiosInstance): AxiosInstance {
    http.interceptors.response.use(
      (response) => {
        this.setOffline(false);
        return response;
      },
      (error: unknown) => {
        const { code, status } = toApiError(error);
        // One failing route does not mean offline: each return to online would refetch it at once.
        if (code === 'offline' || code === 'timeout' || status === 503) void this.probe();
        throw error;
      },
    );
    return http;
  }

  probe = async () => {
    try {
      await this.http.get('/health');
      this.setOffline(false);
    } catch {
      this.setOffline(true);
    }
  };

  stop() {
    this.stopped = true;
    clearTimeout(this.probeTimer);
  }

  private setOffline(offline: boolean) {
    clearTimeout(this.probeTimer);
    if (offline && !this.stopped) this.probeTimer = setTimeout(this.probe, this.probeDelayMs);
    this.probeDelayMs = offline
      ? Math.min(this.probeDelayMs * 2, MAX_PROBE_DELAY_MS)
      : FIRST_PROBE_DELAY_MS;
    if (offline === this.offline) return;
    this.offline = offline;
    this.listeners.forEach((listener) => listener(offline));
  }
}
