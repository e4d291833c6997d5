import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectActiveCount, selectCanSave, useDraftStore } from '~/entity/draft';
import { calculateTally, getPanelAppearance } from '~/entity/tally';
import type { ExclusiveAction } from '~/shared/lib';
import type { Denomination, TypingPosition } from '~/shared/types';
import { Button } from '~/shared/ui';

import { TotalSummary } from './TotalSummary';
import { TypingToolbar } from './TypingToolbar';

interface TotalBarProps {
  denominations: Denomination[];
  /** Makes the bar compact and replaces its buttons with the typing toolbar. */
  typingPosition: TypingPosition | null;
  shareAction: ExclusiveAction;
  onSave: () => void;
}

export function TotalBar(props: TotalBarProps): ReactElement {
  const { denominations, typingPosition, shareAction, onSave } = props;
  // Only TotalSummary subscribes to the figures, so a keystroke does not re-render the buttons.
  const appearance = useDraftStore((state) =>
    getPanelAppearance(calculateTally(denominations, selectActiveCount(state)).tallyedTotal),
  );
  const canSave = useDraftStore(selectCanSave);
  const isCompact = typingPosition !== null;

  const saveButton = (
    <Button
      label="Save"
      variant={canSave ? appearance.primaryButton : appearance.secondaryButton}
      size={isCompact ? 'toolbar' : 'bar'}
      layout={isCompact ? 'main' : 'half'}
      isDisabled={!canSave}
      onPress={onSave}
    />
  );

  return (
    <View
      className={clsx(
        'gap-2 px-3.5',
        appearance.className,
        isCompact ? 'rounded-t-panel pb-2 pt-2.5' : 'mx-2 mb-2 rounded-panel py-3',
      )}>
      <TotalSummary
        denominations={denominations}
        appearance={appearance}
        typingPosition={typingPosition}
      />
      <View className="flex-row items-center gap-2">
        {typingPosition ? (
          <TypingToolbar
            denominations={denominations}
            position={typingPosition}
            appearance={appearance}
            saveButton={saveButton}
          />
        ) : (
          <>
            <Button
              label="Share Tally"
              icon="share-social-outline"
              variant={appearance.secondaryButton}
              size="bar"
              layout="half"
              isDisabled={!canSave}
              isBusy={shareAction.isRunning}
              onPress={shareAction.run}
            />
            {saveButton}
          </>
        )}
      </View>
    </View>
  );
}
