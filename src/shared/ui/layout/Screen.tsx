import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../theme';

interface ScreenProps {
  /** The tab bar applies the bottom inset for a tab screen. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}>
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
