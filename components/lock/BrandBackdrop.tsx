import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/common/BrandMark';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

/** A full screen with the app's mark, `children` under it and `footer` at the bottom. */
export function BrandBackdrop({ children, footer }: { children?: ReactNode; footer?: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <LinearGradient colors={[colors.header, colors.headerEnd]} style={styles.fill}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={styles.center}>
          <BrandMark size={76} />
          {children}
        </View>
        {footer}
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
