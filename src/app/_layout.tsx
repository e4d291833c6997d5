import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryProvider } from '~/shared/services';
import { ToastHost } from '~/shared/ui';
import { RootStack } from '~/view/navigation';
import { StartupGate } from '~/view/splash';

export { RenderErrorPage as ErrorBoundary } from '~/view/splash';

/** Keeps the tabs under any stack screen that the app starts on, so that Back has a target. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <KeyboardProvider>
      <QueryProvider>
        <StatusBar style="auto" />
        <StartupGate>
          <RootStack />
        </StartupGate>
        <ToastHost />
      </QueryProvider>
    </KeyboardProvider>
  );
}
