const { dark, fonts, light, textSizes } = require('./src/shared/theme/tokens.json');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const createVariables = (colors) => mapEntries(colors, ([name, hex]) => [`--color-${name}`, hex]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/__tests__/**'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // AppText composes these class names from its props.
  safelist: [
    ...Object.keys({ ...light, ...textSizes }).map((name) => `text-${name}`),
    ...Object.keys(fonts).map((weight) => `font-${weight}`),
  ],
  corePlugins: {
    // Each weight is a font family: with fontWeight, Android falls back to the system font.
    fontWeight: false,
    // A phone has no CSS reset, and in the preview this one overrides placeholder colours.
    preflight: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapEntries(light, ([name]) => [name, `var(--color-${name})`]),
    },
    fontFamily: fonts,
    fontSize: mapEntries(textSizes, ([name, { fontSize, lineHeight }]) => [
      name,
      [`${fontSize}px`, `${lineHeight}px`],
    ]),
    extend: {
      borderRadius: { control: '12px', card: '16px', panel: '20px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(dark) },
      }),
  ],
};
