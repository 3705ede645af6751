import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileButton } from '@/components/profile/ProfileButton';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useProfile } from '@/hooks/useProfile';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** HeaderButtons, before the profile button. */
  actions?: ReactNode;
  /** A second row, such as a SearchField. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const profile = useProfile();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {profile?.workspace.name}
          </AppText>
        </View>
        {actions}
        <ProfileButton />
      </View>
      {children && <View style={styles.row}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingTop: 6, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
