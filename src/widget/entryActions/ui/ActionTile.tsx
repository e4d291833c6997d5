import type { ReactElement } from 'react';

import type { ColorName } from '~/shared/theme';
import { AppText, Icon, type IconName, PressableScale } from '~/shared/ui';

interface ActionTileProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function ActionTile({ label, icon, color, onPress }: ActionTileProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      containerStyle={{ flexGrow: 1 }}
      className="min-h-[52px] min-w-14 items-center justify-center rounded-control bg-surface px-2 py-1">
      <Icon name={icon} color={color} />
      <AppText size="tab" weight="bold" color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}
