import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectActiveCount, useDraftStore } from '~/entity/draft';
import { calculateTally, getPanelAppearance } from '~/entity/tally';
import type { ExclusiveAction } from '~/shared/lib';
import type { Denomination, TypingPosition } from '~/shared/types';

import { SaveButton, ShareButton } from './CountButtons';
import { TotalSummary } from './TotalSummary';
import { TypingToolbar } from './TypingToolbar';

interface TotalBarProps {
  denominations: Denomination[];
  /** Makes the bar compact and replaces its buttons with the typing toolbar. */
  typingPosition: TypingPosition | null;
  shareAction: ExclusiveAction;
  onSave: () => void;
}

/** The figures and the buttons subscribe to the draft, so a keystroke does not re-render the bar. */
export function TotalBar(props: TotalBarProps): ReactElement {
  const { denominations, typingPosition, shareAction, onSave } = props;
  const appearance = useDraftStore((state) =>
    getPanelAppearance(calculateTally(denominations, selectActiveCount(state)).tallyedTotal),
  );
  const isCompact = typingPosition !== null;
  const saveButton = <SaveButton appearance={appearance} isCompact={isCompact} onPress={onSave} />;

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
            <ShareButton appearance={appearance} action={shareAction} />
            {saveButton}
          </>
        )}
      </View>
    </View>
  );
}
