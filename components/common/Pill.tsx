import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="pill" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
