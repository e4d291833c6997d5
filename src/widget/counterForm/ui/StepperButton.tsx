import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';

import { draftActions } from '~/entity/draft';
import { formatFace } from '~/shared/lib';
import { useServices } from '~/shared/services';
import type { Denomination } from '~/shared/types';
import { Icon, PressableScale } from '~/shared/ui';

import { useHoldRepeat } from '../model/useHoldRepeat';

const DIRECTIONS = {
  add: { delta: 1, verb: 'Add', icon: 'add-outline' },
  remove: { delta: -1, verb: 'Remove', icon: 'remove-outline' },
} as const;

interface StepperButtonProps {
  denomination: Denomination;
  direction: keyof typeof DIRECTIONS;
  isDisabled: boolean;
}

export const StepperButton = memo(function StepperButton({
  denomination,
  direction,
  isDisabled,
}: StepperButtonProps): ReactElement {
  const { haptics } = useServices();
  const { delta, verb, icon } = DIRECTIONS[direction];

  function applyStep(): boolean {
    const hasChanged = draftActions.addToQuantity(denomination.id, delta);
    if (hasChanged) haptics.playTick();
    return hasChanged;
  }

  const { startRepeating, stopRepeating } = useHoldRepeat(applyStep);

  return (
    <PressableScale
      aria-label={`${verb} one ${formatFace(denomination)}`}
      disabled={isDisabled}
      onPress={applyStep}
      onLongPress={startRepeating}
      // Also fires when a scroll view becomes the responder.
      onPressOut={stopRepeating}
      hitSlop={2}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-control active:bg-primary-soft',
        isDisabled && 'opacity-40',
      )}>
      <Icon name={icon} size={24} color={isDisabled ? 'muted' : 'primary'} />
    </PressableScale>
  );
});
