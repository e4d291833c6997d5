import type { DenominationRepository } from '~/shared/services';
import type { Denomination } from '~/shared/types';

import type { Connection, SqlDatabase } from './connection';

interface DenominationRow extends Omit<Denomination, 'isCustom' | 'isActive'> {
  isCustom: number;
  isActive: number;
}

const SELECT_DENOMINATIONS = `
  SELECT id, value, kind, name,
    is_custom AS isCustom, is_active AS isActive, sort_order AS sortOrder
  FROM denominations`;

const UPSERT_DENOMINATION = `
  INSERT INTO denominations (id, value, kind, name, is_custom, is_active, sort_order)
  VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, is_active = excluded.is_active`;

export async function upsertDenominations(
  database: SqlDatabase,
  denominations: Denomination[],
): Promise<void> {
  for (const { id, value, kind, name, isCustom, isActive, sortOrder } of denominations) {
    const parameters = [id, value, kind, name, Number(isCustom), Number(isActive), sortOrder];
    await database.runAsync(UPSERT_DENOMINATION, parameters);
  }
}

async function deleteDenomination(database: SqlDatabase, id: string): Promise<void> {
  await database.runAsync('DELETE FROM denominations WHERE id = ?', [id]);
}

export function createDenominationRepository(connection: Connection): DenominationRepository {
  return {
    listAll: async () => {
      const rows = await connection.selectRows<DenominationRow>(SELECT_DENOMINATIONS);
      return rows.map((row) => ({
        ...row,
        isCustom: row.isCustom === 1,
        isActive: row.isActive === 1,
      }));
    },

    save: (denomination, replacedId) =>
      connection.runTransaction(async (database) => {
        await deleteDenomination(database, replacedId);
        await upsertDenominations(database, [denomination]);
      }),

    delete: (id) => connection.runTransaction((database) => deleteDenomination(database, id)),
  };
}
