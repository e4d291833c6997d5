import { hide as hideNativeSplash } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useDraftPersistence } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { Logo, Screen, StatusView } from '~/shared/ui';

import { useBundledFonts } from '../model/useBundledFonts';
import { useStartup } from '../model/useStartup';

/** Equals the image width of the native splash, so that the transition is invisible. */
const LOGO_SIZE = 88;

function StartedApp({ children }: PropsWithChildren): ReactNode {
  const { files } = useServices();
  useDraftPersistence();

  // After the first render, because the file calls are synchronous. The next launch retries a failure.
  useEffect(() => {
    files.pruneCache().catch(() => undefined);
  }, [files]);

  return children;
}

/** Shows the splash screen until stored data is loaded, then renders `children`. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const areFontsReady = useBundledFonts();
  const startup = useStartup();

  useEffect(() => hideNativeSplash(), []);

  if (!areFontsReady || startup.isPending) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Opening Ginti"
        className="flex-1 items-center justify-center bg-background">
        <Logo size={LOGO_SIZE} />
      </View>
    );
  }
  if (startup.isError) {
    return (
      <Screen>
        <StatusView
          illustration={<Logo size={LOGO_SIZE} />}
          title="Could not open your records"
          message="Nothing has been deleted. Check that the phone has free space, then try again."
          actionLabel="Retry"
          onAction={() => void startup.refetch()}
        />
      </Screen>
    );
  }
  return <StartedApp>{children}</StartedApp>;
}
