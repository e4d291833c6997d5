import { router } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getCounterDenominations, useDenominations } from '~/entity/denomination';
import { draftActions, selectEditedEntry, useDraftStore } from '~/entity/draft';
import type { Entry } from '~/shared/types';
import { DiscardDialog, NotesIllustration, Screen, StatusView } from '~/shared/ui';
import { EditBanner, useEditExit } from '~/widget/editMode';

import { CounterBody } from './CounterBody';
import { CounterHeader } from './CounterHeader';

const SCROLL_TOP = { y: 0, animated: false };

/** Opens the entry on top of History, where editing began. */
function showEntry({ id }: Entry): void {
  router.navigate('/history');
  router.navigate(`/entry/${id}`);
}

function finishEdit(entry: Entry): void {
  draftActions.endEdit();
  showEntry(entry);
}

export function CounterPage(): ReactElement {
  const rows = useDenominations();
  const editedEntry = useDraftStore(selectEditedEntry);
  const { requestExit, discardPrompt } = useEditExit();
  const denominations = useMemo(
    () => getCounterDenominations(rows, editedEntry?.lines ?? []),
    [rows, editedEntry],
  );
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo(SCROLL_TOP);
  }, [editedEntry]);

  function clearCounter(): void {
    draftActions.clearCount();
    scrollViewRef.current?.scrollTo(SCROLL_TOP);
  }

  return (
    <Screen isTab>
      {editedEntry ? (
        <EditBanner
          title={editedEntry.title}
          onCancel={() => requestExit(() => showEntry(editedEntry))}
        />
      ) : (
        <CounterHeader onClear={clearCounter} />
      )}
      {denominations.length > 0 || editedEntry ? (
        <CounterBody
          denominations={denominations}
          scrollViewRef={scrollViewRef}
          onClear={clearCounter}
          onEntryUpdated={finishEdit}
        />
      ) : (
        <StatusView
          illustration={<NotesIllustration />}
          title="No denominations active"
          message="Switch on the notes and coins you handle to start counting."
          actionLabel="Choose denominations"
          onAction={() => router.navigate('/denominations')}
        />
      )}
      <DiscardDialog prompt={discardPrompt} />
    </Screen>
  );
}
