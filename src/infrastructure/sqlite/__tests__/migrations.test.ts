import { MORNING_SHIFT } from '~test/fixtures/entries';
import { createSqlJsDatabase, openSqliteServices } from '~test/support/sqlJsDatabase';

import { MIGRATIONS } from '../migrations';

/** MORNING_SHIFT in the columns of version 1. */
const INSERT_VERSION_1_ROWS = `
  INSERT INTO entries VALUES (
    '${MORNING_SHIFT.id}', 'Morning shift', '2027-01-07T08:35:00.000Z', 'Paid the milk supplier.',
    300, 800, 6640, 6140, 12, 64, 'Six Thousand One Hundred Forty Only',
    '{"total":"Total","plus":"Plus","minus":"Minus","tallyed":"Tallyed"}',
    '2027-01-07T08:35:00.000Z', '2027-01-07T08:35:00.000Z'
  );
  INSERT INTO entry_lines VALUES
    ('${MORNING_SHIFT.id}', 0, 500, 'note', NULL, 12, 6000),
    ('${MORNING_SHIFT.id}', 1, 10, 'coin', NULL, 64, 640);`;

const EARLIER_VERSIONS = [...MIGRATIONS.keys()].slice(1);

async function createDatabaseAtVersion(version: number) {
  const sqlite = await createSqlJsDatabase();
  const [createTables, ...upgrades] = MIGRATIONS.slice(0, version);
  await sqlite.database.execAsync(
    [createTables, INSERT_VERSION_1_ROWS, ...upgrades, `PRAGMA user_version = ${version}`].join(''),
  );
  return sqlite;
}

describe('database migrations', () => {
  it.each(EARLIER_VERSIONS)('keeps every entry of version %i whole', async (version) => {
    const { database, entries } = (await createDatabaseAtVersion(version)).createServices();

    await database.open();

    expect(await entries.findById(MORNING_SHIFT.id)).toEqual(MORNING_SHIFT);
  });

  it('keeps an expected amount stored by version 2', async () => {
    const sqlite = await createDatabaseAtVersion(2);
    await sqlite.database.execAsync('UPDATE entries SET expected_amount = 6200');
    const { database, entries } = sqlite.createServices();

    await database.open();

    expect(await entries.findById(MORNING_SHIFT.id)).toMatchObject({ expectedAmount: 6200 });
  });

  it('seeds only on the first launch', async () => {
    const { denominations, sqlite } = await openSqliteServices();
    await denominations.delete('note-75');
    const relaunched = sqlite.createServices();

    await relaunched.database.open();

    expect(await relaunched.denominations.listAll()).toHaveLength(12);
  });

  it('succeeds on retry after an upgrade that failed part way', async () => {
    const sqlite = await createDatabaseAtVersion(1);
    const { database, entries } = sqlite.createServices();
    sqlite.onStatement.mockImplementation((sql) => {
      if (sql.startsWith('PRAGMA user_version =')) throw new Error('disk full');
    });
    await expect(database.open()).rejects.toThrow('disk full');
    sqlite.onStatement.mockReset();

    await database.open();

    expect(await entries.findById(MORNING_SHIFT.id)).toEqual(MORNING_SHIFT);
  });

  it('refuses and closes a database from a newer release', async () => {
    const sqlite = await createDatabaseAtVersion(MIGRATIONS.length + 1);

    await expect(sqlite.createServices().database.open()).rejects.toThrow('newer than supported');
    expect(sqlite.database.closeAsync).toHaveBeenCalled();
  });

  it('rejects a query before open', async () => {
    const { entries } = (await createSqlJsDatabase()).createServices();

    await expect(entries.countAll()).rejects.toThrow('not open');
  });
});
