import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
}

export function IconTile({ name }: IconTileProps): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-control bg-primary-soft">
      <Icon name={name} color="primary" />
    </View>
  );
}
