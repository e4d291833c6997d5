import type { DatabaseServices } from '~/shared/services';
import {
  buildCustom,
  buildEntries,
  buildEntry,
  MEAL_COUPON,
  MORNING_SHIFT,
} from '~test/fixtures/entries';
import { openSqliteServices } from '~test/support/sqlJsDatabase';

const IMPORTED_RECORDS = {
  entries: [MORNING_SHIFT, ...buildEntries(300)],
  denominations: [buildCustom(7)],
};

const WRITES: Record<string, (services: DatabaseServices) => Promise<void>> = {
  'entries.create': ({ entries }) => entries.create(buildEntry()),
  'entries.update': ({ entries }) => entries.update(buildEntry({ id: MORNING_SHIFT.id })),
  'entries.delete': ({ entries }) => entries.delete(MORNING_SHIFT.id),
  'denominations.save': ({ denominations }) => denominations.save(buildCustom(7), MEAL_COUPON.id),
  'database.importRecords': ({ database }) => database.importRecords(IMPORTED_RECORDS, jest.fn()),
};

async function openPopulatedDatabase() {
  const services = await openSqliteServices();
  await services.database.importRecords(
    { entries: [MORNING_SHIFT], denominations: [MEAL_COUPON] },
    jest.fn(),
  );
  services.sqlite.onStatement.mockClear();
  return services;
}

describe('SQLite transactions', () => {
  it.each(Object.entries(WRITES))(
    '%s changes nothing when any one statement fails',
    async (_name, write) => {
      const reference = await openPopulatedDatabase();
      const expected = reference.sqlite.dumpTables();
      await write(reference);
      expect(reference.sqlite.dumpTables()).not.toEqual(expected);

      for (const failingIndex of reference.sqlite.onStatement.mock.calls.keys()) {
        const services = await openPopulatedDatabase();
        const { onStatement, dumpTables } = services.sqlite;
        onStatement.mockImplementation(() => {
          if (onStatement.mock.calls.length === failingIndex + 1) throw new Error('disk I/O error');
        });

        await expect(write(services)).rejects.toThrow('disk I/O error');
        expect(dumpTables()).toEqual(expected);
      }
    },
  );

  it('commits a write that overlaps a failing one', async () => {
    const { entries } = await openPopulatedDatabase();
    const entry = buildEntry();

    await Promise.allSettled([entries.create(entry), entries.create(MORNING_SHIFT)]);

    expect(await entries.findById(entry.id)).toEqual(entry);
  });

  it('refuses an entry whose Tallyed amount contradicts its inputs', async () => {
    const { entries } = await openSqliteServices();

    await expect(entries.create(buildEntry({ tallyedTotal: 1 }))).rejects.toThrow('CHECK');
  });

  it('imports 1,000 entries in fewer than 20 statements', async () => {
    const { database, sqlite } = await openPopulatedDatabase();

    await database.importRecords({ entries: buildEntries(1000), denominations: [] }, jest.fn());

    expect(sqlite.onStatement.mock.calls.length).toBeLessThan(20);
  });
});
