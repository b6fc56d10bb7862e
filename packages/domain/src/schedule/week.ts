import { DAY } from '../time/index.ts';
import { airingsBetween, type Airing, type Scheduled } from './airings.ts';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = {
  sunday: 'Domingo',
  monday: 'Segunda',
  tuesday: 'Terça',
  wednesday: 'Quarta',
  thursday: 'Quinta',
  friday: 'Sexta',
  saturday: 'Sábado',
} as const;
export type Weekday = keyof typeof WEEKDAYS;

export interface Slot extends Airing {
  day: Weekday;
  /** 0 for the viewer's today, up to 6. */
  daysAhead: number;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
}

/** Gives an instant's day in the zone, counted from 1970-01-01. */
function dayCounter(timeZone: string): (instant: number) => number {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
  return (instant) => {
    const [month = 0, day = 0, year = 0] = format.format(instant).split('/').map(Number);
    return Date.UTC(year, month - 1, day) / DAY;
  };
}

/** The viewer's today and the six days after it, in order of time. */
export function weekOf<Title extends Scheduled>(
  titles: Iterable<Title>,
  now: number,
  timeZone: string,
): (Title & Slot)[] {
  const dayOf = dayCounter(timeZone);
  const today = dayOf(now);
  const slots: (Title & Slot)[] = [];
  for (const anime of titles) {
    if (!anime.airing && anime.anchors.length === 0) continue;
    for (const airing of airingsBetween(anime, now - 2 * DAY, now + 8 * DAY)) {
      const date = dayOf(airing.airsAt);
      const day = Object.keys(WEEKDAYS)[new Date(date * DAY).getUTCDay()] as Weekday;
      if (date >= today && date < today + 7) slots.push({ ...anime, ...airing, day, daysAhead: date - today });
    }
  }
  return slots.sort((a, b) => a.airsAt - b.airsAt);
}

/** When the newest of these rules was last known to be current. */
export function newestKnowledge(titles: readonly Scheduled[]): number | null {
  return titles.reduce((newest, { airing }) => Math.max(newest, airing?.knownAt ?? 0), 0) || null;
}
