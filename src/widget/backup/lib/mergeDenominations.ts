import { createCustomDenomination, findByValue } from '~/entity/denomination';
import { BUILT_IN_DENOMINATIONS, MAX_CUSTOM_DENOMINATIONS } from '~/shared/consts';
import { getFaceId } from '~/shared/lib';
import type { Count, Denomination } from '~/shared/types';

import type { BackupDenomination } from './backupFormat';

export interface DenominationChanges {
  addedRows: Denomination[];
  switchedRows: Denomination[];
  /** The number of missing custom rows that exceed the limit or whose value has another kind here. */
  skippedRowCount: number;
}

function findMissingCustomRows(
  current: Denomination[],
  incoming: BackupDenomination[],
): Denomination[] {
  const missingRows = incoming.filter(
    (row) => row.isCustom && !current.some(({ id }) => id === getFaceId(row)),
  );
  const rowsByValue = new Map(missingRows.map((row) => [row.value, row]));
  return [...rowsByValue.values()].map((row) => createCustomDenomination(row, row.isActive));
}

/** A built-in row takes the backup's switch if it has its default and no quantity in `count`. */
function findSwitchedRows(
  current: Denomination[],
  incoming: BackupDenomination[],
  count: Count,
): Denomination[] {
  return BUILT_IN_DENOMINATIONS.filter(
    ({ id, isActive }) =>
      count.quantities[id] === undefined &&
      current.some((row) => row.id === id && row.isActive === isActive) &&
      incoming.some((row) => getFaceId(row) === id && row.isActive !== isActive),
  ).map((defaultRow) => ({ ...defaultRow, isActive: !defaultRow.isActive }));
}

export function mergeDenominations(
  current: Denomination[],
  incoming: BackupDenomination[],
  count: Count,
): DenominationChanges {
  const missingRows = findMissingCustomRows(current, incoming);
  const capacity = MAX_CUSTOM_DENOMINATIONS - current.filter((row) => row.isCustom).length;
  const addedRows = missingRows
    .filter((row) => !findByValue(current, row.value))
    .slice(0, capacity);

  return {
    addedRows,
    switchedRows: findSwitchedRows(current, incoming, count),
    skippedRowCount: missingRows.length - addedRows.length,
  };
}
