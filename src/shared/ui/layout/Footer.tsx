import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** The row of main actions at the bottom of a screen. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2 bg-background px-4 py-2.5">{children}</View>;
}
