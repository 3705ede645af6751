import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { playLightHaptic } from '@/lib/haptics';
import type { TabName } from '@/lib/navigation';

const TABS: Record<TabName, { label: string; icon: IconName; focusedIcon: IconName }> = {
  AssistantTab: { label: 'AI', icon: 'sparkles-outline', focusedIcon: 'sparkles' },
  CasesTab: { label: 'Cases', icon: 'briefcase-outline', focusedIcon: 'briefcase' },
  InboxTab: { label: 'Inbox', icon: 'mail-outline', focusedIcon: 'mail' },
  FundingTab: { label: 'Funding', icon: 'wallet-outline', focusedIcon: 'wallet' },
  NotificationsTab: {
    label: 'Notifications',
    icon: 'notifications-outline',
    focusedIcon: 'notifications',
  },
};

/** A screen's `tabBarBadge` option is its unread count. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, focusedIcon } = TABS[route.name as TabName];
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textCaption';
        const unreadCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function selectTab() {
          playLightHaptic();
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={isFocused ? focusedIcon : icon} size={24} color={color} />
            <AppText variant="tab" color={color} allowFontScaling={false} style={styles.label}>
              {label}
            </AppText>
            <CountBadge count={unreadCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  // "Notifications" is wider than a fifth of the smallest phone, so its tab takes more.
  label: { minWidth: 56, textAlign: 'center' },
  badge: { top: 3, left: '55%' },
}));
