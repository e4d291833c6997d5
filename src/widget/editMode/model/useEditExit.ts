import { draftActions, selectHasUnsavedEdit, useDraftStore } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { type DiscardPrompt, useDiscardPrompt } from '~/shared/ui';

interface EditExit {
  /** Ends edit mode and calls `navigate`, after asking if that would lose changes. */
  requestExit: (navigate: () => void) => void;
  /** For a DiscardDialog that stays mounted after edit mode ends. */
  discardPrompt: DiscardPrompt;
}

export function useEditExit(): EditExit {
  const { keyboard } = useServices();
  const discardPrompt = useDiscardPrompt();

  function requestExit(navigate: () => void): void {
    function exitEditMode(): void {
      keyboard.dismiss();
      draftActions.endEdit();
      navigate();
    }

    if (selectHasUnsavedEdit(useDraftStore.getState())) discardPrompt.open(exitEditMode);
    else exitEditMode();
  }

  return { requestExit, discardPrompt };
}
