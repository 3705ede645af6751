import { View } from 'react-native';

import { PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDate, formatDay, formatTime } from '@/lib/format/dates';

import { AppText } from './AppText';
import { Icon } from './Icon';

function describeSavedData(savedAt: number) {
  const time =
    formatDay(savedAt) === 'Today' ? `at ${formatTime(savedAt)}` : `on ${formatDate(savedAt)}`;
  return ` Updated ${time}.`;
}

export function OfflineBanner({ savedAt }: { savedAt?: number }) {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="amber" />
      <AppText
        variant="captionStrong"
        tone="amber"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        You’re offline.{savedAt ? describeSavedData(savedAt) : ''}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.amber.tint,
  },
  text: { flex: 1 },
}));
