import type { TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useThemeColors } from '../../theme';

/** Returns the colour and scaling props that every text input shares. */
export function useInputAppearance(): TextInputProps {
  const colors = useThemeColors();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
  };
}
