import { processInBatches, type ProgressListener, yieldToEventLoop } from '~/shared/lib';
import type { InputFile } from '~/shared/services';
import type { Entry } from '~/shared/types';

import {
  type Backup,
  BackupError,
  envelopeSchema,
  FORMAT_VERSION,
  identitySchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';
import { createEntryValidator, describeFirstIssue } from './validateEntries';

const FILE_ADVICE = 'Choose a file that was made with Back up.';

async function readText(file: InputFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `This file is larger than the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`,
    );
  }
  try {
    // trim() also removes a byte-order mark.
    return (await file.readText()).trim();
  } catch {
    throw new BackupError(
      `This file cannot be read as text. It may be a PDF or a photo. ${FILE_ADVICE}`,
    );
  }
}

function describeInvalidJson(text: string): string {
  if (text === '') return `This file is empty. ${FILE_ADVICE}`;
  if (text.startsWith('%PDF')) return `This file is a PDF, not a backup. ${FILE_ADVICE}`;
  if (text.startsWith('{')) return 'This file is incomplete or damaged. Get a new copy of it.';
  return `This file is not a Ginti backup, or is no longer UTF-8 text. ${FILE_ADVICE}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(describeInvalidJson(text));
  }
}

function checkIdentity(json: unknown): void {
  const identity = identitySchema.safeParse(json).data;
  if (!identity) throw new BackupError(`This file was not made by Ginti. ${FILE_ADVICE}`);
  if (identity.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'This backup was made by a newer version of Ginti. Update the app first.',
    );
  }
}

/** Reads and validates all of `file`, or throws a BackupError that names the cause. */
export async function readBackup(file: InputFile, onProgress: ProgressListener): Promise<Backup> {
  const json = parseJson(await readText(file));
  checkIdentity(json);

  const { data: envelope, error } = envelopeSchema.safeParse(json);
  if (!envelope) throw new BackupError(`This backup has ${describeFirstIssue(error)}.`);

  const validateEntry = createEntryValidator();
  const entries: Entry[] = [];
  await processInBatches(
    envelope.entries,
    async (batch) => {
      entries.push(...batch.map(validateEntry));
      await yieldToEventLoop();
    },
    onProgress,
  );
  return { ...envelope, entries };
}
