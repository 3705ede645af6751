/** The Socket.IO events of the server. OpenAPI does not describe them. */

import type { NotificationType } from '@/constants/notificationTypes';

export type RecordType = 'workspace' | 'user' | 'broker' | 'deal' | 'thread' | 'funded_deal';

/** Some notifications by id, or all up to a time. */
export type NotificationSelection = { ids: string[] } | { createdTo: string };

export interface SocketEvents {
  /** Events may have been missed before this one. */
  connect: undefined;
  'ai:token': { threadId: string; messageId: string; index: number; text: string };
  'ai:done': { threadId: string; messageId: string };
  'notification:new': {
    id: string;
    type: NotificationType;
    targetType: 'deal' | 'thread' | 'payment';
    targetId: string;
  };
  'notification:read': NotificationSelection;
  'notification:cleared': NotificationSelection;
  'record:changed': { type: RecordType; id: string };
}

export type SocketEventName = keyof SocketEvents;
