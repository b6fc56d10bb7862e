import { displayTitle, type AnimeBrief } from '../catalog/index.ts';
import { contains, type Entry } from '../list/index.ts';
import { weeklyWindow } from '../polls/index.ts';
import { airingsBetween, type Airing } from '../schedule/index.ts';
import { DAY, HOUR, SECOND, WEEK } from '../time/index.ts';

/** iOS keeps no more than this many scheduled notifications. */
export const MAX_REMINDERS = 64;
export const QUIET_HOURS = { from: 22, to: 8 } as const;
const HORIZON = 4 * WEEK;

export interface Show {
  animeId: number;
  anime: AnimeBrief;
  entry: Pick<Entry, 'status' | 'watched'>;
}

export interface AwaitedEpisode extends Airing {
  /** The same for as long as the episode keeps its slot. */
  id: string;
  animeId: number;
  title: string;
  label: string;
}

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
  /** Without one, a tap opens the polls. */
  animeId?: number;
}

export interface ReminderInput {
  shows: Iterable<Show>;
  now: number;
  episodes: boolean;
  polls: boolean;
  /** How far the device's clock is ahead of UTC at an instant, in milliseconds. */
  offsetAt(instant: number): number;
}

/** The unmarked episodes of shows being watched, and the premieres of planned ones. */
export function awaitedEpisodes(shows: Iterable<Show>, from: number, to: number): AwaitedEpisode[] {
  return [...shows].flatMap(({ animeId, anime, entry: { status, watched } }) =>
    airingsBetween(anime, from, to)
      .filter(({ episode }) => status === 'watching' || (status === 'planned' && episode === 1))
      .filter(({ episode }) => episode === null || !contains(watched, episode))
      .map((airing) => ({
        ...airing,
        id: `episode-${animeId}-${airing.airsAt}`,
        animeId,
        title: displayTitle(anime),
        label: `${airing.episode ? `Episódio ${airing.episode}` : 'Novo episódio'}${airing.estimated ? ' (previsto)' : ''}`,
      })),
  );
}

function afterQuietHours(instant: number, offsetAt: ReminderInput['offsetAt']): number {
  const timeOfDay = (instant + offsetAt(instant)) % DAY;
  const untilMorning = (QUIET_HOURS.to * HOUR - timeOfDay + DAY) % DAY;
  const isQuiet = timeOfDay >= QUIET_HOURS.from * HOUR || timeOfDay < QUIET_HOURS.to * HOUR;
  return isQuiet ? instant + untilMorning : instant;
}

function pollReminders(now: number): Reminder[] {
  return [0, WEEK].map((ahead) => {
    const { opensAt } = weeklyWindow(now + ahead);
    return {
      id: `poll-${opensAt}`,
      at: opensAt + 12 * HOUR,
      title: 'Enquete da semana',
      body: 'A nova enquete está aberta. Em qual você vota?',
    };
  });
}

/** Everything that the device should have scheduled, soonest first. */
export function planReminders({ shows, now, episodes, polls, offsetAt }: ReminderInput): Reminder[] {
  // Last night's episodes are still to be announced this morning.
  const awaited = episodes ? awaitedEpisodes(shows, now - DAY, now + HORIZON) : [];
  return [
    ...awaited.map(({ id, airsAt, title, label, animeId }) => ({ id, at: airsAt, title, body: label, animeId })),
    ...(polls ? pollReminders(now) : []),
  ]
    .map((reminder) => ({ ...reminder, at: afterQuietHours(reminder.at, offsetAt) }))
    .filter(({ at }) => at > now + 10 * SECOND)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
