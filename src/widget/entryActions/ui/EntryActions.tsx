import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { draftActions } from '~/entity/draft';
import { useDeleteEntry } from '~/entity/entry';
import { formatTallyText } from '~/entity/tally';
import { type ExclusiveAction, formatRupees } from '~/shared/lib';
import { useDateFormatter, useServices } from '~/shared/services';
import type { Entry } from '~/shared/types';
import { Button, ConfirmDialog, Footer, showErrorToast, showToast } from '~/shared/ui';

import { ActionTile } from './ActionTile';

interface EntryActionsProps {
  entry: Entry;
  shareAction: ExclusiveAction;
}

export function EntryActions({ entry, shareAction }: EntryActionsProps): ReactElement {
  const { clipboard } = useServices();
  const dateFormatter = useDateFormatter();
  const deleteMutation = useDeleteEntry();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function copyEntry(): Promise<void> {
    try {
      await clipboard.copyText(formatTallyText(entry, dateFormatter));
      showToast('Copied to clipboard');
    } catch {
      showErrorToast('Could not copy. Try again.');
    }
  }

  function editEntry(): void {
    draftActions.startEdit(entry);
    router.dismissTo('/');
  }

  async function deleteEntry(): Promise<void> {
    try {
      await deleteMutation.mutateAsync(entry.id);
      showToast('Count deleted');
      router.dismissTo('/history');
    } catch {
      showErrorToast('Could not delete this count. Try again.');
    }
  }

  return (
    <View className="border-t border-border">
      <Footer>
        <ActionTile label="Copy" icon="copy-outline" onPress={() => void copyEntry()} />
        <ActionTile label="Edit" icon="create-outline" onPress={editEntry} />
        <ActionTile
          label="Delete"
          icon="trash-outline"
          color="danger"
          onPress={() => setIsConfirmingDelete(true)}
        />
        <Button
          label="Share Tally"
          icon="share-social-outline"
          layout="grow"
          isBusy={shareAction.isRunning}
          onPress={shareAction.run}
        />
      </Footer>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this count?"
        message={`“${entry.title}” (${formatRupees(entry.tallyedTotal)}) will be removed from History. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={() => void deleteEntry()}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}
