import type { ReactElement } from 'react';

import { Screen, StackHeader } from '~/shared/ui';
import { BackupFlow } from '~/widget/backup';

export function BackupPage(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Backup and export" />
      <BackupFlow />
    </Screen>
  );
}
