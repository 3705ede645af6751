import type { AxiosInstance } from 'axios';

import { createEmitter } from '@/lib/emitter';

import { toApiError } from './errors';
import { createHttpClient } from './http';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

/** Tracks whether the server responds, whatever the network state, and probes it while offline. */
export class Reachability {
  private readonly http: AxiosInstance;
  private readonly changes = createEmitter<boolean>();
  private offline = false;
  private isStopped = false;
  private probeDelayMs = FIRST_PROBE_DELAY_MS;
  private probeTimer?: ReturnType<typeof setTimeout>;

  constructor(apiUrl: string) {
    this.http = createHttpClient(apiUrl);
  }

  isOffline = () => this.offline;

  /** The listener receives `isOffline` after each change. */
  subscribe = this.changes.subscribe;

  /** Updates the state from every response and error of `http`. */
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
    this.isStopped = true;
    clearTimeout(this.probeTimer);
  }

  private setOffline(offline: boolean) {
    clearTimeout(this.probeTimer);
    if (offline && !this.isStopped) this.probeTimer = setTimeout(this.probe, this.probeDelayMs);
    this.probeDelayMs = offline
      ? Math.min(this.probeDelayMs * 2, MAX_PROBE_DELAY_MS)
      : FIRST_PROBE_DELAY_MS;
    if (offline === this.offline) return;
    this.offline = offline;
    this.changes.emit(offline);
  }
}
