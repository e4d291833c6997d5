import type { TextStyle } from 'react-native';

import tokens from './tokens.json';

export type TextSize = keyof typeof tokens.textSizes;
export type TextWeight = keyof typeof tokens.fonts;

export const MAX_FONT_SCALE = 1.5;

/** NativeWind drops the `tabular-nums` class on a phone. */
export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** Upper bounds of Manrope ExtraBold's advance widths, in em. */
const FIGURE_WIDTH = 0.63;
const COMMA_WIDTH = 0.32;

export function getFontSize(size: TextSize): number {
  return tokens.textSizes[size].fontSize;
}

export function getFontFamily(weight: TextWeight): string {
  return tokens.fonts[weight];
}

/** Returns the largest size up to `fontSize` at which numeric `text` fits in `maxWidth`. */
export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  const commaCount = text.split(',').length - 1;
  const emWidth = commaCount * COMMA_WIDTH + (text.length - commaCount) * FIGURE_WIDTH;
  return Math.min(fontSize, maxWidth / emWidth);
}
