import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Drawn end to end. `percent` is 0 to 100. */
  parts: { percent: number; color: ColorName }[];
  trackColor?: ColorName;
}

/** Decorative: the text beside it states the figure. */
export function ProgressBar({ parts, trackColor = 'inputBackground' }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {parts.map(({ percent, color }, index) => (
        <View
          key={index}
          style={{ width: `${Math.max(0, percent)}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.round },
});
