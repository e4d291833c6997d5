import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { StatusIcon, StatusView } from '~/shared/ui';

import { BackupMenu } from './BackupMenu';
import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';
import { useExportTasks } from '../model/useExportTasks';
import { useRestoreTasks } from '../model/useRestoreTasks';
import { useTaskRunner } from '../model/useTaskRunner';

const RESULTS = {
  success: { illustration: <StatusIcon name="checkmark-circle-outline" />, actionLabel: 'Done' },
  failure: {
    illustration: <StatusIcon name="alert-circle-outline" color="danger" />,
    actionLabel: 'OK',
  },
};

/** Each step fills the screen. None is a modal, which could block the share sheet on iOS. */
export function BackupFlow(): ReactElement {
  const { step, runTask, showMenu } = useTaskRunner();
  const { backupTask, csvTask } = useExportTasks();
  const { previewTask, createRestoreTask } = useRestoreTasks();

  // Back returns to the menu, and does nothing while a task is running.
  usePreventRemove(step.type !== 'menu', () => {
    if (step.type !== 'busy') showMenu();
  });

  switch (step.type) {
    case 'menu':
      return (
        <BackupMenu
          onBackUp={() => runTask(backupTask)}
          onRestore={() => runTask(previewTask)}
          onExportCsv={() => runTask(csvTask)}
        />
      );
    case 'busy':
      return <TaskProgress title={step.title} progress={step.progress} />;
    case 'preview':
      return (
        <RestorePreview
          fileName={step.fileName}
          plan={step.plan}
          onConfirm={() => runTask(createRestoreTask(step.plan))}
          onCancel={showMenu}
        />
      );
    case 'success':
    case 'failure':
      return (
        <StatusView
          {...RESULTS[step.type]}
          title={step.title}
          message={step.message}
          onAction={showMenu}
        />
      );
  }
}
