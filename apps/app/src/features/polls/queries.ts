import type { Poll } from '@anime/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api';

export function useWeeklyPoll(): UseQueryResult<Poll> {
  return useQuery({ queryKey: ['polls', 'weekly'], queryFn: () => api.getWeeklyPoll() });
}

export function usePoll(id: string): UseQueryResult<Poll> {
  return useQuery({ queryKey: ['polls', id], queryFn: () => api.getPoll({ params: { id } }) });
}
