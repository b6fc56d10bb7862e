import type { RouteReply, Routes } from '@anime/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** What the operator has switched on. Undefined until the server has said. */
export function useConfig(): RouteReply<Routes['getConfig']> | undefined {
  return useQuery({ queryKey: ['config'], queryFn: () => api.getConfig(), staleTime: Infinity }).data;
}
