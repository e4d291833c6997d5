import { useColorScheme } from 'react-native';

import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.light;

interface CoinColors {
  ring: string;
  center: string;
}

const NOTE_COLORS: Record<string, string> = tokens.notes;
const COIN_COLORS: Record<string, CoinColors> = tokens.coins;

export const BADGE_TEXT_COLOR = tokens.badgeText;
/** The colour that stands for all coins together. */
export const COINS_COLOR = tokens.coins[5].ring;
/** For the logo and the receipt, which are the same in both themes. */
export const LIGHT_COLORS = tokens.light;

export function getNoteColor(value: number): string {
  return NOTE_COLORS[value] ?? tokens.notes.custom;
}

export function getCoinColors(value: number): CoinColors {
  return COIN_COLORS[value] ?? tokens.coins.custom;
}

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the current colours, for props that cannot take a class name. */
export function useThemeColors(): Record<ColorName, string> {
  return tokens[useThemeName()];
}
