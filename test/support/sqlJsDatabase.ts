import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '~/infrastructure/sqlite/connection';
import { createSqliteServices } from '~/infrastructure/sqlite/createSqliteServices';

/** Real in-memory SQLite. `onStatement` runs before each statement and can make it fail. */
export async function createSqlJsDatabase() {
  const engine = new (await initSqlJs()).Database();
  const onStatement = jest.fn<void, [string, SqlValue[]]>();

  function executeSql(sql: string, parameters?: SqlValue[]) {
    onStatement(sql, parameters ?? []);
    return engine.exec(sql, parameters);
  }

  const database: SqlDatabase = {
    execAsync: async (sql) => void executeSql(sql),
    runAsync: async (sql, parameters) => {
      executeSql(sql, parameters);
      return { changes: engine.getRowsModified() };
    },
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
      const [{ columns, values } = { columns: [], values: [] }] = executeSql(sql, parameters);
      return values.map(
        (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
      );
    },
    closeAsync: jest.fn(),
  };

  return {
    database,
    onStatement,
    /** Each call is a new launch on the same data. */
    createServices: () => createSqliteServices(async () => database),
    dumpTables: () =>
      engine.exec('SELECT * FROM denominations; SELECT * FROM entries; SELECT * FROM entry_lines'),
  };
}

export async function openSqliteServices() {
  const sqlite = await createSqlJsDatabase();
  const services = sqlite.createServices();
  await services.database.open();
  return { ...services, sqlite };
}
