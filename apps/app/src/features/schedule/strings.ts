import type { Airing } from '@anime/domain/schedule';
import { formatCountdown, formatDay, formatTime } from '../../ui';

/** "Ep. 5 · hoje às 13:30 (previsto)". */
export function describeAiring({ episode, airsAt, estimated }: Airing, now: number): string {
  const day = formatDay(airsAt, now) === 'hoje' ? 'hoje às ' : '';
  return `${episode ? `Ep. ${episode} · ` : ''}${day}${formatTime(airsAt)}${estimated ? ' (previsto)' : ''}`;
}

export function describeWait({ airsAt }: Airing, now: number): string {
  return airsAt > now ? formatCountdown(airsAt, now) : 'já saiu';
}
