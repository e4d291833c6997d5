import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '../../theme';

const MIN_OPACITY = 0.4;
const INFINITE_REPETITIONS = -1;

interface SkeletonProps {
  label: string;
  children: ReactNode;
}

export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: DURATIONS.skeleton });
    opacity.set(withRepeat(fade, INFINITE_REPETITIONS, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label} className="flex-1 overflow-hidden px-4">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

interface SkeletonBarProps {
  className: string;
}

export function SkeletonBar({ className }: SkeletonBarProps): ReactElement {
  return <View className={clsx('rounded-lg bg-border', className)} />;
}
