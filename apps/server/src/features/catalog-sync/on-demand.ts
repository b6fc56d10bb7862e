// The sources that are asked about one title, when somebody opens it. The page never waits for them.
import type { Anime, Facts, Source } from '@anime/domain/catalog';
import { DAY, SECOND, WEEK } from '@anime/domain/time';
import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import type { Context } from '../../platform/context.ts';
import { outsideClient } from '../../platform/outside.ts';
import { findFacts, replaceFacts } from '../catalog/index.ts';
import { annFacts } from './ann.ts';

/** More than this many waiting titles are let go: they are asked for again when next opened. */
const MAX_WAITING = 5;
/** TMDB's terms allow six months. */
const TMDB_KEPT_FOR = 170 * DAY;

interface Lookup {
  source: Source;
  freshFor: number;
  isWanted(anime: Anime): boolean;
  fetch(anime: Anime): Promise<Facts>;
}

const tmdbSchema = z.object({ name: z.string().optional(), title: z.string().optional(), overview: z.string() });

function lookupsOf({ settings }: Context): Lookup[] {
  const http = outsideClient(settings);
  const lacks = (anime: Anime, field: string, source: Source): boolean => (anime.origins[field] ?? source) === source;
  return [
    {
      source: 'ann',
      freshFor: WEEK,
      isWanted: (anime) =>
        settings.ANN_URL !== 'off' &&
        !!anime.annId &&
        (lacks(anime, 'cast', 'ann') || lacks(anime, 'soundtrack', 'ann')),
      fetch: async ({ annId }) =>
        annFacts((await http.get(settings.ANN_URL, { params: { anime: annId }, responseType: 'text' })).data),
    },
    {
      source: 'tmdb',
      freshFor: 30 * DAY,
      isWanted: (anime) =>
        !!settings.TMDB_KEY && !!anime.tmdbPath && !anime.prequel && lacks(anime, 'synopsis', 'tmdb'),
      async fetch({ tmdbPath }) {
        const { data } = await http.get(`${settings.TMDB_URL}/${tmdbPath}`, {
          params: { api_key: settings.TMDB_KEY, language: 'pt-BR' },
        });
        const { name, title, overview } = tmdbSchema.parse(data);
        // Without a translation TMDB answers with the original name and no overview.
        return overview ? { titlePt: name ?? title, synopsis: overview } : {};
      },
    },
  ];
}

export function fillOpenedTitles(context: Context): void {
  const { db, bus, catalog, limiter, log, now } = context;
  for (const { source, freshFor, isWanted, fetch } of lookupsOf(context)) {
    const waiting = new Set<number>();
    let turn: Promise<unknown> = Promise.resolve();

    async function fill(anime: Anime): Promise<void> {
      // The queue paces this process; the shared limit holds across all of them.
      await limiter.takeShared(`lookup ${source}`, { calls: 1, seconds: 1 });
      await replaceFacts(context, source, [[anime.mal_id, JSON.stringify(await fetch(anime))]]);
      bus.publish('catalogChanged', {});
    }

    bus.subscribe('titleOpened', async ({ animeId }) => {
      const anime = catalog.get(animeId);
      if (!anime || !isWanted(anime) || waiting.has(animeId) || waiting.size >= MAX_WAITING) return;
      waiting.add(animeId);
      try {
        if (now() - ((await findFacts(db, source, animeId))?.writtenAt ?? 0) < freshFor) return;
        const filling = turn
          .then(() => fill(anime))
          .catch(({ message }: Error) => log.warn({ source, animeId, failure: message }, 'catalog lookup'));
        turn = filling.then(() => setTimeout(SECOND));
        await filling;
      } finally {
        waiting.delete(animeId);
      }
    });
  }
}

export async function expireTmdbFacts(context: Context): Promise<void> {
  const old = context.db
    .selectFrom('catalogFacts')
    .where('source', '=', 'tmdb')
    .where('facts', '!=', '{}')
    .where('writtenAt', '<', context.now() - TMDB_KEPT_FOR);
  for (const { animeId } of await old.select('animeId').execute())
    await replaceFacts(context, 'tmdb', [[animeId, '{}']]);
  context.bus.publish('catalogChanged', {});
}
