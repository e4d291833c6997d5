import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useThemeColors, useThemeName } from '~/shared/theme';

/** Paints every surface behind the screens in the theme colour, so no transition flashes white. */
export function RootStack(): ReactElement {
  const { background, border } = useThemeColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, border, card: background };

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
