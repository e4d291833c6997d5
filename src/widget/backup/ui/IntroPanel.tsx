import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName } from '~/shared/ui';

interface IntroPanelProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroPanel({ icon, title, message }: IntroPanelProps): ReactElement {
  return (
    <View className="gap-1 rounded-panel bg-panel p-[18px]">
      <View className="mb-2 h-11 w-11 items-center justify-center rounded-control bg-panel-raised">
        <Icon name={icon} size={24} color="accent" />
      </View>
      <AppText role="heading" size="title" weight="extrabold" color="on-panel">
        {title}
      </AppText>
      <AppText size="small" color="on-panel-muted">
        {message}
      </AppText>
    </View>
  );
}
