import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

function keptInFrame(shift: number, side: number, zoom: number): number {
  'worklet';
  const slack = (side * (zoom - 1)) / 2;
  return clamp(shift, -slack, slack);
}

/** Fills its parent. A pinch or a double tap enlarges the content, which a finger then moves. */
export function PinchToZoom({ children }: PropsWithChildren): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keptInFrame(x.get() + changeX, frame.get().width, zoom.get()));
      y.set(keptInFrame(y.get() + changeY, frame.get().height, zoom.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      }),
  );

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: keptInFrame(x.get(), frame.get().width, zoom.get()) },
      { translateY: keptInFrame(y.get(), frame.get().height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
