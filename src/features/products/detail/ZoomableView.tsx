import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content of `length`, enlarged by `scale`, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const overflow = (length * (scale - 1)) / 2;
  return clamp(offset, -overflow, overflow);
}

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag moves them. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setZoom(scale: number, x: number, y: number): void {
    'worklet';
    const { width, height } = size.get();
    zoom.set({ scale, x: clampOffset(x, width, scale), y: clampOffset(y, height, scale) });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = zoom.get();
      const { width, height } = size.get();
      const newScale = clamp(scale * scaleChange, 1, MAX_SCALE);
      // The offset changes so that the point between the fingers stays under them.
      const growth = newScale / scale - 1;
      setZoom(
        newScale,
        x - growth * (focalX - width / 2 - x),
        y - growth * (focalY - height / 2 - y),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      setZoom(scale, x + changeX, y + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ scale, x: 0, y: 0 }, { duration: durations.medium }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => size.set(event.nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
