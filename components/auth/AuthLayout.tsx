import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

/** Keeps the button under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A HeaderButton. */
  action?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, action, children }: AuthLayoutProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <LinearGradient colors={[colors.header, colors.headerEnd]} style={styles.header}>
          <View style={styles.brand}>
            <BrandMark size={40} />
            <AppText variant="heading" color="onHeader" style={styles.brandName}>
              Tranche
            </AppText>
            {action}
          </View>
          <AppText role="heading" variant="title" color="onHeader" style={styles.title}>
            {title}
          </AppText>
          <AppText color="onHeaderMuted">{subtitle}</AppText>
        </LinearGradient>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  header: {
    padding: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: SPACING.xl },
  brandName: { flex: 1 },
  title: { fontSize: 26, lineHeight: 36 },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
