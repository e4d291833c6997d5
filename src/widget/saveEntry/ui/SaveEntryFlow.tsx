import { type ReactElement, useState } from 'react';

import { draftActions, selectEditedEntry, useDraftStore } from '~/entity/draft';
import { formatRupees } from '~/shared/lib';
import type { Denomination, Entry } from '~/shared/types';
import { DialogPanel, Overlay, showToast } from '~/shared/ui';

import { SaveSheet } from './SaveSheet';

const PROMPT_TITLE = 'Clear the counter?';

interface SaveEntryFlowProps {
  isVisible: boolean;
  denominations: Denomination[];
  onClose: () => void;
  /** Called in edit mode, once the entry is updated and the sheet is hidden. */
  onUpdated: (entry: Entry) => void;
}

/** The Save sheet and, for a new entry, the prompt to clear the Counter, in one modal. */
export function SaveEntryFlow(props: SaveEntryFlowProps): ReactElement {
  const { isVisible, denominations, onClose, onUpdated } = props;
  const isEditing = useDraftStore(selectEditedEntry) !== null;
  const [savedEntry, setSavedEntry] = useState<Entry | null>(null);
  const isPrompting = savedEntry !== null && !isEditing;
  const sheetTitle = isEditing ? 'Save changes' : 'Save this count';

  function handleSaved(entry: Entry): void {
    setSavedEntry(entry);
    if (isEditing) {
      showToast('Changes saved');
      onClose();
    } else {
      showToast('Saved to History');
      draftActions.clearDetails();
    }
  }

  function handleClear(): void {
    draftActions.clearCount();
    onClose();
  }

  function handleHidden(): void {
    setSavedEntry(null);
    if (savedEntry && isEditing) onUpdated(savedEntry);
  }

  return (
    <Overlay
      label={isPrompting ? PROMPT_TITLE : sheetTitle}
      isVisible={isVisible}
      placement={isPrompting ? 'center' : 'bottom'}
      onRequestClose={onClose}
      onHidden={handleHidden}>
      {isPrompting ? (
        <DialogPanel
          title={PROMPT_TITLE}
          message={`${formatRupees(savedEntry.tallyedTotal)} is saved in History. Clear the counter to start a new count.`}
          confirmLabel="Clear"
          onConfirm={handleClear}
          onClose={onClose}
        />
      ) : (
        <SaveSheet
          title={sheetTitle}
          denominations={denominations}
          onSaved={handleSaved}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
}
