import type { ReactElement, ReactNode } from 'react';

import { draftActions, selectQuantity, useDraftStore } from '~/entity/draft';
import { getKindSuffix, type PanelAppearance } from '~/entity/tally';
import { MAX_QUANTITY } from '~/shared/consts';
import { formatFaceValue } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination, TypingPosition } from '~/shared/types';
import { Button, type ButtonVariant } from '~/shared/ui';

/** Banks bind notes in packets of 100. */
const PACKET_SIZE = 100;

interface PacketButtonProps {
  denominationId: string;
  variant: ButtonVariant;
}

function PacketButton({ denominationId, variant }: PacketButtonProps): ReactElement {
  const { haptics } = useServices();
  const isDisabled = useDraftStore(
    (state) => selectQuantity(state, denominationId) + PACKET_SIZE > MAX_QUANTITY,
  );

  return (
    <Button
      label={`+${PACKET_SIZE}`}
      variant={variant}
      size="toolbar"
      layout="grow"
      isDisabled={isDisabled}
      onPress={() => {
        if (draftActions.addToQuantity(denominationId, PACKET_SIZE)) haptics.playTick();
      }}
    />
  );
}

interface TypingToolbarProps {
  denominations: Denomination[];
  position: TypingPosition;
  appearance: PanelAppearance;
  /** Replaces Next from the last denomination on. */
  saveButton: ReactNode;
}

export function TypingToolbar({
  denominations,
  position,
  appearance,
  saveButton,
}: TypingToolbarProps): ReactElement {
  const { keyboard } = useServices();
  const { isNarrow } = useScreenLayout();
  const { denomination, nextDenomination, hasPrevious, goToPrevious, goToNext } = position;
  const { primaryButton, secondaryButton } = appearance;
  const kindSuffix = nextDenomination ? getKindSuffix(nextDenomination, denominations) : '';

  return (
    <>
      <Button
        label="Previous"
        icon="chevron-up"
        iconPosition="only"
        variant={secondaryButton}
        size="toolbar"
        layout="grow"
        isDisabled={!hasPrevious}
        onPress={goToPrevious}
      />
      {denomination && <PacketButton denominationId={denomination.id} variant={secondaryButton} />}
      <Button
        label="Done"
        variant={secondaryButton}
        size="toolbar"
        layout="grow"
        onPress={keyboard.dismiss}
      />
      {nextDenomination ? (
        <Button
          label={`Next ${formatFaceValue(nextDenomination.value)}${kindSuffix}`}
          icon={isNarrow || kindSuffix !== '' ? undefined : 'chevron-down'}
          iconPosition="trailing"
          variant={primaryButton}
          size="toolbar"
          layout="main"
          onPress={goToNext}
        />
      ) : (
        saveButton
      )}
    </>
  );
}
