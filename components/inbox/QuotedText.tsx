import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { TextBody } from './TextBody';

/** The bar at the left stands for the first level of ">" marks. */
export function QuotedText({ text }: { text: string }) {
  return (
    <View style={useStyles().quotation}>
      <TextBody isMuted text={text.replace(/^> ?/gm, '')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderColor: colors.chartBar,
  },
}));
