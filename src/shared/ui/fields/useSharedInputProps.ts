import { Platform, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useThemeColors } from '../../theme';

/** 30% opacity, as a hex colour suffix. */
const HIGHLIGHT_ALPHA = '4D';

/** Returns the accessibility, colour and scaling props of every text input. */
export function useSharedInputProps(label: string): TextInputProps {
  const colors = useThemeColors();
  const isAndroid = Platform.OS === 'android';

  return {
    'aria-label': label,
    // TalkBack skips the label of an input that has a value or a placeholder, but reads its hint.
    accessibilityHint: isAndroid ? label : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.muted,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS derives a translucent highlight from this colour, and Android paints it as given.
    selectionColor: isAndroid ? colors.primary + HIGHLIGHT_ALPHA : colors.primary,
  };
}
