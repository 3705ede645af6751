import type { Tone } from './colors';

/** In the order of Settings. */
export const NOTIFICATION_TYPES = {
  status_change: {
    label: 'Status change',
    pluralLabel: 'Status changes',
    icon: 'swap-horizontal',
    tone: 'teal',
  },
  mention: { label: 'Mention', pluralLabel: 'Mentions', icon: 'at', tone: 'purple' },
  broker_reply: {
    label: 'Broker reply',
    pluralLabel: 'Broker replies',
    icon: 'mail-outline',
    tone: 'blue',
  },
  ach_return: {
    label: 'ACH return',
    pluralLabel: 'ACH returns',
    icon: 'arrow-undo-outline',
    tone: 'red',
  },
} as const satisfies Record<
  string,
  { label: string; pluralLabel: string; icon: string; tone: Tone }
>;

export type NotificationType = keyof typeof NOTIFICATION_TYPES;

/** The only text of an alert, because a locked phone shows it to anyone. */
export const ALERT_TEXT = 'New activity in your workspace';
