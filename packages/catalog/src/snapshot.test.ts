import { toWatchLink } from '@anime/domain/catalog';
import { searchCatalog } from '@anime/domain/search';
import MiniSearch from 'minisearch';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { assembleSnapshot } from './assemble.ts';
import { readSnapshot } from './snapshot-files.ts';
import { readExportedFacts } from './sources/exported.ts';
import { readPackageSources } from './sources/packages.ts';
import { readWrittenRecords } from './sources/written.ts';

const snapshot = await readSnapshot(join(import.meta.dirname, '../snapshot'));
const { titles } = snapshot;

test('building again gives the same snapshot', () => {
  expect(assembleSnapshot(readPackageSources(), readWrittenRecords(), readExportedFacts()).version).toBe(
    snapshot.version,
  );
});

test('it has 7,000 named titles, only licensed links, and its written records first', () => {
  expect(new Set(titles.filter((anime) => anime.title).map((anime) => anime.mal_id)).size).toBeGreaterThanOrEqual(7000);
  expect(titles.flatMap((anime) => anime.watchLinks).filter(({ url }) => !toWatchLink(url))).toEqual([]);
  expect(titles.findLastIndex((anime) => anime.synopsis)).toBeLessThan(titles.findIndex((anime) => !anime.synopsis));
});

test('search finds a title from a slip or half its name at least as often as MiniSearch', () => {
  const reference = new MiniSearch({
    idField: 'mal_id',
    fields: ['title', 'titlePt', 'aliases'],
    searchOptions: { prefix: true, fuzzy: 0.2, combineWith: 'AND' },
  });
  reference.addAll(titles);
  const queries = titles
    .filter((anime, n) => n % 13 === 0 && /^[\w ]{10,}$/.test(anime.title))
    .flatMap(({ mal_id, title }) =>
      [title.slice(0, 3) + title.slice(4), title.slice(0, Math.ceil(title.length * 0.6))].map((q) => ({ mal_id, q })),
    );
  const hits = (find) => queries.filter(({ mal_id, q }) => find(q).includes(mal_id)).length;
  expect(queries.length).toBeGreaterThan(200);
  expect(
    hits((q) => searchCatalog(titles, snapshot.search, { q }, 5).map((anime) => anime.mal_id)),
  ).toBeGreaterThanOrEqual(
    hits((q) =>
      reference
        .search(q)
        .slice(0, 5)
        .map(({ id }) => id),
    ),
  );
});
