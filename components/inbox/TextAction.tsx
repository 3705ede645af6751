import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

interface TextActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconName;
}

/** A small button inside a message. Its touch area overlaps the card's spacing. */
export function TextAction({ label, icon, ...props }: TextActionProps) {
  return (
    <Touchable {...props} style={styles.action}>
      <Icon name={icon} size={16} color="primary" />
      <AppText variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});
