import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';

import type { AccountClient } from './accountClient';
import type { SocketEventName, SocketEvents } from './socketEvents';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** The refusals that a refresh resolves, with a new token or with the end of the session. */
const TOKEN_REFUSALS = ['invalid_token', 'session_expired', 'account_deactivated'];

interface AccountSocketOptions {
  apiUrl: string;
  getClient(): AccountClient;
  /** The network or the server process ended a working connection. */
  onConnectionLost(): void;
}

/** Doubles with each attempt. The random part spreads the reconnects after a server restart. */
export function getRetryDelay(attemptCount: number, random = Math.random()): number {
  const limit = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return (limit * (1 + random)) / 2;
}

/** One account's connection. Between `open` and `close` it reconnects after every failure. */
export class AccountSocket {
  private readonly socket: Socket;
  private isOpen = false;
  private attemptCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private sentToken?: string;

  constructor(private readonly options: AccountSocketOptions) {
    const { origin, pathname } = new URL(options.apiUrl);
    this.socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      // The library does not retry after a refusal or a server disconnect, so this class does.
      reconnection: false,
      timeout: REQUEST_TIMEOUT_MS,
      auth: (sendAuth) => void this.authenticate(sendAuth),
    });
    this.socket.on('connect', () => (this.attemptCount = 0));
    this.socket.on('connect_error', (error) => void this.handleConnectError(error));
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io client disconnect') return;
      if (reason !== 'io server disconnect') options.onConnectionLost();
      this.scheduleRetry();
    });
  }

  /** Returns a function that removes `listener`. Listeners outlast reconnects. */
  on<Name extends SocketEventName>(name: Name, listener: (payload: SocketEvents[Name]) => void) {
    this.socket.on<string>(name, listener);
    return () => void this.socket.off<string>(name, listener);
  }

  isConnected() {
    return this.socket.connected;
  }

  open() {
    if (this.isOpen) return;
    this.isOpen = true;
    this.socket.connect();
  }

  close() {
    this.isOpen = false;
    this.attemptCount = 0;
    this.cancelRetry();
    this.socket.disconnect();
  }

  /** Ends the wait for the next attempt, if there is one. */
  retryNow() {
    if (!this.retryTimer) return;
    this.cancelRetry();
    this.socket.connect();
  }

  private async authenticate(sendAuth: (auth: object) => void) {
    const { engine } = this.socket.io;
    const token = await this.options
      .getClient()
      .getAccessToken()
      .catch(() => undefined);
    // A connection that replaced this one meanwhile authenticates by itself.
    if (!this.isOpen || this.socket.io.engine !== engine) return;
    this.sentToken = token;
    sendAuth({ token });
  }

  private async handleConnectError({ message }: Error) {
    if (this.sentToken && TOKEN_REFUSALS.includes(message)) {
      // After a failed refresh, the next attempt asks again.
      await this.options
        .getClient()
        .renewAccessToken(this.sentToken)
        .catch(() => undefined);
    }
    this.scheduleRetry();
  }

  private scheduleRetry() {
    if (!this.isOpen || this.retryTimer) return;
    this.retryTimer = setTimeout(() => this.retryNow(), getRetryDelay(this.attemptCount++));
  }

  private cancelRetry() {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
