import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableScale } from './PressableScale';
import { DURATIONS } from '../../theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  children: ReactNode;
}

/** A row that is one switch, for touch and for screen readers. */
export function SwitchRow({ label, isOn, onChange, children }: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.thumb }) }],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 rounded-card px-3.5 py-1.5">
      {children}
      <View
        className={clsx('w-[50px] rounded-full p-[3px]', isOn ? 'bg-primary' : 'bg-border-strong')}>
        <Animated.View style={[{ alignSelf: 'flex-start' }, thumbPosition]}>
          <View className={clsx('h-6 w-6 rounded-full', isOn ? 'bg-on-primary' : 'bg-white')} />
        </Animated.View>
      </View>
    </PressableScale>
  );
}
