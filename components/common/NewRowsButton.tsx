import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Floats over a scrolled list whose start has changed. An inverted list starts at the bottom. */
export function NewRowsButton({ isInverted, onPress }: { isInverted: boolean; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, isInverted ? styles.bottom : styles.top]}>
      <Icon name={isInverted ? 'arrow-down' : 'arrow-up'} size={16} color="onPrimary" />
      <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        New updates
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 14px rgba(11, 16, 35, 0.3)',
  },
  top: { top: SPACING.sm },
  bottom: { bottom: SPACING.sm },
}));
