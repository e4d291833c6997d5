import { SEED_DENOMINATIONS } from '~/shared/consts';

import type { SqlDatabase } from './connection';
import { upsertDenominations } from './denominationRepository';

const CREATE_TABLES = `
  CREATE TABLE denominations (
    id TEXT PRIMARY KEY,
    value INTEGER NOT NULL CHECK (value BETWEEN 1 AND 100000),
    kind TEXT NOT NULL CHECK (kind IN ('note', 'coin')),
    name TEXT CHECK (length(name) BETWEEN 1 AND 20),
    is_custom INTEGER NOT NULL CHECK (is_custom IN (0, 1)),
    is_active INTEGER NOT NULL CHECK (is_active IN (0, 1)),
    sort_order INTEGER NOT NULL,
    UNIQUE (value, kind)
  ) STRICT;

  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    counted_at TEXT NOT NULL,
    description TEXT CHECK (length(description) BETWEEN 1 AND 300),
    plus_amount INTEGER NOT NULL CHECK (plus_amount BETWEEN 0 AND 99999999),
    minus_amount INTEGER NOT NULL CHECK (minus_amount BETWEEN 0 AND 99999999),
    denom_total INTEGER NOT NULL CHECK (denom_total >= 0),
    tallyed_total INTEGER NOT NULL CHECK (tallyed_total = denom_total + plus_amount - minus_amount),
    notes_count INTEGER NOT NULL CHECK (notes_count >= 0),
    coins_count INTEGER NOT NULL CHECK (coins_count >= 0),
    amount_words TEXT NOT NULL,
    labels_snapshot TEXT NOT NULL CHECK (json_valid(labels_snapshot)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE INDEX entries_by_time ON entries (counted_at, created_at, id);

  CREATE TABLE entry_lines (
    id TEXT GENERATED ALWAYS AS (entry_id || ':' || line_index) VIRTUAL,
    entry_id TEXT NOT NULL REFERENCES entries (id),
    line_index INTEGER NOT NULL,
    value INTEGER NOT NULL CHECK (value BETWEEN 1 AND 100000),
    kind TEXT NOT NULL CHECK (kind IN ('note', 'coin')),
    name TEXT CHECK (length(name) BETWEEN 1 AND 20),
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 99999),
    row_total INTEGER NOT NULL CHECK (row_total = value * quantity),
    PRIMARY KEY (entry_id, line_index)
  ) STRICT, WITHOUT ROWID;
`;

const ADD_EXPECTED_AMOUNT = `
  ALTER TABLE entries
  ADD COLUMN expected_amount INTEGER CHECK (expected_amount BETWEEN 0 AND 99999999);
`;

// With the searched columns in the sort index, a search reads table rows only for its matches.
const ADD_SEARCH_COLUMNS_TO_INDEX = `
  DROP INDEX entries_by_time;
  CREATE INDEX entries_by_time
  ON entries (counted_at, created_at, id, title, description, tallyed_total);
`;

/** The script at index N upgrades user_version N to N + 1. Never edit a released script. */
export const MIGRATIONS = [CREATE_TABLES, ADD_EXPECTED_AMOUNT, ADD_SEARCH_COLUMNS_TO_INDEX];

/** Applies pending migrations and seeds a new database. The caller provides the transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} is newer than supported version ${MIGRATIONS.length}`);
  }

  for (const script of MIGRATIONS.slice(version)) {
    await database.execAsync(script);
  }
  if (version === 0) {
    await upsertDenominations(database, SEED_DENOMINATIONS);
  }
  // PRAGMA statements cannot bind parameters.
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
