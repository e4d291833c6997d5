import { buildEntries, MORNING_SHIFT } from '~test/fixtures/entries';
import { openSqliteServices } from '~test/support/sqlJsDatabase';

import { buildPageQuery } from '../entryQueries';

describe.each(['latest', 'oldest'] as const)('a History page sorted by %s', (sort) => {
  it('seeks its cursor in the index and sorts no entries', async () => {
    const { sqlite } = await openSqliteServices();
    const { sql, parameters } = buildPageQuery({
      sort,
      limit: 30,
      cursor: MORNING_SHIFT,
      search: null,
    });

    const plan = await sqlite.database.getAllAsync<{ parent: number; detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );

    expect(plan.filter((step) => step.parent === 0).map((step) => step.detail)).toEqual([
      expect.stringContaining('SEARCH entries USING INDEX entries_by_time'),
      expect.stringContaining('SUBQUERY'),
    ]);
  });

  it('takes one statement, lines included', async () => {
    const { database, entries, sqlite } = await openSqliteServices();
    await database.importRecords({ entries: buildEntries(40), denominations: [] }, jest.fn());
    sqlite.onStatement.mockClear();

    await entries.listPage({ sort, limit: 30, cursor: null, search: null });

    expect(sqlite.onStatement).toHaveBeenCalledTimes(1);
  });
});
