import { useSaveSettings, useSettings } from '~/entity/settings';
import type { HistorySort } from '~/shared/types';
import { showErrorToast } from '~/shared/ui';

/** A new order applies at once, and stays for this launch if it cannot be stored. */
export function useHistorySort(): [HistorySort, (sort: HistorySort) => void] {
  const storedSort = useSettings().historySort;
  const mutation = useSaveSettings();
  const unsavedSort = mutation.isSuccess ? undefined : mutation.variables?.historySort;

  function setSort(historySort: HistorySort): void {
    mutation.mutate(
      { historySort },
      { onError: () => showErrorToast('Could not remember this order for next time') },
    );
  }

  return [unsavedSort ?? storedSort, setSort];
}
