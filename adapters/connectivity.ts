import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/adapters/connectivity';

// By default NetInfo polls a Google address. The app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) => NetInfo.addEventListener(() => listener()),
};
