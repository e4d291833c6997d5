import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadError, Screen } from '~/shared/ui';

export function RenderErrorPage({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ReadError title="Something went wrong" onRetry={() => void retry()} />
    </Screen>
  );
}
