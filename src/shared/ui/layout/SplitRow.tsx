import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SplitRowProps {
  leading: ReactNode;
  children: ReactNode;
}

/** Puts `children` at the end of `leading`'s line, or of the next line if both do not fit. */
export function SplitRow({ leading, children }: SplitRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="shrink grow">{leading}</View>
      <View className="shrink">{children}</View>
    </View>
  );
}
