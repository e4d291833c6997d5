import { useSaveDenomination } from '~/entity/denomination';
import { draftActions } from '~/entity/draft';
import { formatFace, formatFaceValue, groupDigits } from '~/shared/lib';
import type { Denomination } from '~/shared/types';
import { showErrorToast, showToast } from '~/shared/ui';

interface DenominationSwitch {
  /** The requested state while the write is pending, otherwise the stored one. */
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

export function useDenominationSwitch(denomination: Denomination): DenominationSwitch {
  const mutation = useSaveDenomination();

  async function saveActiveState(isActive: boolean): Promise<void> {
    const face = formatFace(denomination);
    try {
      await mutation.mutateAsync({
        denomination: { ...denomination, isActive },
        replacedId: denomination.id,
      });
    } catch {
      showErrorToast(`Could not change the ${face}. Try again.`);
      return;
    }
    // Also when switching on: this rewrites a stored draft that an earlier failed write left stale.
    const droppedQuantity = draftActions.dropQuantity(denomination.id);
    if (droppedQuantity > 0) {
      showToast(
        `Removed ${formatFaceValue(denomination.value)} × ${groupDigits(droppedQuantity)} from the counter`,
      );
    }
  }

  return {
    isOn: mutation.isPending ? mutation.variables.denomination.isActive : denomination.isActive,
    setIsOn: (isOn) => void saveActiveState(isOn),
  };
}
