import type { ViewProps, ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '../../theme';

const CLOSE_DISTANCE = 80;

interface DragToClose {
  /** Props for the view that starts the drag. */
  handleProps: ViewProps;
  /** The style of the view that follows it. */
  dragStyle: AnimatedStyle<ViewStyle>;
}

export function useDragToClose(onClose: () => void): DragToClose {
  const startY = useSharedValue(0);
  const distance = useSharedValue(0);

  function resetDistance(): void {
    distance.set(withTiming(0, { duration: DURATIONS.sheet }));
  }

  return {
    dragStyle: useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] })),
    handleProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => startY.set(event.nativeEvent.pageY),
      onResponderMove: (event) => distance.set(Math.max(event.nativeEvent.pageY - startY.get(), 0)),
      onResponderTerminate: resetDistance,
      onResponderRelease: () => {
        if (distance.get() > CLOSE_DISTANCE) onClose();
        resetDistance();
      },
    },
  };
}
