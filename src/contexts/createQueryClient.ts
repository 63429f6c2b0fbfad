import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default networkMode would pause SQLite reads offline, and queue AI requests.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      // A pending mutation with no observer polls at gcTime, so 0 would be a busy loop.
      mutations: { networkMode: 'always', gcTime: 250 },
    },
  });
}
