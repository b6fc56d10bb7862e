import type { Schedule } from '@anime/contract';
import { newestKnowledge, weekOf } from '@anime/domain/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api';
import { localDate, useNow } from '../../ui';
import { allSummaries, FALLBACK_OPTIONS, withFallback, type MaybeStale } from '../catalog';

async function scheduleOfSnapshot(timeZone: string): Promise<Schedule> {
  const titles = await allSummaries();
  return { items: weekOf(titles, Date.now(), timeZone), knownAt: newestKnowledge(titles) };
}

export function useSchedule(): UseQueryResult<MaybeStale<Schedule>> {
  const [today, tz] = [useNow(localDate), new Intl.DateTimeFormat().resolvedOptions().timeZone];
  return useQuery({
    ...FALLBACK_OPTIONS,
    queryKey: ['catalog', 'schedule', today, tz],
    queryFn: ({ signal }) =>
      withFallback(
        () => api.getSchedule({ query: { tz }, signal }),
        () => scheduleOfSnapshot(tz),
      ),
  });
}
