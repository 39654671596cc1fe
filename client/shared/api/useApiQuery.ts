import type { Endpoint, EndpointInput, EndpointOutput, Page } from '@loquat/domain/common/endpoint';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsOffline } from '../offline/connectivity';
import { callApi } from './callApi';
import { getQueryKey } from './queryClient';
import type { RequestFailure } from './RequestFailure';

export const POLL_INTERVAL_MS = 5000;
/** For screens that other tablets must follow within 5 seconds, latency included. */
export const FAST_POLL_INTERVAL_MS = 3000;
export const SLOW_POLL_INTERVAL_MS = 15_000;

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps showing the last result while a changed search or filter loads. */
  keepPrevious?: boolean;
  skipOfflineCache?: boolean;
}

function buildOptions(
  { keepPrevious, skipOfflineCache, ...options }: QueryOptions,
  isOffline: boolean,
) {
  // Offline the new result never arrives, and the previous one would pass for it.
  const placeholderData = keepPrevious && !isOffline ? keepPreviousData : undefined;
  return { ...options, meta: { skipOfflineCache }, placeholderData };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
) {
  return useQuery<unknown, RequestFailure, EndpointOutput<E>>({
    ...buildOptions(options, useIsOffline()),
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => callApi(endpoint, input),
  });
}

function flattenPages({ pages }: InfiniteData<Page<unknown>>): Page<unknown> {
  // A row inserted between two page loads shifts its neighbour onto both pages.
  const rows = pages.flatMap((page) => page.items as { id: unknown }[]);
  const items = [...new Map(rows.map((row) => [row.id, row])).values()];
  return { items, nextCursor: pages.at(-1)?.nextCursor ?? null };
}

/** For an endpoint with `pageInput`. `data.items` holds the rows of every page loaded so far. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & object,
  options: QueryOptions = {},
) {
  return useInfiniteQuery<Page<unknown>, RequestFailure, EndpointOutput<E>>({
    ...buildOptions(options, useIsOffline()),
    queryKey: [...getQueryKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam }) =>
      callApi(endpoint, { ...input, cursor: pageParam }) as Promise<Page<unknown>>,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages as () => EndpointOutput<E>,
  });
}
