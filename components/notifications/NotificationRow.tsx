import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { CardSlice } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { UnreadDot } from '@/components/common/UnreadDot';
import { SPACING } from '@/constants/layout';
import { NOTIFICATION_TYPES } from '@/constants/notificationTypes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatTime } from '@/lib/format/dates';
import { playLightHaptic } from '@/lib/haptics';
import type { Notification } from '@/services/notificationsApi';

const CLEAR_ACTION_WIDTH = 88;
const CLEAR_THRESHOLD = 64;
const ACCESSIBILITY_ACTIONS = [{ name: 'clear', label: 'Clear' }];

interface NotificationRowProps {
  notification: Notification;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onOpen(notification: Notification): void;
  onClear(scope: { id: string }): void;
}

export const NotificationRow = memo(function NotificationRow(props: NotificationRowProps) {
  const { notification, isFirstOfDay, isLastOfDay, onOpen, onClear } = props;
  const styles = useStyles();
  const { id, title, read } = notification;
  const { label, icon, tone } = NOTIFICATION_TYPES[notification.type];
  const time = formatTime(notification.createdAt);

  function clearRow() {
    playLightHaptic();
    onClear({ id });
  }

  const renderClearAction = () => (
    <View aria-hidden style={styles.clearAction}>
      <Icon name="close-circle-outline" color="onHeader" />
      <AppText variant="captionStrong" color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Clear
      </AppText>
    </View>
  );

  return (
    <CardSlice isFirst={isFirstOfDay} isLast={isLastOfDay}>
      <Swipeable
        rightThreshold={CLEAR_THRESHOLD}
        renderRightActions={renderClearAction}
        onSwipeableWillOpen={clearRow}
        overshootRight={false}
        childrenContainerStyle={styles.surface}
      >
        {/* Touchable would dim the text for the whole of a swipe. */}
        <Pressable
          role="button"
          aria-label={`${read ? '' : 'Unread. '}${title}. ${label}, ${time}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={clearRow}
          onPress={() => onOpen(notification)}
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
        >
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant={read ? 'body' : 'bodyStrong'}>{title}</AppText>
            <AppText variant="caption" color="textCaption">
              {label} · {time}
            </AppText>
          </View>
          {!read && <UnreadDot />}
        </Pressable>
      </Swipeable>
    </CardSlice>
  );
});

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  pressedRow: { backgroundColor: colors.inputBackground },
  text: { flex: 1, gap: 2 },

  clearAction: {
    width: CLEAR_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
}));
