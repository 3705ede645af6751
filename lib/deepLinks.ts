import type { NotificationType } from '@/constants/notificationTypes';

import { DEAL_SECTIONS, type StackParamList } from './navigation';

/** A screen that a link or a notification opens. */
export type TargetRoute = {
  [Name in 'Deal' | 'Thread' | 'FundedDeal']: { name: Name; params: StackParamList[Name] };
}['Deal' | 'Thread' | 'FundedDeal'];

export type LinkTarget =
  | { type: 'route'; route: TargetRoute }
  | { type: 'notification'; notificationId: string }
  | { type: 'unavailable'; reason: 'account' | 'address' };

/** Without `accountId` and `workspaceId`, a link opens in the current account. */
export interface DeepLink {
  target: LinkTarget;
  accountId?: string;
  workspaceId?: string;
}

const LINK_PATTERN = /^tranche:\/+(deals|threads|funded-deals|notifications)\/([^?#]*)\??([^#]*)/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

function buildTarget(collection: string, id: string, query: URLSearchParams): LinkTarget {
  if (!UUID_PATTERN.test(id)) return { type: 'unavailable', reason: 'address' };
  switch (collection) {
    case 'deals': {
      const section = DEAL_SECTIONS.find((name) => name === query.get('section'));
      return { type: 'route', route: { name: 'Deal', params: { dealId: id, section } } };
    }
    case 'threads':
      return { type: 'route', route: { name: 'Thread', params: { threadId: id } } };
    case 'funded-deals': {
      const paymentId = query.get('payment')?.match(UUID_PATTERN)?.[0];
      return { type: 'route', route: { name: 'FundedDeal', params: { dealId: id, paymentId } } };
    }
    default:
      return { type: 'notification', notificationId: id };
  }
}

/**
 * Reads `tranche://deals/ID?section=`, `threads/ID`, `funded-deals/DEAL_ID?payment=` and
 * `notifications/ID`, each with an optional `workspace` or `account`. Returns undefined for any
 * other URL, such as the redirect of Google sign-in.
 */
export function parseDeepLink(url: string): DeepLink | undefined {
  const [, collection, id = '', queryText] = url.toLowerCase().match(LINK_PATTERN) ?? [];
  if (!collection) return undefined;
  const query = new URLSearchParams(queryText);
  return {
    target: buildTarget(collection, id.replace(/\/$/, ''), query),
    accountId: query.get('account') ?? undefined,
    workspaceId: query.get('workspace') ?? undefined,
  };
}

interface NotificationTarget {
  type: NotificationType;
  targetType: 'deal' | 'thread' | 'payment';
  targetId: string;
  dealId: string | null;
}

export function getNotificationRoute(notification: NotificationTarget): TargetRoute {
  const { type, targetType, targetId, dealId } = notification;
  if (targetType === 'thread') return { name: 'Thread', params: { threadId: targetId } };
  if (targetType === 'payment' && dealId) {
    return { name: 'FundedDeal', params: { dealId, paymentId: targetId } };
  }
  const section = type === 'mention' ? 'activity' : undefined;
  return { name: 'Deal', params: { dealId: targetId, section } };
}
