import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/useTheme';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A TabHeader or a DetailHeader. */
  header: ReactNode;
  /** The `fulfilledTimeStamp` of the screen's main query, for the offline banner. */
  savedAt?: number;
  /** Shrinks above the keyboard, so a Composer at its end stays in view. */
  children: ReactNode;
}

export function Screen({ header, savedAt, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {header}
        <OfflineBanner savedAt={savedAt} />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
}));
