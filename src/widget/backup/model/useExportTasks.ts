import { useDenominations } from '~/entity/denomination';
import { useSettings } from '~/entity/settings';
import { formatPlural } from '~/shared/lib';
import { useShareFile } from '~/shared/model';
import { useServices } from '~/shared/services';

import type { Task } from './useTaskRunner';
import { writeBackup } from '../lib/writeBackup';
import { writeCsv } from '../lib/writeCsv';

interface ExportTasks {
  backupTask: Task;
  csvTask: Task;
}

/** The share sheet does not report cancellation, so neither result claims that a file was sent. */
export function useExportTasks(): ExportTasks {
  const services = useServices();
  const settings = useSettings();
  const denominations = useDenominations();
  const shareFile = useShareFile();

  return {
    backupTask: {
      busyTitle: 'Creating your backup',
      failureTitle: 'Could not create the backup',
      execute: async (onProgress) => {
        const file = await writeBackup(services, { settings, denominations }, onProgress);
        if (!(await shareFile(file.uri, 'json'))) return { type: 'menu' };
        return {
          type: 'success',
          title: 'Backup file created',
          message: `${file.name} holds ${formatPlural(file.entryCount, 'count')} and your settings. Check that it reached somewhere safe, outside this phone.`,
        };
      },
    },

    csvTask: {
      busyTitle: 'Creating your CSV file',
      failureTitle: 'Could not create the CSV file',
      execute: async (onProgress) => {
        const file = await writeCsv(services, onProgress);
        if (!(await shareFile(file.uri, 'csv'))) return { type: 'menu' };
        return {
          type: 'success',
          title: 'CSV file created',
          message: `${file.name} lists ${formatPlural(file.entryCount, 'count')}. It is for spreadsheets and cannot be restored.`,
        };
      },
    },
  };
}
