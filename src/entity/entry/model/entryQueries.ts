import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '~/shared/services';
import type { Entry, EntryCursor, EntryPage, HistorySort } from '~/shared/types';

import { ENTRY_COUNT_KEY, getEntryKey, getEntryListKey } from './entryQueryKeys';
import { parseSearch } from '../lib/parseSearch';

const PAGE_SIZE = 30;

export type EntryListQuery = UseInfiniteQueryResult<Entry[]>;

function flattenPages({ pages }: InfiniteData<EntryPage>): Entry[] {
  return pages.flatMap((page) => page.entries);
}

export function useEntryList(sort: HistorySort, searchText: string): EntryListQuery {
  const { entries } = useServices();
  const search = parseSearch(searchText);

  return useInfiniteQuery({
    queryKey: getEntryListKey(sort, search),
    queryFn: ({ pageParam }) =>
      entries.listPage({ sort, search, cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A cached list would be shown stale and then refetch every page that it had loaded.
    gcTime: 0,
  });
}

/** The data is null if no entry has `id`. */
export function useEntry(id: string): UseQueryResult<Entry | null> {
  const { entries } = useServices();
  return useQuery({ queryKey: getEntryKey(id), queryFn: () => entries.findById(id), gcTime: 0 });
}

export function useEntryCount(): UseQueryResult<number> {
  const { entries } = useServices();
  return useQuery({ queryKey: ENTRY_COUNT_KEY, queryFn: () => entries.countAll() });
}
