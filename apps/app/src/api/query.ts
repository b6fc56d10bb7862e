import { isApiError, type Page } from '@anime/contract';
import {
  QueryClient,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 15_000, retry: (failures, error) => failures < 1 && isApiError(error) && error.isTransient },
    // Only list edits and drafts wait for the network. Anything else fails at once, keeps its text and offers a retry.
    mutations: { networkMode: 'always' },
  },
});

export interface Pages<Item, P extends Page<Item> = Page<Item>> {
  query: UseInfiniteQueryResult<InfiniteData<P>>;
  items: Item[];
}

/** A paged route, for `PagedList`. */
export function usePages<P extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>,
  options: Pick<UseInfiniteQueryOptions, 'enabled' | 'networkMode' | 'retry' | 'staleTime'> & {
    keepsPrevious?: boolean;
  } = {},
): Pages<P['items'][number], P> {
  const { keepsPrevious, ...rest } = options;
  const query = useInfiniteQuery({
    ...(rest as object),
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    placeholderData: keepsPrevious ? (previous) => previous : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}

/** Reads again every query whose key starts with one of these names. */
export function refresh(...names: string[]): Promise<unknown> {
  return Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}
