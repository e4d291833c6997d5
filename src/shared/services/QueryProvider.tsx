import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

/** The options of a query that is loaded at startup and never evicted, so it never suspends. */
export interface PreloadedQueryOptions<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  gcTime: number;
}

/** Storage is local and only the app writes to it, so data changes only through mutations. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
