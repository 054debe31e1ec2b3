import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing block that stands where content is still loading. */
export function Skeleton({ width, height, borderRadius = radii.sm }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
