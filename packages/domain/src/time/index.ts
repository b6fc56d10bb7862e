export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Rankings and polls keep one calendar for everybody: a fixed UTC-3. */
const COMMUNITY_OFFSET = -3 * HOUR;

/** Days since 1970-01-01 on the community's calendar. */
export function communityDay(instant: number): number {
  return Math.floor((instant + COMMUNITY_OFFSET) / DAY);
}

export function communityDayStart(day: number): number {
  return day * DAY - COMMUNITY_OFFSET;
}

/** The Monday of the week that holds `day`. Day 0 was a Thursday. */
export function mondayOf(day: number): number {
  return day - ((day + 3) % 7);
}

/** `YYYY-MM-DD` on the community's calendar. */
export function communityDate(instant: number): string {
  return new Date(instant + COMMUNITY_OFFSET).toISOString().slice(0, 10);
}
