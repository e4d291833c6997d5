import { processInBatches } from '~/shared/lib';
import type { DatabaseServices } from '~/shared/services';

import { createConnection, type SqlDatabase } from './connection';
import { createDenominationRepository, upsertDenominations } from './denominationRepository';
import { createEntryRepository } from './entryRepository';
import { replaceEntries } from './entryWrites';
import { migrateDatabase } from './migrations';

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
