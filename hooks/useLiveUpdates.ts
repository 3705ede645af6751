import { useEffect, useMemo } from 'react';

import type { SocketEvents } from '@/lib/api/socketEvents';
import { createBatcher } from '@/lib/batcher';
import { api, LIST_ID, TAG_TYPES } from '@/services/api';
import { NOTIFICATION_LIST_TAG, updateListedNotifications } from '@/services/notificationsApi';

import { useProfile } from './useProfile';
import { useAdapters } from './useRuntime';
import { useSocketEvent } from './useSocketEvent';
import { useAccountDispatch } from './useStores';

type TagType = (typeof TAG_TYPES)[number];
type Tag = TagType | { type: TagType; id: string };

const getRecordTags = (type: TagType, id: string): Tag[] => [
  { type, id },
  { type, id: LIST_ID },
];

function getChangedTags({ type, id }: SocketEvents['record:changed'], userId?: string): Tag[] {
  switch (type) {
    case 'deal':
      return getRecordTags('Deal', id);
    case 'thread':
      return getRecordTags('Thread', id);
    case 'funded_deal':
      return getRecordTags('FundedDeal', id);
    case 'broker':
      // Deals show their broker's name.
      return [...getRecordTags('Broker', id), 'Deal'];
    case 'user':
      return id === userId ? [...TAG_TYPES] : getRecordTags('User', id);
    case 'workspace':
      // Its time zone and risk limits affect most figures.
      return [...TAG_TYPES];
    default:
      // A newer server can send types that this version does not show.
      return [];
  }
}

/** Keeps the current account's open screens up to date with its socket's events. */
export function useLiveUpdates() {
  const dispatch = useAccountDispatch();
  const { appState } = useAdapters();
  const userId = useProfile()?.user.id;

  const staleTags = useMemo(
    () =>
      createBatcher<Tag>((tags) => {
        // The return to the foreground refetches everything.
        if (appState.getStatus() !== 'background') dispatch(api.util.invalidateTags(tags));
      }),
    [appState, dispatch],
  );
  useEffect(() => staleTags.cancel, [staleTags]);

  useSocketEvent('connect', () => staleTags.add(TAG_TYPES));
  useSocketEvent('record:changed', (change) => staleTags.add(getChangedTags(change, userId)));
  useSocketEvent('notification:new', () => staleTags.add([NOTIFICATION_LIST_TAG]));
  useSocketEvent('notification:read', (selection) => {
    dispatch(updateListedNotifications(selection, { read: true }));
    staleTags.add([NOTIFICATION_LIST_TAG]);
  });
  useSocketEvent('notification:cleared', (selection) => {
    dispatch(updateListedNotifications(selection, { cleared: true }));
    staleTags.add([NOTIFICATION_LIST_TAG]);
  });
}
