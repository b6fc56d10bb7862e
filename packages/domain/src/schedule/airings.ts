import type { AnimeBrief } from '../catalog/index.ts';
import { DAY, WEEK } from '../time/index.ts';

export type Scheduled = Pick<AnimeBrief, 'airing' | 'anchors' | 'episodes'>;

export interface Airing {
  airsAt: number;
  /** Null when it cannot be known. */
  episode: number | null;
  /** Derived from the weekly rule, and so shown as "previsto". */
  estimated: boolean;
}

/** A series that had run this long when its source was last current is taken to be running still. */
export const LONG_RUNNING = 104 * WEEK;
const ONE_COUR = 12 * WEEK;
/** How long an unfinished show stays on the schedule after its source was last current. */
const TRUSTED_FOR = 3 * WEEK;
/** Breaks add up, so a count of weeks says nothing of the number after this many. */
const COUNTABLE_WEEKS = 26;

function endOf({ airing, anchors, episodes }: Scheduled): number {
  const anchor = anchors.at(-1);
  if (anchor) return anchor.airsAt + (episodes ? (episodes - anchor.episode) * WEEK : ONE_COUR);
  if (!airing) return 0;
  const { firstAt, lastAt, knownAt } = airing;
  // A source's last instant is when the finale ends, sometimes on another channel.
  if (lastAt !== null) return lastAt + DAY;
  if (episodes) return firstAt + (episodes - 1) * WEEK;
  return knownAt - firstAt > LONG_RUNNING ? Infinity : Math.max(firstAt + ONE_COUR, knownAt + TRUSTED_FOR);
}

/** The episodes from `from` up to, but not including, `to`, in order. */
export function airingsBetween(anime: Scheduled, from: number, to: number): Airing[] {
  const { airing, anchors, episodes } = anime;
  const end = Math.min(endOf(anime), to - 1);
  const starts = [...(airing ? [{ episode: 1, airsAt: airing.firstAt }] : []), ...anchors];
  return starts.flatMap((start, n) => {
    const next = starts[n + 1];
    const found: Airing[] = [];
    for (let week = Math.max(0, Math.ceil((from - start.airsAt) / WEEK)); start.airsAt + week * WEEK <= end; week++) {
      const [airsAt, episode] = [start.airsAt + week * WEEK, start.episode + week];
      const isCounted = week < COUNTABLE_WEEKS;
      // An anchor replaces the slot of its own week, and its episode does not also air earlier.
      if (next && (airsAt > next.airsAt - WEEK / 2 || (isCounted && episode >= next.episode))) break;
      const isNumbered = isCounted && (!episodes || episode <= episodes);
      found.push({ airsAt, episode: isNumbered ? episode : null, estimated: week > 0 || !anchors.includes(start) });
    }
    return found;
  });
}

export function nextAiring(anime: Scheduled, now: number): Airing | undefined {
  return airingsBetween(anime, now, now + 5 * WEEK)[0];
}

/** How many aired episodes come after the highest watched. Zero for a show that is over or whose numbers are unknown. */
export function episodesBehind(anime: Scheduled, highestWatched: number, now: number): number {
  const next = nextAiring(anime, now)?.episode;
  return next ? Math.max(0, next - 1 - highestWatched) : 0;
}
