import type { Sponsor } from '@anime/contract';
import { HOUR } from '@anime/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api';

export function useSponsors(): UseQueryResult<Sponsor[]> {
  return useQuery({ queryKey: ['sponsors'], queryFn: async () => (await api.listSponsors()).items, staleTime: HOUR });
}
