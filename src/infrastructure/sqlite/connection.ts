import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

export interface SqlQuery {
  sql: string;
  parameters: SqlValue[];
}

/** The subset of expo-sqlite's SQLiteDatabase that the repositories call. */
export interface SqlDatabase {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

type SqlOperation = (database: SqlDatabase) => Promise<void>;

/** One database handle whose operations run serially, so no query joins another's transaction. */
export interface Connection {
  open: () => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  runTransaction: (operation: SqlOperation) => Promise<void>;
}

async function runInTransaction(database: SqlDatabase, operation: SqlOperation): Promise<void> {
  try {
    await database.execAsync('BEGIN');
    await operation(database);
    await database.execAsync('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createConnection(
  openDatabase: () => Promise<SqlDatabase>,
  migrateDatabase: SqlOperation,
): Connection {
  const mutex = new Mutex();
  let handle: SqlDatabase | null = null;

  async function openAndMigrate(): Promise<SqlDatabase> {
    const database = await openDatabase();
    try {
      // page_size applies only to a new file. Larger pages let a search scan with fewer reads.
      await database.execAsync('PRAGMA page_size = 16384; PRAGMA foreign_keys = ON');
      await runInTransaction(database, migrateDatabase);
      return database;
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
  }

  function getHandle(): SqlDatabase {
    if (!handle) throw new Error('The database is not open; call open() first');
    return handle;
  }

  return {
    open: () =>
      mutex.runExclusive(async () => {
        handle ??= await openAndMigrate();
      }),
    selectRows: (sql, parameters = []) =>
      mutex.runExclusive(() => getHandle().getAllAsync(sql, parameters)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(getHandle(), operation)),
  };
}
