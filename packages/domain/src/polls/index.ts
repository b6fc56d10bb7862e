import { communityDay, communityDayStart, mondayOf } from '../time/index.ts';

export interface PollWindow {
  opensAt: number;
  /** The first instant at which it is closed. */
  closesAt: number;
}

/** From Monday 00:00 until the next Monday 00:00, at a fixed UTC-3. */
export function weeklyWindow(instant: number): PollWindow {
  const monday = mondayOf(communityDay(instant));
  return { opensAt: communityDayStart(monday), closesAt: communityDayStart(monday + 7) };
}
