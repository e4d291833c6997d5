import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useServices } from '~/shared/services';
import type { Denomination } from '~/shared/types';

import { updateCachedDenominations } from './denominationQueries';

interface DenominationChange {
  denomination: Denomination;
  /** The id that the row had before the change. */
  replacedId: string;
}

export function useSaveDenomination(): UseMutationResult<void, Error, DenominationChange> {
  const { denominations } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ denomination, replacedId }) => denominations.save(denomination, replacedId),
    onSuccess: (_result, { denomination, replacedId }) =>
      updateCachedDenominations(queryClient, { savedRows: [denomination], removedId: replacedId }),
  });
}

export function useDeleteDenomination(): UseMutationResult<void, Error, string> {
  const { denominations } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => denominations.delete(id),
    onSuccess: (_result, id) => updateCachedDenominations(queryClient, { removedId: id }),
  });
}
