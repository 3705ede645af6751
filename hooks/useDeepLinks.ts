import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { type LinkTarget, parseDeepLink } from '@/lib/deepLinks';
import type { TabName, TabParamList } from '@/lib/navigation';
import type { Runtime } from '@/store/runtime';

import { usePermission } from './useProfile';
import { useRuntime } from './useRuntime';
import { useDeviceSelector } from './useStores';

/**
 * Queues the links and alert taps that open the app. This is an effect, and not a part of the
 * runtime, because Android can start the runtime for a background task long before the launch.
 */
export function useIncomingLinks({ adapters, deepLinks }: Runtime) {
  useEffect(
    () =>
      adapters.links.subscribe((url) => {
        const link = parseDeepLink(url);
        if (link) deepLinks.open(link);
      }),
    [adapters, deepLinks],
  );
  useEffect(
    () =>
      adapters.notificationDisplay.subscribeToTaps(({ accountId, notificationId }) =>
        deepLinks.open({ accountId, target: { type: 'notification', notificationId } }),
      ),
    [adapters, deepLinks],
  );
}

/** The tab whose list belongs behind `target`. */
function getTabName(target: LinkTarget, hasFundingTab: boolean): TabName {
  if (target.type === 'notification') return 'NotificationsTab';
  const routeName = target.type === 'route' ? target.route.name : undefined;
  if (routeName === 'Thread') return 'InboxTab';
  return routeName === 'FundedDeal' && hasFundingTab ? 'FundingTab' : 'CasesTab';
}

/** Opens the queued links of the current account. For the component that renders the tabs. */
export function useLinkNavigation() {
  const { deepLinks } = useRuntime();
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const accountId = useDeviceSelector((state) => state.accounts.currentAccountId);
  const hasFundingTab = usePermission('access_funding');

  const openTarget = useEffectEvent((target: LinkTarget) =>
    navigation.navigate(getTabName(target, hasFundingTab), {
      screen: 'Link',
      params: { target },
      initial: false,
    }),
  );
  useEffect(() => {
    if (accountId) return deepLinks.subscribe(accountId, (target) => openTarget(target));
  }, [accountId, deepLinks]);
}
