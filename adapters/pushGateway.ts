/**
 * Push without a vendor. A running app receives a notification on its socket. A suspended one
 * polls in a background task, at times that the system chooses.
 */

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type {
  PushEnvironment,
  PushGateway,
  PushHandler,
  PushMessage,
} from '@/lib/adapters/pushGateway';
import type { KeyValueStorage } from '@/lib/adapters/storage';
import type { SocketEvents } from '@/lib/api/socketEvents';
import { getId } from '@/lib/records';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Page, Schemas } from '@/services/types';

export const POLL_TASK_NAME = 'poll-notifications';
const POLL_INTERVAL_MINUTES = 15;
const POLL_PAGE_SIZE = 100;
const MAX_KNOWN_ID_COUNT = 2 * POLL_PAGE_SIZE;

/** The notifications delivered to an account, in a file, so that a restart repeats no alert. */
interface DeliveryLog {
  /** The newest `createdAt` that a poll has seen, in milliseconds. Absent before the first poll. */
  polledUpTo?: number;
  /** Newest first. */
  knownIds: string[];
}

const getLogKey = (accountId: string) => `push.${accountId}`;

/** Call this while the entry module loads: the system may start the app only to run the task. */
export function createPushGateway(
  { getHttp, getSocket, loaded }: PushEnvironment,
  files: KeyValueStorage,
): PushGateway {
  const handlers = new Set<PushHandler>();
  const unsubscribersByAccountId = new Map<string, (() => void)[]>();
  /** Orders the log updates of sockets and polls, and the task's registration. */
  const enqueue = createSerialQueue();

  async function readLog(accountId: string): Promise<DeliveryLog> {
    return JSON.parse((await files.getItem(getLogKey(accountId))) ?? '{"knownIds":[]}');
  }

  function writeLog(accountId: string, log: DeliveryLog, newIds: string[]) {
    const knownIds = [...new Set([...newIds, ...log.knownIds])].slice(0, MAX_KNOWN_ID_COUNT);
    return files.setItem(getLogKey(accountId), JSON.stringify({ ...log, knownIds }));
  }

  async function deliverMessage(
    accountId: string,
    { id, type, targetId }: SocketEvents['notification:new'],
  ) {
    const message: PushMessage = { accountId, notificationId: id, type, targetId };
    await Promise.all([...handlers].map((handler) => handler(message)));
  }

  function updateLog(accountId: string, update: (log: DeliveryLog) => Promise<void>) {
    return enqueue(async () => {
      if (unsubscribersByAccountId.has(accountId)) await update(await readLog(accountId));
    });
  }

  function receiveEvent(accountId: string, event: SocketEvents['notification:new']) {
    return updateLog(accountId, async (log) => {
      if (log.knownIds.includes(event.id)) return;
      await deliverMessage(accountId, event);
      await writeLog(accountId, log, [event.id]);
    });
  }

  async function pollAccount(accountId: string) {
    const { data } = await getHttp(accountId).get<Page<Schemas['NotificationRead']>>(
      '/notifications',
      { params: { limit: POLL_PAGE_SIZE } },
    );
    await updateLog(accountId, async (log) => {
      // The first poll only records what was there before the sign-in.
      const startTime = log.polledUpTo ?? Infinity;
      const newItems = data.items.filter(
        ({ id, read, createdAt }) =>
          !read && Date.parse(createdAt) >= startTime && !log.knownIds.includes(id),
      );
      for (const item of newItems) await deliverMessage(accountId, item);
      const times = data.items.map(({ createdAt }) => Date.parse(createdAt));
      const polledUpTo = Math.max(log.polledUpTo ?? 0, ...times);
      await writeLog(accountId, { ...log, polledUpTo }, data.items.map(getId));
    });
  }

  TaskManager.defineTask(POLL_TASK_NAME, async () => {
    await loaded;
    const results = await Promise.allSettled([...unsubscribersByAccountId.keys()].map(pollAccount));
    const { Failed, Success } = BackgroundTask.BackgroundTaskResult;
    return results.some(({ status }) => status === 'rejected') ? Failed : Success;
  });

  return {
    async register(accountId) {
      if (unsubscribersByAccountId.has(accountId)) return;
      const socket = getSocket(accountId);
      // The next poll delivers what a failed one missed.
      const pollIgnoringErrors = () => pollAccount(accountId).catch(() => undefined);
      unsubscribersByAccountId.set(accountId, [
        socket.on('connect', pollIgnoringErrors),
        socket.on('notification:new', (event) =>
          receiveEvent(accountId, event).catch(pollIgnoringErrors),
        ),
      ]);
      await enqueue(() =>
        BackgroundTask.registerTaskAsync(POLL_TASK_NAME, {
          minimumInterval: POLL_INTERVAL_MINUTES,
        }),
      );
      await pollIgnoringErrors();
    },

    unregister(accountId) {
      unsubscribersByAccountId.get(accountId)?.forEach((unsubscribe) => unsubscribe());
      unsubscribersByAccountId.delete(accountId);
      return enqueue(async () => {
        await files.removeItem(getLogKey(accountId));
        if (unsubscribersByAccountId.size > 0) return;
        await BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME);
      });
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
