import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { playLightHaptic } from '@/lib/haptics';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A row of a CardGroup. The whole row is the switch. */
export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggle() {
    playLightHaptic();
    onChange(!isOn);
  }

  const track = (
    <View style={[styles.track, isOn && styles.trackOn, disabled && styles.trackDisabled]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
  // Only the track is dimmed, because the subtitle explains why the switch is disabled.
  if (disabled) {
    return (
      <View accessible role="switch" aria-checked={isOn} aria-disabled>
        <ListRow {...rowProps} trailing={track} />
      </View>
    );
  }
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={toggle}>
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.chartBar },
  trackOn: { backgroundColor: colors.primary },
  trackDisabled: { opacity: 0.4 },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.round, backgroundColor: colors.onHeader },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
