import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** A `status` is also announced. An `alert` is not, because its message may count down. */
  role?: 'status' | 'alert';
}

/** A tinted message beside content that is still usable. */
export function Notice({
  message,
  icon = 'information-circle',
  tone = 'amber',
  role,
}: NoticeProps) {
  const backgroundColor = useColors().tones[tone].tint;
  useAnnouncement(role === 'status' ? message : undefined);
  return (
    <View role={role} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1 },
});
