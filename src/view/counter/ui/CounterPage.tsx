import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { getCounterDenominations, useDenominations } from '~/entity/denomination';
import { draftActions, selectEditedEntry, useDraftStore } from '~/entity/draft';
import type { Entry } from '~/shared/types';
import { DiscardDialog, NotesIllustration, Screen, StatusView } from '~/shared/ui';
import { EditBanner, useEditExit } from '~/widget/editMode';

import { CounterBody } from './CounterBody';
import { CounterHeader } from './CounterHeader';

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

  return (
    <Screen isTab>
      {editedEntry ? (
        <EditBanner
          title={editedEntry.title}
          onCancel={() => requestExit(() => showEntry(editedEntry))}
        />
      ) : (
        <CounterHeader />
      )}
      {denominations.length > 0 || editedEntry ? (
        <CounterBody denominations={denominations} onEntryUpdated={finishEdit} />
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
