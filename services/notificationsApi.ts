import type { NotificationSelection } from '@/lib/api/socketEvents';

import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { Page, Schemas } from './types';

export type Notification = Schemas['NotificationRead'];

export const NOTIFICATION_LIST_TAG = { type: 'Notification', id: LIST_ID } as const;

/** One notification, or all up to the newest that the user has seen. */
export type NotificationScope = { id: string } | { createdTo: string };

const buildRequest = (action: 'read' | 'clear', scope: NotificationScope) =>
  'id' in scope
    ? { method: 'POST', url: `/notifications/${scope.id}/${action}` }
    : { method: 'POST', url: `/notifications/${action}`, data: scope };

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<Notification>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: [NOTIFICATION_LIST_TAG],
    }),
    getNotificationSummary: build.query<Schemas['NotificationSummary'], void>({
      query: () => ({ url: '/notifications/summary' }),
      providesTags: [NOTIFICATION_LIST_TAG],
    }),
    getNotification: build.query<Notification, { notificationId: string }>({
      query: ({ notificationId }) => ({ url: `/notifications/${notificationId}` }),
    }),
    markNotificationsRead: build.mutation<unknown, NotificationScope>({
      query: (scope) => buildRequest('read', scope),
      invalidatesTags: [NOTIFICATION_LIST_TAG],
    }),
    clearNotifications: build.mutation<unknown, NotificationScope>({
      query: (scope) => buildRequest('clear', scope),
      invalidatesTags: [NOTIFICATION_LIST_TAG],
    }),
  }),
});

export function isSelected(notification: Notification, selection: NotificationSelection) {
  return 'ids' in selection
    ? selection.ids.includes(notification.id)
    : Date.parse(notification.createdAt) <= Date.parse(selection.createdTo);
}

/** Applies a change to every loaded page, since a refetch of a long list skips some of them. */
export function updateListedNotifications(
  selection: NotificationSelection,
  change: { read: true } | { cleared: true },
) {
  return notificationsApi.util.updateQueryData('listNotifications', undefined, ({ pages }) => {
    for (const notification of pages.flatMap((page) => page.items)) {
      if (isSelected(notification, selection)) Object.assign(notification, change);
    }
  });
}

export const {
  useClearNotificationsMutation,
  useGetNotificationQuery,
  useGetNotificationSummaryQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
