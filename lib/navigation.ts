import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LinkTarget } from './deepLinks';

export type AuthParamList = {
  SignIn: undefined;
  Code: { email: string; resendInSeconds: number };
  Password: { email: string };
};

export const DEAL_SECTIONS = ['analysis', 'positions', 'documents', 'offers', 'activity'] as const;

export type DealSection = (typeof DEAL_SECTIONS)[number];

/** Each tab's stack has its own first screen, and all of the detail screens. */
export type StackParamList = {
  Assistant: { aiThreadId?: string } | undefined;
  Cases: undefined;
  Inbox: undefined;
  Funding: undefined;
  Notifications: undefined;

  AssistantHistory: undefined;
  Deal: { dealId: string; section?: DealSection };
  Document: {
    source: 'document' | 'attachment';
    id: string;
    name: string;
    contentType: string;
    sizeBytes: number;
  };
  FundedDeal: { dealId: string; paymentId?: string };
  Link: { target: LinkTarget };
  Settings: undefined;
  Thread: { threadId: string };
};

export type TabName = 'AssistantTab' | 'CasesTab' | 'InboxTab' | 'FundingTab' | 'NotificationsTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
