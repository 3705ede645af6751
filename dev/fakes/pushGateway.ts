import type { PushEnvironment, PushGateway, PushMessage } from '@/lib/adapters/pushGateway';
import { createEmitter } from '@/lib/emitter';

/** Delivers a registered account's socket events at once, as a push vendor would. */
export function createFakePushGateway({ getSocket }: PushEnvironment): PushGateway {
  const messages = createEmitter<PushMessage>();
  const unsubscribersByAccountId = new Map<string, () => void>();
  return {
    async register(accountId) {
      const unsubscribe = getSocket(accountId).on('notification:new', ({ id, type, targetId }) =>
        messages.emit({ accountId, notificationId: id, type, targetId }),
      );
      unsubscribersByAccountId.set(accountId, unsubscribe);
    },
    async unregister(accountId) {
      unsubscribersByAccountId.get(accountId)?.();
      unsubscribersByAccountId.delete(accountId);
    },
    onReceive: messages.subscribe,
  };
}
