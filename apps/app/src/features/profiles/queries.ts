import type { Profile } from '@anime/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api';

export function useProfile(id: string): UseQueryResult<Profile> {
  return useQuery({ queryKey: ['profiles', id], queryFn: () => api.getProfile({ params: { id } }) });
}
