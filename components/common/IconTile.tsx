import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone, size = 40 }: { icon: IconName; tone: Tone; size?: number }) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
