import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName, Tone } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Decorative: the control or text around it carries the label. */
export function Icon({ name, size = 20, color = 'textCaption', tone }: IconProps) {
  const colors = useColors();
  const iconColor = tone ? colors.tones[tone].text : colors[color];
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} />;
}
