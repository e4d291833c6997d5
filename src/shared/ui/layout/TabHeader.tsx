import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../text/AppText';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 px-4">
      {leading}
      <AppText role="heading" size="title" weight="extrabold" className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
