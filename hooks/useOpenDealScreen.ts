import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackNavigation } from '@/lib/navigation';

/** Opens a deal's other screen. If the user came from it, goes back, so the stack cannot grow. */
export function useOpenDealScreen(name: 'Deal' | 'FundedDeal', dealId: string) {
  const navigation = useNavigation<StackNavigation>();
  return useCallback(() => {
    const previousRoute = navigation.getState().routes.at(-2);
    const previousParams = previousRoute?.params as { dealId?: string } | undefined;
    if (previousRoute?.name === name && previousParams?.dealId === dealId) navigation.goBack();
    else navigation.push(name, { dealId });
  }, [dealId, name, navigation]);
}
