import { create } from 'zustand';

import { MAX_QUANTITY } from '~/shared/consts';
import type { Count, DraftDetails, Entry, Workspace } from '~/shared/types';

import { type DraftState, selectQuantity } from './draftSelectors';
import { EMPTY_COUNT, getCountFromTally, hasCash, replaceQuantity } from '../lib/count';
import { getDetailsFromEntry } from '../lib/details';

export const useDraftStore = create<DraftState>(() => ({
  count: EMPTY_COUNT,
  details: {},
  edit: null,
}));

/** Updates the edit if one is in progress, otherwise the new count. */
function updateWorkspace(getChanges: (workspace: Workspace) => Partial<Workspace>): void {
  useDraftStore.setState((state) =>
    state.edit ? { edit: { ...state.edit, ...getChanges(state.edit) } } : getChanges(state),
  );
}

/** A date picked for a new count that has been emptied must not apply to the next one. */
function replaceNewCount({ details }: Workspace, count: Count): Workspace {
  return { count, details: hasCash(count) ? details : { ...details, countedAt: undefined } };
}

function updateCount(getNewCount: (count: Count) => Count): void {
  const isEditing = useDraftStore.getState().edit !== null;
  updateWorkspace((workspace) => {
    const count = getNewCount(workspace.count);
    return isEditing ? { count } : replaceNewCount(workspace, count);
  });
}

function setQuantity(denominationId: string, quantity: number): void {
  updateCount((count) => replaceQuantity(count, denominationId, quantity));
}

export const draftActions = {
  setQuantity,

  /** Adds `delta` to a quantity. Returns false, and changes nothing, if that leaves its range. */
  addToQuantity: (denominationId: string, delta: number): boolean => {
    const quantity = selectQuantity(useDraftStore.getState(), denominationId) + delta;
    if (quantity < 0 || quantity > MAX_QUANTITY) return false;
    setQuantity(denominationId, quantity);
    return true;
  },

  /** Removes a quantity from the new count, never from an edit. Returns the removed quantity. */
  dropQuantity: (denominationId: string): number => {
    const { count } = useDraftStore.getState();
    useDraftStore.setState((state) =>
      replaceNewCount(state, replaceQuantity(count, denominationId, 0)),
    );
    return count.quantities[denominationId] ?? 0;
  },

  setAmounts: (amounts: Partial<Omit<Count, 'quantities'>>): void =>
    updateCount((count) => ({ ...count, ...amounts })),

  setDetails: (changes: DraftDetails): void =>
    updateWorkspace(({ details }) => ({ details: { ...details, ...changes } })),

  clearDetails: (): void => updateWorkspace(() => ({ details: {} })),

  clearCount: (): void => updateWorkspace(() => ({ count: EMPTY_COUNT, details: {} })),

  startEdit: (entry: Entry): void =>
    useDraftStore.setState({
      edit: { entry, count: getCountFromTally(entry), details: getDetailsFromEntry(entry) },
    }),

  endEdit: (): void => useDraftStore.setState({ edit: null }),
};
