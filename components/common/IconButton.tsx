import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps
  extends
    Pick<ComponentProps<typeof Icon>, 'size' | 'color'>,
    Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  size,
  color,
  disabled,
  style,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
