// The adapters on what the sources really send, and the schedule on real air times.
import { groupByMalId } from '@anime/catalog';
import { airingsBetween } from '@anime/domain/schedule';
import { DAY, HOUR, WEEK } from '@anime/domain/time';
import { offlineFile, sourcesAt, startFakeService, startTestServer } from '@anime/server/testing';
import { expect, test } from 'vitest';
import { annFacts } from '../apps/server/src/features/catalog-sync/ann.ts';
import { weeklyRuleOf } from '../packages/catalog/src/sources/bangumi-data.ts';
import { readPackageSources } from '../packages/catalog/src/sources/packages.ts';
import { dataFile, dataJson, share } from './data.ts';

const { bangumi } = readPackageSources();
const ann = (name) => annFacts(dataFile(`upstream/ann/${name}.xml`).toString());

test('Anime News Network', () => {
  expect(ann('steins_gate').soundtrack).toContainEqual({
    type: 'ending',
    title: 'Another Heaven',
    artist: 'Kanako Itou',
  });
  expect(ann('steins_gate').cast).toContainEqual(expect.objectContaining({ voice: 'Mamoru Miyano' }));
  expect(ann('no_result')).toEqual({ cast: [], soundtrack: [] });
});

test('a whole sync, and TMDB on opening', async () => {
  const bodies = {
    offline: offlineFile(dataJson('upstream/anime-offline-database/readme-example.json').data),
    bangumi,
    dubs: dataJson('upstream/mydublist/dubbed_portuguese.json'),
    tmdb: dataJson('upstream/tmdb/tv-1668-pt.json'),
  };
  const sources = await startFakeService(({ url }) => ({ body: bodies[url.split(/[/?]/)[1]] }));
  const server = await startTestServer({ ...sourcesAt(sources.url), ANN_URL: 'off' });
  await server.settle();
  const { catalog } = server.context;
  expect(catalog.get(1535)).toMatchObject({
    score: 8.65,
    dubbed: true,
    annId: 6592,
    coverUrl: expect.stringContaining('myanimelist'),
  });
  const params = {
    animeId: catalog.titles.find((anime) => anime.tmdbPath && !anime.synopsis && !anime.prequel).mal_id,
  };
  await server.api.getAnime({ params });
  await server.settle();
  expect((await server.api.getAnime({ params })).synopsis).toBe(bodies.tmdb.overview);
  await server.stop().then(sources.stop);
});

test('the schedule puts most numbered episodes within an hour of their air time', () => {
  const items = groupByMalId(bangumi);
  const errors = dataJson('reference/aired-episodes.json').flatMap(({ idMal, episode }) => {
    const item = items.get(idMal)?.at(-1);
    // As the rule stood while the show aired: with no end known yet. Even ids were used to compare other rules.
    const airing =
      item?.broadcast && idMal % 2 === 1 && weeklyRuleOf({ ...item, end: '' }, Date.parse(episode.airedAt));
    const slots = airing
      ? airingsBetween({ airing, anchors: [], episodes: null }, airing.firstAt, airing.firstAt + 52 * WEEK)
      : [];
    const slot = slots.find((candidate) => candidate.episode === episode.aired);
    return slot ? Math.abs(slot.airsAt - Date.parse(episode.airedAt)) : [];
  });
  const within = (span) => errors.filter((error) => error <= span).length;
  console.log(
    `within an hour: ${share(within(HOUR), errors.length)}; within a day: ${share(within(DAY), errors.length)}`,
  );
  expect(within(HOUR) / errors.length).toBeGreaterThan(0.6);
});
