import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  /** Gives digits one width, so that amounts line up. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textBody',
  tone,
  tabular,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const textColor = tone ? colors.tones[tone].text : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: textColor },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
