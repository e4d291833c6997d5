import { buildFileName, type ProgressListener } from '~/shared/lib';
import type { Services } from '~/shared/services';
import type { Denomination, Entry, Settings } from '~/shared/types';

import {
  APP_ID,
  BackupError,
  denominationSchema,
  FORMAT_VERSION,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';
import { readAllEntries } from './readAllEntries';
import { createEntryValidator } from './validateEntries';

export interface WrittenFile {
  uri: string;
  name: string;
  entryCount: number;
}

/** Streams a backup to the cache, one entry a line. It applies every check that Restore applies. */
export async function writeBackup(
  { files, entries }: Pick<Services, 'files' | 'entries'>,
  { settings, denominations }: { settings: Settings; denominations: Denomination[] },
  onProgress: ProgressListener,
): Promise<WrittenFile> {
  const createdAt = new Date().toISOString();
  const name = buildFileName('backup', createdAt, 'json');
  const file = files.createFile(name);
  const validateEntry = createEntryValidator();
  let separator = '\n';

  function appendWithinLimit(text: string): void {
    file.appendText(text);
    if (file.getByteCount() > MAX_BACKUP_BYTES) {
      throw new BackupError(
        `Your records need more than the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Export a CSV, then delete the counts that you no longer need.`,
      );
    }
  }

  function appendEntries(batch: Entry[]): void {
    const lines = batch.map((entry) => JSON.stringify(validateEntry(entry)));
    appendWithinLimit(separator + lines.join(',\n'));
    separator = ',\n';
  }

  const headerJson = JSON.stringify({
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    createdAt,
    settings,
    denominations: denominations.map((row) => denominationSchema.parse(row)),
  });
  // The header's closing brace is removed, so that the entries become its last property.
  appendWithinLimit(`${headerJson.slice(0, -1)},"entries":[`);
  const entryCount = await readAllEntries(entries, appendEntries, onProgress);
  appendWithinLimit('\n]}\n');

  return { uri: file.uri, name, entryCount };
}
