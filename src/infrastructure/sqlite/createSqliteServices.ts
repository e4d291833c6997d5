import { processInBatches } from '~/shared/lib';
import type { DatabaseServices } from '~/shared/services';
import type { Entry } from '~/shared/types';

import { createConnection, type SqlDatabase } from './connection';
import { createDenominationRepository, upsertDenominations } from './denominationRepository';
import { createEntryRepository } from './entryRepository';
import { deleteEntries, insertEntries } from './entryWrites';
import { migrateDatabase } from './migrations';

async function replaceEntries(database: SqlDatabase, entries: Entry[]): Promise<void> {
  const ids = entries.map((entry) => entry.id);
  await deleteEntries(database, ids);
  await insertEntries(database, entries);
}

export function createSqliteServices(openDatabase: () => Promise<SqlDatabase>): DatabaseServices {
  const connection = createConnection(openDatabase, migrateDatabase);

  return {
    database: {
      open: connection.open,
      importRecords: ({ entries, denominations }, onProgress) =>
        connection.runTransaction(async (database) => {
          await upsertDenominations(database, denominations);
          await processInBatches(entries, (batch) => replaceEntries(database, batch), onProgress);
        }),
    },
    entries: createEntryRepository(connection),
    denominations: createDenominationRepository(connection),
  };
}
