import { useQueryClient } from '@tanstack/react-query';

import { updateCachedDenominations, useDenominations } from '~/entity/denomination';
import { useDraftStore } from '~/entity/draft';
import { invalidateEntries } from '~/entity/entry';
import { useSaveSettings, useSettings } from '~/entity/settings';
import { formatPlural, type ProgressListener } from '~/shared/lib';
import { useServices } from '~/shared/services';

import type { BackupStep, Task } from './useTaskRunner';
import { describePlan } from '../lib/describePlan';
import { planRestore, type RestorePlan } from '../lib/planRestore';
import { readBackup } from '../lib/readBackup';

interface RestoreTasks {
  /** Picks and validates a file. It writes nothing. */
  previewTask: Task;
  createRestoreTask: (plan: RestorePlan) => Task;
}

export function useRestoreTasks(): RestoreTasks {
  const { files, entries, database } = useServices();
  const queryClient = useQueryClient();
  const settings = useSettings();
  const denominations = useDenominations();
  const settingsMutation = useSaveSettings();

  async function previewRestore(onProgress: ProgressListener): Promise<BackupStep> {
    const file = await files.pickFile();
    if (!file) return { type: 'menu' };

    const backup = await readBackup(file, onProgress);
    const updateTimes = await entries.listUpdateTimes();
    const { count } = useDraftStore.getState();
    const plan = planRestore(backup, { updateTimes, denominations, settings, count });
    if (describePlan(plan).length > 0 || plan.skippedRowCount > 0) {
      return { type: 'preview', fileName: file.name, plan };
    }
    return {
      type: 'success',
      title: 'Nothing to restore',
      message: 'This phone already has every count in this backup.',
    };
  }

  async function applyRestore(
    plan: RestorePlan,
    onProgress: ProgressListener,
  ): Promise<BackupStep> {
    const restoredEntries = [...plan.addedEntries, ...plan.updatedEntries];
    const savedRows = [...plan.addedRows, ...plan.switchedRows];
    await database.importRecords(
      { entries: restoredEntries, denominations: savedRows },
      onProgress,
    );
    updateCachedDenominations(queryClient, { savedRows });
    invalidateEntries(queryClient);

    try {
      await settingsMutation.mutateAsync(plan.settings);
    } catch {
      return {
        type: 'failure',
        title: 'Could not restore the settings',
        message: 'Your counts and denominations are restored. Restore this file again to finish.',
      };
    }
    return {
      type: 'success',
      title: 'Backup restored',
      message: `${formatPlural(plan.addedEntries.length, 'count')} added and ${formatPlural(plan.updatedEntries.length, 'count')} updated. Nothing was deleted.`,
    };
  }

  return {
    previewTask: {
      busyTitle: 'Checking the file',
      failureTitle: 'Could not use this file',
      execute: previewRestore,
    },
    createRestoreTask: (plan) => ({
      busyTitle: 'Restoring your records',
      failureTitle: 'Could not restore the backup',
      execute: (onProgress) => applyRestore(plan, onProgress),
    }),
  };
}
