import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

/** Decorative: the row's label and bold text also say that it is unread. */
export function UnreadDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
