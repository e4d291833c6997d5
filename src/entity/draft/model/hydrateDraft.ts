import { getFaceId } from '~/shared/lib';
import type { Services } from '~/shared/services';
import type { Count } from '~/shared/types';

import { storedDraftSchema } from './draftSchema';
import type { DraftState } from './draftSelectors';
import { writeDraft } from './useDraftPersistence';
import { useDraftStore } from './useDraftStore';
import { areCountsEqual } from '../lib/count';
import { getDetailsFromEntry } from '../lib/details';

function retainQuantities(count: Count, denominationIds: string[]): Count {
  const entries = Object.entries(count.quantities).filter(
    ([id, quantity]) => quantity > 0 && denominationIds.includes(id),
  );
  return { ...count, quantities: Object.fromEntries(entries) };
}

/**
 * Loads the stored draft into the store. The draft and the database are written separately, so a
 * crash can leave a quantity for an inactive denomination or an edit of a deleted entry. Both are
 * dropped here.
 */
export async function hydrateDraft(
  { settings, entries }: Services,
  activeDenominationIds: string[],
): Promise<void> {
  const stored = storedDraftSchema.parse(await settings.read('draft').catch(() => null));
  const count = retainQuantities(stored.count, activeDenominationIds);
  const state: DraftState = { count, details: stored.details, edit: null };

  const entry = stored.edit && (await entries.findById(stored.edit.entryId));
  if (stored.edit && entry) {
    const editableIds = [...activeDenominationIds, ...entry.lines.map(getFaceId)];
    state.edit = {
      entry,
      count: retainQuantities(stored.edit.count, editableIds),
      details: { ...getDetailsFromEntry(entry), ...stored.edit.details },
    };
  }

  useDraftStore.setState(state);
  if (!areCountsEqual(count, stored.count)) {
    // If this write fails, the next change to the draft stores the same correction.
    await writeDraft(settings, state).catch(() => undefined);
  }
}
