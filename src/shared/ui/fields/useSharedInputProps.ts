import { Platform, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useThemeColors } from '../../theme';

/** 30% opacity, as a hex colour suffix. */
const HIGHLIGHT_ALPHA = '4D';

/** Returns the colour and scaling props that every text input shares. */
export function useSharedInputProps(): TextInputProps {
  const colors = useThemeColors();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS derives a translucent highlight from this colour, and Android paints it as given.
    selectionColor: Platform.OS === 'ios' ? colors.primary : colors.primary + HIGHLIGHT_ALPHA,
  };
}
