import Constants from 'expo-constants';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DetailHeader } from '@/components/common/DetailHeader';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AlertSettings } from '@/components/notifications/AlertSettings';
import { LockSetting } from '@/components/settings/LockSetting';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

export function SettingsScreen() {
  return (
    <Screen header={<DetailHeader title="Settings" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <SectionLabel>Security</SectionLabel>
          <LockSetting />
        </View>
        <View style={styles.section}>
          <SectionLabel>Notify me about</SectionLabel>
          <AlertSettings />
        </View>
        <AppText variant="caption" color="textCaption" style={styles.version}>
          Tranche {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: PAGE_MARGIN },
  section: { gap: SPACING.sm },
  version: { textAlign: 'center' },
});
