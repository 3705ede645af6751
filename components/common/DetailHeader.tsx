import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsNarrow } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

const MAX_EXPANDED_LINE_COUNT = 8;

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** HeaderButtons. */
  actions?: ReactNode;
}

/** A tap on a truncated title shows the whole of it. */
export function DetailHeader({ title, subtitle, actions }: DetailHeaderProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.header}>
      <HeaderButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isNarrow ? 'subheading' : 'heading'}
          color="onHeader"
          numberOfLines={isExpanded ? MAX_EXPANDED_LINE_COUNT : 2}
          onPress={() => setIsExpanded(!isExpanded)}
          suppressHighlighting
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, marginLeft: SPACING.xs },
});
