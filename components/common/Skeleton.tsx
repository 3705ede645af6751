import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';

export function SkeletonBar({ width, height = 14 }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

/** Pulses its SkeletonBars, unless the user prefers reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Cards of two lines, as most lists have. */
export function SkeletonCards({ count = 7 }: { count?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.line}>
            <SkeletonBar width="52%" height={16} />
            <SkeletonBar width="20%" height={16} />
          </View>
          <View style={styles.line}>
            <SkeletonBar width="40%" height={12} />
            <SkeletonBar width="22%" height={22} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: 10 },
  bar: { borderRadius: RADIUS.tile, backgroundColor: colors.skeleton },
  card: { gap: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
