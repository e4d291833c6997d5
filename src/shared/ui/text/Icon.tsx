import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { type ColorName, useThemeColors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'foreground',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColors()[color]} />;
});
