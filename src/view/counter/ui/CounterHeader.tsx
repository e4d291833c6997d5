import { type ReactElement, useState } from 'react';

import { draftActions, selectCanClear, useDraftStore } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { Button, ConfirmDialog, Logo, TabHeader } from '~/shared/ui';

export function CounterHeader(): ReactElement {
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
        onConfirm={draftActions.clearCount}
        onClose={() => setIsConfirmingClear(false)}
      />
    </>
  );
}
