import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/format/text';

export function LimitNotice({ remainingSeconds }: { remainingSeconds: number }) {
  const styles = useStyles();
  if (remainingSeconds === 0) return null;
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="hourglass-outline" size={18} tone="amber" />
      <AppText variant="label" tone="amber" style={styles.message}>
        You’ve used your 30 questions for this hour. Ask again in {formatDuration(remainingSeconds)}
        .
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.amber.tint,
  },
  message: { flex: 1 },
}));
