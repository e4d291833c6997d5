import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableScale } from './PressableScale';
import { DURATIONS } from '../../theme';
import { AppText } from '../text/AppText';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const styles = StyleSheet.create({
  thumb: { position: 'absolute', top: 0, bottom: 0 },
  segment: { flex: 1 },
});

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const widthPercent = 100 / segments.length;
  const leftPercent = widthPercent * segments.findIndex((segment) => segment.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: DURATIONS.thumb }),
  }));

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-surface">
      <Animated.View style={[styles.thumb, { width: `${widthPercent}%` }, thumbPosition]}>
        <View className="m-1 flex-1 rounded-full bg-foreground" />
      </Animated.View>
      {segments.map((segment) => (
        <PressableScale
          key={segment.value}
          role="radio"
          aria-checked={segment.value === value}
          onPress={() => onChange(segment.value)}
          containerStyle={styles.segment}
          className="min-h-[46px] items-center justify-center rounded-full">
          <AppText
            size="small"
            weight="bold"
            color={segment.value === value ? 'background' : 'muted'}>
            {segment.label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}
