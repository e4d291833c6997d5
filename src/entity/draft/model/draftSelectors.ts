import { shallow } from 'zustand/shallow';

import type { Count, DraftDetails, Entry, Workspace } from '~/shared/types';

import { areCountsEqual, getCountFromTally, hasCash } from '../lib/count';
import { getDetailsFromEntry } from '../lib/details';

export interface DraftState extends Workspace {
  /** The edit in progress. The new count stays unchanged until it ends. */
  edit: (Workspace & { entry: Entry }) | null;
}

/** Selects the count that the Counter shows. */
export function selectActiveCount(state: DraftState): Count {
  return (state.edit ?? state).count;
}

export function selectActiveDetails(state: DraftState): DraftDetails {
  return (state.edit ?? state).details;
}

export function selectQuantity(state: DraftState, denominationId: string): number {
  return selectActiveCount(state).quantities[denominationId] ?? 0;
}

export function selectEditedEntry(state: DraftState): Entry | null {
  return state.edit?.entry ?? null;
}

export function selectCanSave(state: DraftState): boolean {
  return hasCash(selectActiveCount(state));
}

export function selectCanClear(state: DraftState): boolean {
  return selectCanSave(state) || selectActiveCount(state).expectedAmount !== null;
}

export function selectHasUnsavedEdit({ edit }: DraftState): boolean {
  if (!edit) return false;
  const { entry, count, details } = edit;
  return (
    !shallow(details, getDetailsFromEntry(entry)) ||
    !areCountsEqual(count, getCountFromTally(entry))
  );
}
