import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

// Queries read the local store, so they must run offline. gcTime 0 keeps deleted rows out of memory.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Refetches each query whose key starts with a topic that a committed transaction marked as changed. */
export function QueryProvider({ children }) {
  const { database } = useServices();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

  useEffect(
    () => database.addChangeListener((topic) => queryClient.invalidateQueries({ queryKey: [topic] })),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
