import type { Endpoint } from '@loquat/domain/common/endpoint';
import { QueryClient } from '@tanstack/react-query';
import type { RequestFailure } from './RequestFailure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
    queryMeta: { skipOfflineCache?: boolean };
  }
}

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 1000, gcTime: CACHE_LIFETIME_MS },
    // By default a write made offline is queued and sent later, behind the user's back.
    mutations: { networkMode: 'always' },
  },
});

export function getQueryKey(endpoint: Endpoint, input: unknown) {
  return [endpoint.path, input];
}
