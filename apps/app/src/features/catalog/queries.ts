import type { AnimeDetail, Page } from '@anime/contract';
import type { AnimeSummary } from '@anime/domain/catalog';
import type { SearchQuery } from '@anime/domain/search';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, usePages, type Pages } from '../../api';
import { FALLBACK_OPTIONS, withFallback, type MaybeStale } from './fallback';
import { detailOfSnapshot, searchSnapshot, topOfSnapshot } from './snapshot';

export type TitlePages = Pages<AnimeSummary, MaybeStale<Page<AnimeSummary>>>;

export function useAnime(animeId: number): UseQueryResult<MaybeStale<AnimeDetail>> {
  const queryKey = ['catalog', 'anime', animeId];
  return useQuery({
    ...FALLBACK_OPTIONS,
    queryKey,
    queryFn: ({ signal }) =>
      withFallback(
        () => api.getAnime({ params: { animeId }, signal }),
        async () => queryClient.getQueryData<AnimeDetail>(queryKey) ?? detailOfSnapshot(animeId),
      ),
  });
}

export function useSearch(query: SearchQuery): TitlePages {
  return usePages(
    ['catalog', 'search', query],
    (cursor, signal) =>
      withFallback<Page<AnimeSummary>>(
        () => api.searchCatalog({ query: { ...query, cursor }, signal }),
        () => searchSnapshot(query, cursor),
      ),
    { ...FALLBACK_OPTIONS, keepsPrevious: true },
  );
}

export function useTop(): TitlePages {
  return usePages(
    ['catalog', 'top'],
    (cursor, signal) =>
      withFallback<Page<AnimeSummary>>(
        () => api.getTop({ query: { cursor }, signal }),
        () => topOfSnapshot(cursor),
      ),
    FALLBACK_OPTIONS,
  );
}
