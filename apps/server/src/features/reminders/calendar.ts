import { pagePaths } from '@anime/contract';
import { awaitedEpisodes } from '@anime/domain/reminders';
import { HOUR, MINUTE, SECOND, WEEK } from '@anime/domain/time';
import ical from 'ical-generator';
import type { Context } from '../../platform/context.ts';
import { readOpenShows } from '../list/index.ts';

const USUAL_LENGTH = 24 * MINUTE;

export async function writeCalendar(context: Context, userId: string): Promise<string> {
  const [now, { PUBLIC_URL }] = [context.now(), context.settings];
  // Calendar services fetch and keep the feed, so private entries stay out of it.
  const shows = await readOpenShows(context, userId);
  const events = awaitedEpisodes(shows, now - WEEK, now + 8 * WEEK).map(({ id, animeId, airsAt, title, label }) => ({
    id: `${id}@${new URL(PUBLIC_URL).hostname}`,
    start: new Date(airsAt),
    end: new Date(airsAt + USUAL_LENGTH),
    stamp: new Date(now),
    summary: `${title}: ${label}`,
    url: PUBLIC_URL + pagePaths.anime(animeId),
  }));
  return ical({ name: 'Meus animes', ttl: (6 * HOUR) / SECOND, events }).toString();
}
