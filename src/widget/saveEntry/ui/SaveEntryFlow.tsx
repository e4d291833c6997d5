import { type ReactElement, useState } from 'react';

import { draftActions, selectActiveCount, selectEditedEntry, useDraftStore } from '~/entity/draft';
import { calculateTally } from '~/entity/tally';
import { formatRupees } from '~/shared/lib';
import type { Denomination, Entry } from '~/shared/types';
import { DialogPanel, Overlay, showToast } from '~/shared/ui';

import { SaveSheet } from './SaveSheet';
import { useSaveForm } from '../model/useSaveForm';

const PROMPT_TITLE = 'Clear the counter?';

interface SaveEntryFlowProps {
  denominations: Denomination[];
  onClear: () => void;
  /** The parent unmounts the flow here. `updatedEntry` is null unless an edit was saved. */
  onHidden: (updatedEntry: Entry | null) => void;
}

/** The Save sheet and, for a new entry, the prompt to clear the Counter. It opens when mounted. */
export function SaveEntryFlow(props: SaveEntryFlowProps): ReactElement {
  const { denominations, onClear, onHidden } = props;
  const tally = calculateTally(denominations, useDraftStore(selectActiveCount));
  const isEditing = useDraftStore(selectEditedEntry) !== null;
  const [isVisible, setIsVisible] = useState(true);
  const [savedEntry, setSavedEntry] = useState<Entry | null>(null);
  const isPrompting = savedEntry !== null && !isEditing;
  const sheetTitle = isEditing ? 'Save changes' : 'Save this count';

  const form = useSaveForm(tally, (entry) => {
    setSavedEntry(entry);
    showToast(isEditing ? 'Changes saved' : 'Saved to History');
    if (isEditing) setIsVisible(false);
    else draftActions.clearDetails();
  });

  function requestClose(): void {
    if (!form.saveAction.isRunning) setIsVisible(false);
  }

  function handleClear(): void {
    onClear();
    setIsVisible(false);
  }

  return (
    <Overlay
      label={isPrompting ? PROMPT_TITLE : sheetTitle}
      isVisible={isVisible}
      placement={isPrompting ? 'center' : 'bottom'}
      onRequestClose={requestClose}
      onHidden={() => onHidden(isEditing ? savedEntry : null)}>
      {isPrompting ? (
        <DialogPanel
          title={PROMPT_TITLE}
          message={`${formatRupees(savedEntry.tallyedTotal)} is saved in History. Clear the counter to start a new count.`}
          confirmLabel="Clear"
          onConfirm={handleClear}
          onClose={requestClose}
        />
      ) : (
        <SaveSheet title={sheetTitle} tally={tally} form={form} onClose={requestClose} />
      )}
    </Overlay>
  );
}
