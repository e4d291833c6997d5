import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';

interface StackHeaderProps {
  title: string;
}

export function StackHeader({ title }: StackHeaderProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center pl-2 pr-[52px]">
      <IconButton label="Back" icon="chevron-back" iconSize={24} onPress={router.back} />
      <AppText role="heading" size="subheading" weight="bold" className="flex-1 text-center">
        {title}
      </AppText>
    </View>
  );
}
