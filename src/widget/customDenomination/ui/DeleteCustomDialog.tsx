import type { ReactElement } from 'react';

import { useDeleteDenomination } from '~/entity/denomination';
import { draftActions, selectQuantity, useDraftStore } from '~/entity/draft';
import { formatFace, groupDigits } from '~/shared/lib';
import type { Denomination } from '~/shared/types';
import { ConfirmDialog, showErrorToast, showToast } from '~/shared/ui';

interface DeleteCustomDialogProps {
  denomination: Denomination;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteCustomDialog({
  denomination,
  ...dialogProps
}: DeleteCustomDialogProps): ReactElement {
  const deleteMutation = useDeleteDenomination();
  const quantity = useDraftStore((state) => selectQuantity(state, denomination.id));
  const face = formatFace(denomination);
  const quantityClause = quantity > 0 ? `, with its quantity of ${groupDigits(quantity)}` : '';

  async function deleteDenomination(): Promise<void> {
    try {
      await deleteMutation.mutateAsync(denomination.id);
      draftActions.dropQuantity(denomination.id);
      showToast(`${face} deleted`);
    } catch {
      showErrorToast(`Could not delete the ${face}. Try again.`);
    }
  }

  return (
    <ConfirmDialog
      title={`Delete the ${face}?`}
      message={`It will be removed from the counter${quantityClause}. Saved counts do not change.`}
      confirmLabel="Delete"
      onConfirm={() => void deleteDenomination()}
      {...dialogProps}
    />
  );
}
