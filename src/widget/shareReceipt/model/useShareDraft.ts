import { selectActiveCount, selectEditedEntry, useDraftStore } from '~/entity/draft';
import { useSettings } from '~/entity/settings';
import { calculateTally, formatDefaultTitle } from '~/entity/tally';
import type { ExclusiveAction } from '~/shared/lib';
import { useDateFormatter } from '~/shared/services';
import type { Denomination } from '~/shared/types';

import { useShareReceipt } from './useShareReceipt';

/** Shares the Counter's current count without saving it. */
export function useShareDraft(denominations: Denomination[]): ExclusiveAction {
  const { labels } = useSettings();
  const dateFormatter = useDateFormatter();

  return useShareReceipt(() => {
    const state = useDraftStore.getState();
    const editedEntry = selectEditedEntry(state);
    const countedAt = editedEntry?.countedAt ?? new Date().toISOString();

    return {
      ...calculateTally(denominations, selectActiveCount(state)),
      countedAt,
      title: editedEntry?.title ?? formatDefaultTitle(countedAt, dateFormatter),
      description: editedEntry?.description ?? null,
      labelsSnapshot: labels,
    };
  });
}
