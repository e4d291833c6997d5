import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '~/shared/services';
import type { Entry } from '~/shared/types';

import { ENTRIES_KEY, ENTRY_LISTS_KEY } from './entryQueryKeys';

/** Refetches every entry query in the background. */
export function invalidateEntries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ENTRIES_KEY });
}

function useEntryWrite(method: 'create' | 'update'): UseMutationResult<void, Error, Entry> {
  const { entries } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (entry) => entries[method](entry),
    onSuccess: () => invalidateEntries(queryClient),
  });
}

export function useCreateEntry(): UseMutationResult<void, Error, Entry> {
  return useEntryWrite('create');
}

export function useUpdateEntry(): UseMutationResult<void, Error, Entry> {
  return useEntryWrite('update');
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  const { entries } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => entries.delete(id),
    // Lists only: the closing detail screen would otherwise flash its not-found state.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ENTRY_LISTS_KEY }),
  });
}
