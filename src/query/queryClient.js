import { QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always attempted: the system can report no network on one that works.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
