import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';

/** Passes on every prop, because on Android a scroll view becomes the child of this control. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const colors = useColors();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
