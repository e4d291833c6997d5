import { getFaceId } from '../lib/face';
import type { Denomination, DenominationKind } from '../types';

const NOTE_VALUES = [5000, 2000, 1000, 500, 200, 100, 75, 50];
const SMALL_NOTE_VALUES = [20, 10, 5];
const COIN_VALUES = [20, 10, 5, 2, 1];
const INACTIVE_NOTE_VALUES = [5000, 1000, 75, ...SMALL_NOTE_VALUES];

/** Rows are listed by ascending `sortOrder`, then by descending value. */
export const SORT_ORDERS = { note: 0, coin: 1, custom: 2 };

function createBuiltIn(value: number, kind: DenominationKind): Denomination {
  return {
    id: getFaceId({ value, kind }),
    value,
    kind,
    name: null,
    isCustom: false,
    isActive: kind === 'coin' || !INACTIVE_NOTE_VALUES.includes(value),
    sortOrder: SORT_ORDERS[kind],
  };
}

/** The rows that the first run stores. */
export const SEED_DENOMINATIONS: Denomination[] = [
  ...NOTE_VALUES.map((value) => createBuiltIn(value, 'note')),
  ...COIN_VALUES.map((value) => createBuiltIn(value, 'coin')),
];

/** Optional paper notes. Each is stored when it is first switched on. */
export const SMALL_NOTES: Denomination[] = SMALL_NOTE_VALUES.map((value) =>
  createBuiltIn(value, 'note'),
);

export const BUILT_IN_DENOMINATIONS: Denomination[] = [...SEED_DENOMINATIONS, ...SMALL_NOTES];
