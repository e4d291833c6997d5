import { type QueryClient, useSuspenseQuery } from '@tanstack/react-query';

import {
  type DenominationRepository,
  type PreloadedQueryOptions,
  useServices,
} from '~/shared/services';
import type { Denomination } from '~/shared/types';

import { completeDenominations } from '../lib/denominationList';

const QUERY_KEY = ['denominations'];

export function getDenominationsQuery(
  repository: DenominationRepository,
): PreloadedQueryOptions<Denomination[]> {
  return {
    queryKey: QUERY_KEY,
    queryFn: async () => completeDenominations(await repository.listAll()),
    gcTime: Infinity,
  };
}

/** Returns every denomination, active or not, in display order. */
export function useDenominations(): Denomination[] {
  return useSuspenseQuery(getDenominationsQuery(useServices().denominations)).data;
}

/** Applies a completed write to the cache. A refetch could fail and leave the Counter stale. */
export function updateCachedDenominations(
  queryClient: QueryClient,
  { savedRows = [], removedId }: { savedRows?: Denomination[]; removedId?: string },
): void {
  queryClient.setQueryData<Denomination[]>(QUERY_KEY, (rows = []) =>
    completeDenominations([...rows.filter((row) => row.id !== removedId), ...savedRows]),
  );
}
