import type { Entry, EntryPageRequest, Labels, TallyLine } from '~/shared/types';

import type { SqlQuery, SqlValue } from './connection';
import { buildSearchCondition } from './searchCondition';

export interface EntryRow extends Omit<Entry, 'labelsSnapshot' | 'lines'> {
  labelsJson: string;
  linesJson: string;
}

export const SELECT_ENTRIES = `
  SELECT id, title, counted_at AS countedAt, description,
    plus_amount AS plusAmount, minus_amount AS minusAmount, expected_amount AS expectedAmount,
    denom_total AS denomTotal, tallyed_total AS tallyedTotal,
    notes_count AS notesCount, coins_count AS coinsCount, amount_words AS amountWords,
    created_at AS createdAt, updated_at AS updatedAt, labels_snapshot AS labelsJson,
    (
      SELECT json_group_array(
        json_object(
          'value', value, 'kind', kind, 'name', name, 'quantity', quantity, 'rowTotal', row_total
        )
        ORDER BY line_index
      )
      FROM entry_lines WHERE entry_id = entries.id
    ) AS linesJson
  FROM entries`;

const SORT_SQL = {
  latest: { comparison: '<', order: 'counted_at DESC, created_at DESC, id DESC' },
  oldest: { comparison: '>', order: 'counted_at, created_at, id' },
};

export function parseEntryRow({ labelsJson, linesJson, ...columns }: EntryRow): Entry {
  return {
    ...columns,
    labelsSnapshot: JSON.parse(labelsJson) as Labels,
    lines: JSON.parse(linesJson) as TallyLine[],
  };
}

export function buildPageQuery({ sort, limit, cursor, search }: EntryPageRequest): SqlQuery {
  const { comparison, order } = SORT_SQL[sort];
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];

  if (cursor) {
    conditions.push(`(counted_at, created_at, id) ${comparison} (?, ?, ?)`);
    parameters.push(cursor.countedAt, cursor.createdAt, cursor.id);
  }
  if (search) {
    const condition = buildSearchCondition(search);
    conditions.push(condition.sql);
    parameters.push(...condition.parameters);
  }

  const whereClause = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
  return {
    sql: `${SELECT_ENTRIES} ${whereClause} ORDER BY ${order} LIMIT ?`,
    parameters: [...parameters, limit],
  };
}
