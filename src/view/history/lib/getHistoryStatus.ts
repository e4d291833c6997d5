import type { EntryListQuery } from '~/entity/entry';
import { normalizeText } from '~/shared/lib';

export type HistoryStatus = 'loading' | 'error' | 'empty' | 'noMatches' | 'loaded';

export function getHistoryStatus(query: EntryListQuery, searchText: string): HistoryStatus {
  if (query.isError && !query.isFetchNextPageError) return query.isFetching ? 'loading' : 'error';
  if (query.data && query.data.length > 0) return 'loaded';
  // Empty data that is being refetched belongs to an earlier search or predates a save.
  if (query.isFetching) return 'loading';
  return normalizeText(searchText) === '' ? 'empty' : 'noMatches';
}
