import type { Review } from '@anime/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, useMe, usePages, type Pages } from '../../api';

export const draftKeyOf = (animeId: number): string => `review:${animeId}`;

export function useReviews(filter: { animeId: number } | { userId: string }): Pages<Review> {
  return usePages(['reviews', filter], (cursor) => api.listReviews({ query: { ...filter, cursor, limit: 10 } }));
}

export function useOwnReview(animeId: number): UseQueryResult<{ review: Review | null }> {
  return useQuery({
    queryKey: ['drafts', 'review', animeId],
    queryFn: () => api.getOwnReview({ params: { animeId } }),
    enabled: !!useMe(),
    staleTime: 0,
  });
}
