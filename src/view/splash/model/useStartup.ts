import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDenominationsQuery } from '~/entity/denomination';
import { hydrateDraft } from '~/entity/draft';
import { getSettingsQuery } from '~/entity/settings';
import { type Services, useServices } from '~/shared/services';

async function loadStoredData(services: Services, queryClient: QueryClient): Promise<true> {
  await Promise.all([
    services.database.open(),
    queryClient.fetchQuery(getSettingsQuery(services.settings)),
  ]);
  const rows = await queryClient.fetchQuery(getDenominationsQuery(services.denominations));
  const activeIds = rows.filter((row) => row.isActive).map((row) => row.id);
  await hydrateDraft(services, activeIds);
  return true;
}

/** Opens the database and loads the denominations, the settings and the draft. */
export function useStartup(): UseQueryResult<true> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: ({ client }) => loadStoredData(services, client),
  });
}
