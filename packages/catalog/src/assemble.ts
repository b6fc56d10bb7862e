import { blankAnime, mergeFacts, rankTop, type Anime } from '@anime/domain/catalog';
import { buildSearchIndex } from '@anime/domain/search';
import { createHash } from 'node:crypto';
import { looksAdult } from './adult.ts';
import { estimatePopularity } from './popularity.ts';
import type { Snapshot } from './snapshot-files.ts';
import { deriveLatinNames } from './latin-names.ts';
import type { ExportedFacts } from './sources/exported.ts';
import {
  bangumiFacts,
  bundledFacts,
  groupByMalId,
  newestPremiere,
  siteId,
  type BangumiItem,
} from './sources/bangumi-data.ts';
import { bgmdFacts } from './sources/bgmd.ts';
import type { PackageSources } from './sources/packages.ts';
import type { WrittenRecord } from './sources/written.ts';

/** How far down `arm`'s order a title can be and still compete for the Top 100. */
const CONTENDERS = 600;

function mergeSources({ bangumi, subjects }: PackageSources, written: WrittenRecord[]): Map<number, Anime> {
  const titles = new Map(written.map(({ id, ...facts }) => [id, mergeFacts(blankAnime(id), 'written', facts)]));
  const dataEndsAt = newestPremiere(bangumi);
  for (const [id, parts] of groupByMalId(bangumi)) {
    const item = parts[0] as BangumiItem;
    const subject = subjects.get(siteId(item, 'bangumi') ?? '');
    if (!titles.has(id) && looksAdult(id, item, subject)) continue;
    const anime = mergeFacts(
      titles.get(id) ?? blankAnime(id),
      'bangumi-data',
      bundledFacts(bangumiFacts(parts, bangumi, dataEndsAt), dataEndsAt),
    );
    titles.set(id, subject ? mergeFacts(anime, 'bgmd', bgmdFacts(subject)) : anime);
  }
  return titles;
}

/** A record names its neighbours in the story; a neighbour without a record of its own learns of it here. */
function linkBothWays(titles: Map<number, Anime>): void {
  for (const anime of titles.values()) {
    const [prequel, sequel] = [titles.get(anime.prequel ?? 0), titles.get(anime.sequel ?? 0)];
    if (prequel) prequel.sequel ??= anime.mal_id;
    if (sequel) sequel.prequel ??= anime.mal_id;
  }
}

/** The same inputs give the same bytes: nothing here reads a clock. */
export function assembleSnapshot(
  sources: PackageSources,
  written: WrittenRecord[],
  exported: ExportedFacts[],
): Snapshot {
  const byId = mergeSources(sources, written);
  for (const { id, source, facts } of exported) {
    const anime = mergeFacts(byId.get(id) ?? blankAnime(id), source, facts);
    if (anime.title) byId.set(id, anime);
  }
  for (const [id, title] of deriveLatinNames([...byId.values()]))
    byId.set(id, mergeFacts(byId.get(id) as Anime, 'derived', { title }));
  linkBothWays(byId);

  const contenders = sources.rankedIds.slice(0, CONTENDERS);
  rankTop(contenders, (id) => byId.get(id), new Map()).forEach(
    (id, place) => ((byId.get(id) as Anime).rank = place + 1),
  );

  const positions = new Map(sources.rankedIds.map((id, position) => [id, position]));
  const titles = [...byId.values()]
    .map((anime) => ({ anime, popularity: estimatePopularity(anime, positions.get(anime.mal_id)) }))
    .sort((a, b) => b.popularity - a.popularity || a.anime.mal_id - b.anime.mal_id)
    .map(({ anime }) => anime);
  const version = createHash('sha256').update(JSON.stringify(titles)).digest('hex').slice(0, 12);
  return { version, contenders, titles, search: buildSearchIndex(titles) };
}
