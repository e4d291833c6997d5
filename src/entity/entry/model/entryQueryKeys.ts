import type { QueryKey } from '@tanstack/react-query';

import type { EntrySearch, HistorySort } from '~/shared/types';

export const ENTRIES_KEY: QueryKey = ['entries'];
export const ENTRY_LISTS_KEY: QueryKey = [...ENTRIES_KEY, 'list'];
export const ENTRY_COUNT_KEY: QueryKey = [...ENTRY_LISTS_KEY, 'count'];

export function getEntryListKey(sort: HistorySort, search: EntrySearch | null): QueryKey {
  return [...ENTRY_LISTS_KEY, sort, search];
}

export function getEntryKey(id: string): QueryKey {
  return [...ENTRIES_KEY, 'detail', id];
}
