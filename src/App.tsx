import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesProvider } from '~/shared/services';

const routes = require.context('./app');

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
