import { hex as getContrastRatio } from 'wcag-contrast';

import type { ColorName } from '../colors';
import tokens from '../tokens.json';

const SURFACES: ColorName[] = [
  'background',
  'surface',
  'surface-raised',
  'primary-soft',
  'danger-soft',
];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  foreground: SURFACES,
  muted: SURFACES,
  primary: SURFACES,
  danger: SURFACES,
  warning: ['warning-soft'],
  background: ['foreground', 'danger'],
  'on-primary': ['primary'],
  'on-accent': ['accent'],
  'on-panel': ['panel', 'panel-raised'],
  'on-panel-muted': ['panel'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text as ColorName, background]),
);

describe.each(['light', 'dark'] as const)('WCAG AA in the %s theme', (themeName) => {
  const colors = tokens[themeName];

  it.each(TEXT_PAIRS)('%s text on %s has a ratio of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'] as const)('a control border on %s has a ratio of 3', (name) => {
    expect(getContrastRatio(colors['border-strong'], colors[name])).toBeGreaterThanOrEqual(3);
  });
});

describe('WCAG AA on badges', () => {
  const coinColors = Object.values(tokens.coins).flatMap(({ ring, center }) => [ring, center]);

  it.each([...new Set([...Object.values(tokens.notes), ...coinColors])])(
    'text on %s has a ratio of 4.5',
    (color) => {
      expect(getContrastRatio(tokens.badgeText, color)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
