import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useServices } from '../../services';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'Your changes are not saved yet. Choose Keep to continue editing.',
  confirmLabel: 'Discard',
};

export interface DiscardPrompt {
  isVisible: boolean;
  /** Shows the dialog. `onDiscard` runs if the user chooses Discard. */
  open: (onDiscard: () => void) => void;
  close: () => void;
  discard: () => void;
}

export function useDiscardPrompt(): DiscardPrompt {
  const { keyboard } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const [request, setRequest] = useState<{ onDiscard: () => void } | null>(null);

  return {
    isVisible,
    open: (onDiscard) => {
      keyboard.dismiss();
      setRequest({ onDiscard });
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
    discard: () => request?.onDiscard(),
  };
}

interface DiscardDialogProps {
  prompt: DiscardPrompt;
}

export function DiscardDialog({ prompt }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={prompt.isVisible}
      {...DISCARD_QUESTION}
      onConfirm={prompt.discard}
      onClose={prompt.close}
    />
  );
}
