import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, CardGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SPACING } from '@/constants/layout';
import { NOTIFICATION_TYPES, type NotificationType } from '@/constants/notificationTypes';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';
import { selectNotifPrefs, setNotifPref } from '@/store/settingsSlice';

const TYPES = Object.keys(NOTIFICATION_TYPES) as NotificationType[];

/** Every type is listed whatever the role, because the choices apply to all accounts. */
export function AlertSettings() {
  const { deviceStore } = useRuntime();
  const preferences = useDeviceSelector(selectNotifPrefs);
  return (
    <>
      <PermissionHint />
      <CardGroup>
        {TYPES.map((type) => {
          const { pluralLabel, icon, tone } = NOTIFICATION_TYPES[type];
          return (
            <SwitchRow
              key={type}
              title={pluralLabel}
              leading={<IconTile icon={icon} tone={tone} />}
              isOn={preferences[type]}
              onChange={(isOn) => deviceStore.dispatch(setNotifPref({ type, isOn }))}
            />
          );
        })}
      </CardGroup>
      <AppText variant="caption" color="textCaption">
        Alerts never show deal details on your lock screen. The Notifications tab always lists
        everything.
      </AppText>
    </>
  );
}

function PermissionHint() {
  const { permission, turnOnAlerts } = useAlertPermission();
  if (!permission || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Card style={styles.hint}>
      <View style={styles.hintRow}>
        <IconTile icon="notifications-off-outline" tone="amber" />
        <View style={styles.hintText}>
          <AppText variant="bodyStrong">Alerts are off on this phone</AppText>
          <AppText variant="caption" color="textCaption">
            {isDenied
              ? 'In your phone’s settings, choose Tranche, then Notifications, and allow them.'
              : 'Allow them to hear about new activity while you’re away from the app.'}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        label={isDenied ? 'Open phone settings' : 'Allow alerts'}
        onPress={turnOnAlerts}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.md },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hintText: { flex: 1 },
});
