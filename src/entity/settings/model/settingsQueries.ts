import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';

import {
  type PreloadedQueryOptions,
  type SettingsRepository,
  useServices,
} from '~/shared/services';
import type { Settings } from '~/shared/types';

import { DEFAULT_SETTINGS, storedSettingsSchema } from './settingsSchema';

const QUERY_KEY = ['settings'];

async function loadSettings(repository: SettingsRepository): Promise<Settings> {
  const readOrNull = (key: keyof Settings): Promise<unknown> =>
    repository.read(key).catch(() => null);

  const [labels, historySort, receipt] = await Promise.all([
    readOrNull('labels'),
    readOrNull('historySort'),
    readOrNull('receipt'),
  ]);
  return storedSettingsSchema.parse({ labels, historySort, receipt });
}

export function getSettingsQuery(repository: SettingsRepository): PreloadedQueryOptions<Settings> {
  return { queryKey: QUERY_KEY, queryFn: () => loadSettings(repository), gcTime: Infinity };
}

export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQuery(useServices().settings)).data;
}

export function useSaveSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { settings } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => settings.write(changes),
    onSuccess: (_result, changes) => {
      queryClient.setQueryData<Settings>(QUERY_KEY, (current = DEFAULT_SETTINGS) => ({
        ...current,
        ...changes,
      }));
    },
  });
}
