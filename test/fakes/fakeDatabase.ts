import { SEED_DENOMINATIONS } from '~/shared/consts';
import { getFaceId } from '~/shared/lib';
import type { DatabaseServices } from '~/shared/services';
import type { Denomination, Entry, EntryCursor, EntrySearch } from '~/shared/types';

const getSortKey = ({ countedAt, createdAt, id }: EntryCursor) => countedAt + createdAt + id;

function matchesSearch(entry: Entry, { text, amount }: EntrySearch) {
  const fields = [entry.title, entry.description ?? ''];
  return (
    entry.tallyedTotal === amount ||
    fields.some((field) => field.toLowerCase().includes(text.toLowerCase()))
  );
}

/** An in-memory database. The repository contract suite keeps it equal to SQLite. */
export function createFakeDatabase(
  initialEntries: Entry[] = [],
  initialDenominations: Denomination[] = [],
): DatabaseServices {
  const entries = new Map(initialEntries.map((entry) => [entry.id, entry]));
  const denominations = new Map(
    [...SEED_DENOMINATIONS, ...initialDenominations].map((row) => [row.id, row]),
  );

  return {
    database: {
      open: async () => undefined,
      importRecords: async (records, onProgress) => {
        records.denominations.forEach((row) => denominations.set(row.id, row));
        records.entries.forEach((entry) => entries.set(entry.id, entry));
        onProgress(1);
      },
    },

    entries: {
      listPage: async ({ sort, limit, cursor, search }) => {
        const isAfter = (a: EntryCursor, b: EntryCursor) =>
          sort === 'oldest' ? getSortKey(a) > getSortKey(b) : getSortKey(a) < getSortKey(b);
        const matches = [...entries.values()]
          .filter((entry) => !search || matchesSearch(entry, search))
          .filter((entry) => !cursor || isAfter(entry, cursor))
          .sort((a, b) => (isAfter(a, b) ? 1 : -1));
        return {
          entries: matches.slice(0, limit),
          nextCursor: matches.length > limit ? matches[limit - 1]! : null,
        };
      },
      findById: async (id) => entries.get(id) ?? null,
      countAll: async () => entries.size,
      listUpdateTimes: async () =>
        new Map([...entries].map(([id, entry]) => [id, entry.updatedAt])),
      listFaces: async () => {
        const lines = [...entries.values()].flatMap((entry) => entry.lines);
        return [...new Map(lines.map((line) => [getFaceId(line), line])).values()]
          .map(({ value, kind }) => ({ value, kind }))
          .sort((a, b) => b.kind.localeCompare(a.kind) || b.value - a.value);
      },
      create: async (entry) => {
        if (entries.has(entry.id)) throw new Error(`UNIQUE constraint failed for id ${entry.id}`);
        entries.set(entry.id, entry);
      },
      update: async (entry) => {
        if (!entries.has(entry.id)) throw new Error(`No entry has id ${entry.id}`);
        entries.set(entry.id, entry);
      },
      delete: async (id) => void entries.delete(id),
    },

    denominations: {
      listAll: async () => [...denominations.values()],
      save: async (denomination, replacedId) => {
        denominations.delete(replacedId);
        denominations.set(denomination.id, denomination);
      },
      delete: async (id) => void denominations.delete(id),
    },
  };
}
