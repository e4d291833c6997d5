import type { Entry } from '~/shared/types';

import type { SqlDatabase } from './connection';

// Each statement takes its rows as one JSON parameter, so a batch of any size is one native call.

const INSERT_ENTRIES = `
  INSERT INTO entries (
    id, title, counted_at, description,
    plus_amount, minus_amount, expected_amount,
    denom_total, tallyed_total, notes_count, coins_count,
    amount_words, labels_snapshot, created_at, updated_at
  )
  SELECT
    value ->> 'id', value ->> 'title', value ->> 'countedAt', value ->> 'description',
    value ->> 'plusAmount', value ->> 'minusAmount', value ->> 'expectedAmount',
    value ->> 'denomTotal', value ->> 'tallyedTotal', value ->> 'notesCount', value ->> 'coinsCount',
    value ->> 'amountWords', value -> 'labelsSnapshot', value ->> 'createdAt', value ->> 'updatedAt'
  FROM json_each(?)`;

const INSERT_LINES = `
  INSERT INTO entry_lines (entry_id, line_index, value, kind, name, quantity, row_total)
  SELECT
    value ->> 'entryId', value ->> 'lineIndex', value ->> 'value', value ->> 'kind',
    value ->> 'name', value ->> 'quantity', value ->> 'rowTotal'
  FROM json_each(?)`;

const DELETE_LINES = 'DELETE FROM entry_lines WHERE entry_id IN (SELECT value FROM json_each(?))';
const DELETE_ENTRIES = 'DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))';

export async function insertEntries(database: SqlDatabase, entries: Entry[]): Promise<void> {
  const entryRows = entries.map(({ lines, ...entryRow }) => entryRow);
  const lineRows = entries.flatMap((entry) =>
    entry.lines.map((line, lineIndex) => ({ ...line, entryId: entry.id, lineIndex })),
  );
  await database.runAsync(INSERT_ENTRIES, [JSON.stringify(entryRows)]);
  await database.runAsync(INSERT_LINES, [JSON.stringify(lineRows)]);
}

/** Deletes the entries with `ids` and their lines. Resolves to the number of deleted entries. */
export async function deleteEntries(database: SqlDatabase, ids: string[]): Promise<number> {
  const parameters = [JSON.stringify(ids)];
  await database.runAsync(DELETE_LINES, parameters);
  const { changes } = await database.runAsync(DELETE_ENTRIES, parameters);
  return changes;
}

/** Inserts `entries` and deletes those with the same ids. Resolves to the number replaced. */
export async function replaceEntries(database: SqlDatabase, entries: Entry[]): Promise<number> {
  const ids = entries.map((entry) => entry.id);
  const replacedCount = await deleteEntries(database, ids);
  await insertEntries(database, entries);
  return replacedCount;
}
