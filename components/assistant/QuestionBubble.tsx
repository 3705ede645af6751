import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

export function QuestionBubble({ content }: { content: string }) {
  return (
    <View style={useStyles().bubble}>
      <AppText selectable color="onPrimary">
        {content}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
}));
