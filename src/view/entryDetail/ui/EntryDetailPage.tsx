import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntry } from '~/entity/entry';
import type { Entry } from '~/shared/types';
import { ReadError, Screen, StackHeader, StatusIcon, StatusView } from '~/shared/ui';
import { EntryActions } from '~/widget/entryActions';
import { EntrySummary, EntrySummarySkeleton } from '~/widget/entrySummary';
import { useShareReceipt } from '~/widget/shareReceipt';

function LoadedEntry({ entry }: { entry: Entry }): ReactElement {
  const shareAction = useShareReceipt(() => entry);
  return (
    <>
      <EntrySummary entry={entry} />
      <EntryActions entry={entry} shareAction={shareAction} />
    </>
  );
}

function EntryContent({ id }: { id: string }): ReactElement {
  const query = useEntry(id);

  if (query.isPending) return <EntrySummarySkeleton />;
  if (query.isError) {
    return <ReadError title="Could not load this count" onRetry={() => void query.refetch()} />;
  }
  if (query.data === null) {
    return (
      <StatusView
        illustration={<StatusIcon name="document-text-outline" />}
        title="Count not found"
        message="This count is not on this phone. It may have been deleted."
        actionLabel="Go to History"
        onAction={() => router.dismissTo('/history')}
      />
    );
  }
  return <LoadedEntry entry={query.data} />;
}

export function EntryDetailPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Saved count" />
      <EntryContent id={id} />
    </Screen>
  );
}
