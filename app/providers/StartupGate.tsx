import Ionicons from '@expo/vector-icons/Ionicons';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useDeviceSelector } from '@/hooks/useStores';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the saved accounts are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({
    ...Ionicons.font,
    Outfit_400Regular,
    Outfit_500Medium,
    Outfit_600SemiBold,
    Poppins_600SemiBold,
  });
  const isLoadingAccounts = useDeviceSelector((state) => state.accounts.loadStatus === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isLoadingAccounts;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
