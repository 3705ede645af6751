import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  /** With an icon, `label` is for screen readers only. */
  icon?: IconName;
  badgeCount?: number;
  disabled?: boolean;
  onPress(): void;
}

export function HeaderButton({
  label,
  icon,
  badgeCount = 0,
  disabled,
  onPress,
}: HeaderButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon ? (
        <Icon name={icon} size={22} color="onHeader" />
      ) : (
        <AppText
          variant="label"
          color="onHeader"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerControl,
  },
  label: { paddingHorizontal: SPACING.lg },
  badge: { top: -2, right: -2 },
}));
