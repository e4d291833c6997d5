import { useState } from 'react';

import { type ProgressListener, useExclusiveAction } from '~/shared/lib';

import { BackupError } from '../lib/backupFormat';
import type { RestorePlan } from '../lib/planRestore';

export type BackupStep =
  | { type: 'menu' }
  | { type: 'busy'; title: string; progress: number }
  | { type: 'preview'; fileName: string; plan: RestorePlan }
  | { type: 'success' | 'failure'; title: string; message: string };

export interface Task {
  busyTitle: string;
  failureTitle: string;
  /** Resolves to the step that follows the task. */
  execute: (onProgress: ProgressListener) => Promise<BackupStep>;
}

interface TaskRunner {
  step: BackupStep;
  /** Ignored while another task is running. */
  runTask: (task: Task) => void;
  showMenu: () => void;
}

const STORAGE_ADVICE = 'Check that the phone has free space, then try again.';

export function useTaskRunner(): TaskRunner {
  const [step, setStep] = useState<BackupStep>({ type: 'menu' });

  const { run: runTask } = useExclusiveAction(
    async ({ busyTitle, failureTitle, execute }: Task) => {
      const showProgress: ProgressListener = (progress) =>
        setStep({ type: 'busy', title: busyTitle, progress });

      showProgress(0);
      try {
        setStep(await execute(showProgress));
      } catch (error) {
        const cause = error instanceof BackupError ? error.message : STORAGE_ADVICE;
        setStep({
          type: 'failure',
          title: failureTitle,
          message: `${cause} Your records have not changed.`,
        });
      }
    },
  );

  return { step, runTask, showMenu: () => setStep({ type: 'menu' }) };
}
