import type { EntryRepository } from '~/shared/services';
import type { Entry, Face } from '~/shared/types';

import type { Connection } from './connection';
import { buildPageQuery, type EntryRow, parseEntryRow, SELECT_ENTRIES } from './entryQueries';
import { deleteEntries, insertEntries, replaceEntries } from './entryWrites';

export function createEntryRepository({ selectRows, runTransaction }: Connection): EntryRepository {
  return {
    listPage: async (request) => {
      // One extra row tells whether another page exists.
      const { sql, parameters } = buildPageQuery({ ...request, limit: request.limit + 1 });
      const rows = await selectRows<EntryRow>(sql, parameters);
      const entries = rows.slice(0, request.limit).map(parseEntryRow);
      const lastEntry = entries.at(-1);
      if (!lastEntry || rows.length === entries.length) {
        return { entries, nextCursor: null };
      }
      const { countedAt, createdAt, id } = lastEntry;
      return { entries, nextCursor: { countedAt, createdAt, id } };
    },

    findById: async (id) => {
      const [row] = await selectRows<EntryRow>(`${SELECT_ENTRIES} WHERE id = ?`, [id]);
      return row ? parseEntryRow(row) : null;
    },

    countAll: async () => {
      const [row] = await selectRows<{ count: number }>('SELECT count(*) AS count FROM entries');
      return row?.count ?? 0;
    },

    listUpdateTimes: async () => {
      const rows = await selectRows<Pick<Entry, 'id' | 'updatedAt'>>(
        'SELECT id, updated_at AS updatedAt FROM entries',
      );
      return new Map(rows.map((row) => [row.id, row.updatedAt]));
    },

    listFaces: () =>
      selectRows<Face>(
        'SELECT DISTINCT value, kind FROM entry_lines ORDER BY kind DESC, value DESC',
      ),

    create: (entry) => runTransaction((database) => insertEntries(database, [entry])),

    update: (entry) =>
      runTransaction(async (database) => {
        const replacedCount = await replaceEntries(database, [entry]);
        if (replacedCount === 0) throw new Error(`No entry has id ${entry.id}`);
      }),

    delete: (id) =>
      runTransaction(async (database) => {
        await deleteEntries(database, [id]);
      }),
  };
}
