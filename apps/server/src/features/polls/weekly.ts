import type { PollQuestion } from '@anime/contract';
import { describeSeason, displayTitle, seasonAt, shiftSeason, type Anime } from '@anime/domain/catalog';
import { weeklyWindow } from '@anime/domain/polls';
import { airingsBetween, LONG_RUNNING } from '@anime/domain/schedule';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { insertPoll } from './service.ts';
import type { PollRow } from './tables.ts';

const MIN_SHOWS = 4;
const MAX_SHOWS = 8;

function ask(title: string, shows: Anime[]): PollQuestion {
  return {
    title,
    options: shows.slice(0, MAX_SHOWS).map((anime) => ({ label: displayTitle(anime), animeId: anime.mal_id })),
  };
}

/** On the season's shows that air this week or, when too few are known, on the newest season that the catalog has. */
function generateQuestion({ catalog }: Context, instant: number): PollQuestion {
  const { opensAt, closesAt } = weeklyWindow(instant);
  const airing = catalog.titles.filter(
    (anime) =>
      opensAt - (anime.airing?.firstAt ?? opensAt) < LONG_RUNNING &&
      airingsBetween(anime, opensAt, closesAt).length > 0,
  );
  if (airing.length >= MIN_SHOWS) return ask('Qual foi o melhor episódio da semana?', airing);
  for (let known = seasonAt(instant); known.year > 1960; known = shiftSeason(known, -1)) {
    const shows = catalog
      .search({ ...known, format: 'tv' }, MAX_SHOWS)
      .filter(({ status }) => status === 'finished' || status === 'airing');
    if (shows.length >= MIN_SHOWS)
      return ask(`${describeSeason(known.season, known.year)}: qual é o seu anime favorito?`, shows);
  }
  throw new Error('The catalog has no season to ask about.');
}

/** Made at its first reading when staff wrote none. */
export async function ensureWeeklyPoll(context: Context, instant: number): Promise<PollRow> {
  const window = weeklyWindow(instant);
  const stored = context.db.selectFrom('polls').selectAll().where('week', '=', window.opensAt);
  const existing = await stored.executeTakeFirst();
  if (existing) return existing;
  const poll = { ...window, kind: 'weekly', userId: null, week: window.opensAt, publishedId: newId() } as const;
  await context.db.transaction().execute((trx) => insertPoll(trx, poll, generateQuestion(context, instant)));
  return stored.executeTakeFirstOrThrow();
}
