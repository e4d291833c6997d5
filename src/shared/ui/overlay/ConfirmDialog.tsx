import { type ReactElement, useRef } from 'react';

import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

interface ConfirmDialogProps extends Omit<DialogPanelProps, 'isDestructive'> {
  isVisible: boolean;
}

/**
 * Confirms an action that loses data. `onClose` runs for either answer. `onConfirm` runs once the
 * dialog is hidden, so it can navigate away without unmounting a presented modal.
 */
export function ConfirmDialog({
  isVisible,
  onConfirm,
  ...panelProps
}: ConfirmDialogProps): ReactElement {
  const isConfirmedRef = useRef(false);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
    panelProps.onClose();
  }

  function handleHidden(): void {
    if (!isConfirmedRef.current) return;
    isConfirmedRef.current = false;
    onConfirm();
  }

  return (
    <Overlay
      label={panelProps.title}
      isVisible={isVisible}
      placement="center"
      onRequestClose={panelProps.onClose}
      onHidden={handleHidden}>
      <DialogPanel {...panelProps} isDestructive onConfirm={handleConfirm} />
    </Overlay>
  );
}
