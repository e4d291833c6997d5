import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { EntryListQuery } from '~/entity/entry';
import { NotesIllustration, ReadError, StatusIcon, StatusView } from '~/shared/ui';
import { EntryList, EntryListSkeleton } from '~/widget/entryList';

import type { HistoryStatus } from '../lib/getHistoryStatus';

interface HistoryContentProps {
  status: HistoryStatus;
  query: EntryListQuery;
  scrollResetKey: string;
  onClearSearch: () => void;
}

export function HistoryContent(props: HistoryContentProps): ReactElement {
  const { status, query, scrollResetKey, onClearSearch } = props;

  switch (status) {
    case 'loading':
      return <EntryListSkeleton />;
    case 'error':
      return <ReadError title="Could not load History" onRetry={() => void query.refetch()} />;
    case 'empty':
      return (
        <StatusView
          illustration={<NotesIllustration />}
          title="No saved counts yet"
          message="Count your cash and tap Save. Every count you save appears here."
          actionLabel="Go to Counter"
          onAction={() => router.navigate('/')}
        />
      );
    case 'noMatches':
      return (
        <StatusView
          illustration={<StatusIcon name="search-outline" />}
          title="No matching counts"
          message="Try another word from the title or description, or the exact amount."
          actionLabel="Clear search"
          onAction={onClearSearch}
        />
      );
    case 'loaded':
      return <EntryList query={query} scrollResetKey={scrollResetKey} />;
  }
}
