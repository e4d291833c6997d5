import type { Count, Entry } from '~/shared/types';

import { areCountsEqual, getCountFromTally } from '../lib/count';

/** What the user has entered for one entry, new or edited. */
export interface Workspace {
  count: Count;
  /** The Save sheet fields that the user changed. They outlast the sheet but not a restart. */
  details: { title?: string; countedAt?: string; description?: string };
}

export interface DraftState extends Workspace {
  /** The edit in progress. The new count stays unchanged until it ends. */
  edit: (Workspace & { entry: Entry }) | null;
}

/** Selects the count that the Counter shows. */
export function selectActiveCount(state: DraftState): Count {
  return (state.edit ?? state).count;
}

export function selectActiveDetails(state: DraftState): Workspace['details'] {
  return (state.edit ?? state).details;
}

export function selectQuantity(state: DraftState, denominationId: string): number {
  return selectActiveCount(state).quantities[denominationId] ?? 0;
}

export function selectEditedEntry(state: DraftState): Entry | null {
  return state.edit?.entry ?? null;
}

/** An expected amount alone is not a count. */
export function selectCanSave(state: DraftState): boolean {
  const { quantities, plusAmount, minusAmount } = selectActiveCount(state);
  return Object.keys(quantities).length > 0 || plusAmount > 0 || minusAmount > 0;
}

export function selectCanClear(state: DraftState): boolean {
  return selectCanSave(state) || selectActiveCount(state).expectedAmount !== null;
}

export function selectHasUnsavedEdit({ edit }: DraftState): boolean {
  if (!edit) return false;
  const { entry, count, details } = edit;
  const hasChangedDetails = (['title', 'countedAt', 'description'] as const).some(
    (field) => details[field] !== undefined && details[field] !== (entry[field] ?? ''),
  );
  return hasChangedDetails || !areCountsEqual(count, getCountFromTally(entry));
}
