import { useEffect } from 'react';

import { type SettingsRepository, useServices } from '~/shared/services';
import { showErrorToast } from '~/shared/ui';

import type { DraftState } from './draftSelectors';
import { useDraftStore } from './useDraftStore';

export function writeDraft(settings: SettingsRepository, state: DraftState): Promise<void> {
  const { count, details, edit } = state;
  return settings.write({
    draft: {
      count,
      details,
      edit: edit && { entryId: edit.entry.id, count: edit.count, details: edit.details },
    },
  });
}

/** Stores the draft on every change. Mount it only after `hydrateDraft` has resolved. */
export function useDraftPersistence(): void {
  const { settings } = useServices();

  useEffect(() => {
    let hasReportedFailure = false;

    async function persistDraft(state: DraftState): Promise<void> {
      try {
        await writeDraft(settings, state);
        hasReportedFailure = false;
      } catch {
        if (hasReportedFailure) return;
        hasReportedFailure = true;
        showErrorToast('This count may be lost if you close Ginti. Free some space on the phone.');
      }
    }

    // No debounce: a write that is still waiting is lost when the system ends the process.
    return useDraftStore.subscribe((state) => void persistDraft(state));
  }, [settings]);
}
