import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { PressableScale } from './PressableScale';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../text/Icon';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  iconSize?: number;
  color?: ColorName;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  iconSize,
  color,
  className,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      hitSlop={2}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}>
      <Icon name={icon} size={iconSize} color={color} />
    </PressableScale>
  );
}
