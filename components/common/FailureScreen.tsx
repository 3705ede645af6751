import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { StateMessage } from './StateMessage';

type FailureScreenProps = ComponentProps<typeof StateMessage> & { footer?: ReactNode };

/** A StateMessage that replaces the whole app, navigation included. */
export function FailureScreen({ footer, ...messageProps }: FailureScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <StateMessage tone="amber" {...messageProps} />
        {footer}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
}));
