import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

export const MAX_CONTENT_WIDTH = 560;

const NARROW_WIDTH = 360;
/** A 360-point phone keeps one-line rows up to Android's first larger text size, 1.15. */
const NARROW_TEXT_WIDTH = 310;
const SHORT_HEIGHT = 620;

interface ScreenLayout {
  /** The width of the centred content column, gutters included. */
  contentWidth: number;
  /** The system font scale, limited to the app's maximum. */
  fontScale: number;
  /** True on a small screen or with large text, where a row needs a second line. */
  isNarrow: boolean;
  /** True on a small screen or with large text, where the keyboard leaves little height. */
  isShort: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);

  return {
    contentWidth,
    fontScale,
    isNarrow: contentWidth < NARROW_WIDTH || contentWidth / fontScale < NARROW_TEXT_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
