import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextSize, type TextWeight } from '../../theme';

export interface AppTextProps extends TextProps {
  size?: TextSize;
  weight?: TextWeight;
  color?: ColorName;
}

export const AppText = memo(function AppText({
  size = 'body',
  weight = 'medium',
  color = 'foreground',
  className,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(`text-${size}`, `font-${weight}`, `text-${color}`, className)}
      {...textProps}
    />
  );
});
