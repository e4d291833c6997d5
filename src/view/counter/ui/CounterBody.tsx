import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { type ReactElement, type Ref, useCallback, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { selectCanSave, useDraftStore } from '~/entity/draft';
import { useServices } from '~/shared/services';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination, Entry } from '~/shared/types';
import { CounterForm, useFieldNavigation } from '~/widget/counterForm';
import { SaveEntryFlow } from '~/widget/saveEntry';
import { useShareDraft } from '~/widget/shareReceipt';
import { TotalBar } from '~/widget/totalBar';

/** The offset below the caret for the rest of the row, a second line and an error, at font scale 1. */
const ROW_CLEARANCE = 52;
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 28 };
/** Rows scroll behind the bar's rounded corners. */
const BAR_STYLE = { marginTop: -20 };

interface CounterBodyProps {
  denominations: Denomination[];
  scrollViewRef: Ref<KeyboardAwareScrollViewRef>;
  onClear: () => void;
  onEntryUpdated: (entry: Entry) => void;
}

/** The rows and the total bar, which docks above the keyboard. */
export function CounterBody(props: CounterBodyProps): ReactElement {
  const { denominations, scrollViewRef, onClear, onEntryUpdated } = props;
  const { keyboard } = useServices();
  const { fontScale } = useScreenLayout();
  const tabBarHeight = useBottomTabBarHeight();
  const [barHeight, setBarHeight] = useState(0);
  const [isSaveFlowOpen, setIsSaveFlowOpen] = useState(false);

  const finishCount = useCallback(() => {
    keyboard.dismiss();
    if (selectCanSave(useDraftStore.getState())) setIsSaveFlowOpen(true);
  }, [keyboard]);

  const { registry, typingPosition } = useFieldNavigation(denominations, finishCount);
  const shareAction = useShareDraft(denominations);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={barHeight + ROW_CLEARANCE * fontScale}
        // The keyboard covers the tab bar before it covers any of the list.
        extraKeyboardSpace={-tabBarHeight}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={keyboard.dismiss}>
        <CounterForm denominations={denominations} registry={registry} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: tabBarHeight }}
        style={BAR_STYLE}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
        <TotalBar
          denominations={denominations}
          typingPosition={typingPosition}
          shareAction={shareAction}
          onSave={finishCount}
        />
      </KeyboardStickyView>
      {isSaveFlowOpen && (
        <SaveEntryFlow
          denominations={denominations}
          onClear={onClear}
          onHidden={(updatedEntry) => {
            setIsSaveFlowOpen(false);
            if (updatedEntry) onEntryUpdated(updatedEntry);
          }}
        />
      )}
    </>
  );
}
