import {
  selectActiveCount,
  selectActiveDetails,
  selectCanSave,
  useDraftStore,
} from '~/entity/draft';
import { useSettings } from '~/entity/settings';
import { calculateTally, formatDefaultTitle } from '~/entity/tally';
import { type ExclusiveAction, normalizeText } from '~/shared/lib';
import { useDateFormatter } from '~/shared/services';
import type { Denomination } from '~/shared/types';

import { useShareReceipt } from './useShareReceipt';

/** Shares the Counter's current count without saving it. */
export function useShareDraft(denominations: Denomination[]): ExclusiveAction {
  const { labels } = useSettings();
  const dateFormatter = useDateFormatter();

  return useShareReceipt(() => {
    const state = useDraftStore.getState();
    // Retry can be tapped after the count has been emptied.
    if (!selectCanSave(state)) return null;
    const details = selectActiveDetails(state);
    const { title = '', description = '', countedAt = new Date().toISOString() } = details;

    return {
      ...calculateTally(denominations, selectActiveCount(state)),
      countedAt,
      title: normalizeText(title) || formatDefaultTitle(countedAt, dateFormatter),
      description: normalizeText(description) || null,
      labelsSnapshot: labels,
    };
  });
}
