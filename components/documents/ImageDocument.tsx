import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { StateMessage } from '@/components/common/StateMessage';
import { MAX_ZOOM, MIN_ZOOM } from '@/constants/documents';

const DOUBLE_TAP_ZOOM = 2.5;
/** Leaves the left edge to the swipe that goes back. */
const BACK_SWIPE_WIDTH = 24;

interface ImageDocumentProps {
  uri: string;
  name: string;
  onShare(): void;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ImageDocument({ uri, name, onShare }: ImageDocumentProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(MIN_ZOOM);
  // In the image's own points, so that the centre of the view stays in place during a zoom.
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(value: number, length: number) {
    'worklet';
    const maxOffset = (length - length / zoom.get()) / 2;
    return clamp(value, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM));
    }),
    Gesture.Pan()
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .onChange(({ changeX, changeY }) => {
        offset.set({
          x: limitOffset(offset.get().x + changeX / zoom.get(), width),
          y: limitOffset(offset.get().y + changeY / zoom.get(), height),
        });
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        zoom.set(withTiming(zoom.get() > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: zoom.get() },
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
    ],
  }));

  if (hasFailed) {
    return (
      <StateMessage
        icon="image-outline"
        tone="amber"
        title="This image can’t be opened"
        message="It’s damaged, or in a format that this phone can’t show."
        action={{ label: 'Open in another app', onPress: onShare }}
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
