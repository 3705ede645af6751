import type { AxiosInstance } from 'axios';

import type { NotificationType } from '@/constants/notificationTypes';
import type { AccountSocket } from '@/lib/api/accountSocket';

/** Identifiers only. */
export interface PushMessage {
  accountId: string;
  notificationId: string;
  type: NotificationType;
  targetId: string;
}

export type PushHandler = (message: PushMessage) => Promise<void>;

/** Reports each new notification of the registered accounts once. */
export interface PushGateway {
  register(accountId: string): Promise<void>;
  unregister(accountId: string): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: PushHandler): () => void;
}

/** What the app gives a gateway. */
export interface PushEnvironment {
  getHttp(accountId: string): AxiosInstance;
  getSocket(accountId: string): Pick<AccountSocket, 'on'>;
  /** Resolves when the saved accounts are registered. */
  loaded: Promise<unknown>;
}
