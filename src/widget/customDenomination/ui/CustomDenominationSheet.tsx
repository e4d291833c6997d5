import { type ReactElement, useState } from 'react';

import { formatFace } from '~/shared/lib';
import type { Denomination } from '~/shared/types';
import { DialogPanel, DISCARD_QUESTION, Overlay, showToast } from '~/shared/ui';

import { CustomFormPanel } from './CustomFormPanel';
import { useCustomForm } from '../model/useCustomForm';

interface CustomDenominationSheetProps {
  /** Null adds a denomination. */
  original: Denomination | null;
  /** The parent unmounts the sheet here. */
  onHidden: (hasAdded: boolean) => void;
}

/** Adds or edits a custom denomination. It opens when mounted. */
export function CustomDenominationSheet(props: CustomDenominationSheetProps): ReactElement {
  const { original, onHidden } = props;
  const [hasAdded, setHasAdded] = useState(false);
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = original ? 'Edit custom' : 'Add custom';

  const form = useCustomForm(original, (denomination) => {
    showToast(`${formatFace(denomination)} ${original ? 'saved' : 'added'}`);
    setIsVisible(false);
    setHasAdded(original === null);
  });

  function requestClose(): void {
    if (form.saveAction.isRunning) return;
    if (isConfirmingDiscard) setIsConfirmingDiscard(false);
    else if (form.hasChanges && isVisible) setIsConfirmingDiscard(true);
    else setIsVisible(false);
  }

  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      placement={isConfirmingDiscard ? 'center' : 'bottom'}
      onRequestClose={requestClose}
      onHidden={() => onHidden(hasAdded)}>
      {isConfirmingDiscard ? (
        <DialogPanel
          {...DISCARD_QUESTION}
          isDestructive
          onConfirm={() => setIsVisible(false)}
          onClose={requestClose}
        />
      ) : (
        <CustomFormPanel
          title={title}
          actionLabel={original ? 'Save' : 'Add'}
          form={form}
          onClose={requestClose}
        />
      )}
    </Overlay>
  );
}
