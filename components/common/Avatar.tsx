import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';
import { getInitials } from '@/lib/format/text';

import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['blue', 'teal', 'purple', 'amber', 'green'];

/** Gives one name the same tone on every screen. */
function getToneForName(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'gray';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
  /** People are circles and companies are tiles. */
  shape?: 'circle' | 'tile';
}

export function Avatar({
  name,
  size = 40,
  tone = getToneForName(name),
  shape = 'circle',
}: AvatarProps) {
  const backgroundColor = useColors().tones[tone].tint;
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.3);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <AppText
        variant="bodyStrong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
