import { SMALL_NOTES, SORT_ORDERS } from '~/shared/consts';
import { getFaceId } from '~/shared/lib';
import type { Denomination, NamedFace } from '~/shared/types';

export interface DenominationGroup {
  title: string;
  denominations: Denomination[];
}

/** Merges `lists` into display order. For a repeated id, the last row wins. */
function mergeLists(...lists: Denomination[][]): Denomination[] {
  const rowsById = new Map(lists.flat().map((row) => [row.id, row]));
  return [...rowsById.values()].sort((a, b) => a.sortOrder - b.sortOrder || b.value - a.value);
}

function isSmallNote({ id }: Denomination): boolean {
  return SMALL_NOTES.some((smallNote) => smallNote.id === id);
}

/** Returns `storedRows` and the small notes that are not stored yet, in display order. */
export function completeDenominations(storedRows: Denomination[]): Denomination[] {
  return mergeLists(SMALL_NOTES, storedRows);
}

export function createCustomDenomination(face: NamedFace, isActive: boolean): Denomination {
  const { value, kind, name } = face;
  const sortOrder = SORT_ORDERS.custom;
  return { id: getFaceId(face), value, kind, name, isCustom: true, isActive, sortOrder };
}

/** Returns a denomination of either kind with `value`, an active one if there is any. */
export function findByValue(rows: Denomination[], value: number): Denomination | undefined {
  const matches = rows.filter((row) => row.value === value);
  return matches.find((row) => row.isActive) ?? matches[0];
}

/**
 * Returns the Counter's rows: the active denominations and one for each of `editedLines`, even if
 * its denomination has since been switched off, changed or deleted.
 */
export function getCounterDenominations(
  rows: Denomination[],
  editedLines: NamedFace[],
): Denomination[] {
  const activeRows = rows.filter((row) => row.isActive);
  const lineRows = editedLines.map((line) => {
    const builtInRow = rows.find((row) => !row.isCustom && row.id === getFaceId(line));
    return builtInRow ?? createCustomDenomination(line, true);
  });
  return mergeLists(activeRows, lineRows);
}

/** Returns the Counter's sections, without the empty ones. */
export function groupForCounter(rows: Denomination[]): DenominationGroup[] {
  const builtInRows = rows.filter((row) => !row.isCustom);
  return [
    { title: 'Notes', denominations: builtInRows.filter((row) => row.kind === 'note') },
    { title: 'Coins', denominations: builtInRows.filter((row) => row.kind === 'coin') },
    { title: 'Custom', denominations: rows.filter((row) => row.isCustom) },
  ].filter((group) => group.denominations.length > 0);
}

/** Returns the built-in sections of the Denominations screen. */
export function groupForSettings(rows: Denomination[]): DenominationGroup[] {
  return [
    ...groupForCounter(rows.filter((row) => !row.isCustom && !isSmallNote(row))),
    { title: 'Small notes', denominations: rows.filter(isSmallNote) },
  ];
}

/** Returns, for example, "5 of 8 on". */
export function summarizeSwitches(rows: Denomination[]): string {
  return `${rows.filter((row) => row.isActive).length} of ${rows.length} on`;
}
