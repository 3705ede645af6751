import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useColors, useThemeName } from '@/hooks/useTheme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { background } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
