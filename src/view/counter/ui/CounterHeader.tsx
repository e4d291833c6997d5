import { type ReactElement, useState } from 'react';

import { selectCanClear, useDeferredDraft } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { Button, ConfirmDialog, Logo, TabHeader } from '~/shared/ui';

/** A separate component, so that the first digit of a count does not re-render the dialog. */
function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const canClear = useDeferredDraft(selectCanClear);
  return (
    <Button
      label="Clear"
      icon="refresh-outline"
      variant="secondary"
      size="pill"
      isDisabled={!canClear}
      onPress={onPress}
    />
  );
}

interface CounterHeaderProps {
  onClear: () => void;
}

export function CounterHeader({ onClear }: CounterHeaderProps): ReactElement {
  const { keyboard } = useServices();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function requestClear(): void {
    keyboard.dismiss();
    setIsConfirmingClear(true);
  }

  return (
    <>
      <TabHeader
        title="Ginti"
        leading={<Logo size={30} />}
        trailing={<ClearButton onPress={requestClear} />}
      />
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title="Clear the counter?"
        message="Every quantity and amount on the counter will be removed. History does not change."
        confirmLabel="Clear"
        onConfirm={onClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </>
  );
}
