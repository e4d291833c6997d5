import { type ReactElement, useState } from 'react';

import { selectCanClear, useDraftStore } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { Button, ConfirmDialog, Logo, TabHeader } from '~/shared/ui';

interface CounterHeaderProps {
  onClear: () => void;
}

export function CounterHeader({ onClear }: CounterHeaderProps): ReactElement {
  const { keyboard } = useServices();
  const canClear = useDraftStore(selectCanClear);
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
        trailing={
          <Button
            label="Clear"
            icon="refresh-outline"
            variant="secondary"
            size="pill"
            isDisabled={!canClear}
            onPress={requestClear}
          />
        }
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
