import type { ReactElement } from 'react';

import { StatusIcon, StatusView } from './StatusView';

interface ReadErrorProps {
  title: string;
  onRetry: () => void;
}

export function ReadError({ title, onRetry }: ReadErrorProps): ReactElement {
  return (
    <StatusView
      illustration={<StatusIcon name="alert-circle-outline" color="danger" />}
      title={title}
      message="Nothing has been deleted. Try again, or close Ginti and open it again."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
