import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '../../theme';

const PRESSED_SCALE = 0.96;

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  /** Lays out the control in its parent. `className` styles the control itself. */
  containerStyle?: ViewStyle;
}

/** The base of every control that can be tapped. Its role defaults to button. */
export function PressableScale({
  containerStyle,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(target: number): void {
    scale.set(withTiming(target, { duration: DURATIONS.press }));
  }

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        onPressIn={(event) => {
          animateScale(PRESSED_SCALE);
          onPressIn?.(event);
        }}
        onPressOut={(event) => {
          animateScale(1);
          onPressOut?.(event);
        }}
        {...pressableProps}
      />
    </Animated.View>
  );
}
