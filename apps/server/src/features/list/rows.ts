import type { ListItem } from '@anime/contract';
import { blankAnime, displayTitle, toBrief, type AnimeBrief } from '@anime/domain/catalog';
import { progressOf, type Confirmed, type Entry } from '@anime/domain/list';
import type { Context } from '../../platform/context.ts';
import { toFlag } from '../../platform/db/schema.ts';
import type { EntryRow } from './tables.ts';

type Catalog = Context['catalog'];
type EntryColumns = Pick<EntryRow, keyof Entry>;

export function toEntry(row: EntryColumns): Entry {
  return {
    removed: row.removed === 1,
    status: row.status,
    favorite: row.favorite === 1,
    private: row.private === 1,
    score: row.score,
    startedAt: row.startedAt,
    finishedAt: row.finishedAt,
    watched: JSON.parse(row.watched),
    earned: JSON.parse(row.earned),
    earnedCompletion: row.earnedCompletion === 1,
    updatedAt: row.updatedAt,
  };
}

export function toColumns(entry: Entry): EntryColumns {
  return {
    ...entry,
    removed: toFlag(entry.removed),
    favorite: toFlag(entry.favorite),
    private: toFlag(entry.private),
    watched: JSON.stringify(entry.watched),
    earned: JSON.stringify(entry.earned),
    earnedCompletion: toFlag(entry.earnedCompletion),
  };
}

/** From the catalog or, for a title that it lacks, from what the entry's import knew. */
export function animeOf(row: Pick<EntryRow, 'animeId' | 'sourceTitle' | 'sourceTotal'>, catalog: Catalog): AnimeBrief {
  const { animeId, sourceTitle, sourceTotal } = row;
  return (
    catalog.get(animeId) ?? {
      ...blankAnime(animeId),
      title: sourceTitle ?? `Anime nº ${animeId}`,
      episodes: sourceTotal,
    }
  );
}

export function toConfirmed(row: Omit<EntryRow, 'stamps'>, catalog: Catalog): Confirmed {
  const { animeId, rev } = row;
  return {
    animeId,
    rev,
    entry: toEntry(row),
    anime: toBrief(animeOf(row, catalog)),
    inCatalog: !!catalog.get(animeId),
  };
}

export const ITEM_COLUMNS = [
  'animeId',
  'status',
  'favorite',
  'private',
  'score',
  'startedAt',
  'finishedAt',
  'watched',
  'updatedAt',
  'sourceTitle',
  'sourceTotal',
] as const;

export function toListItem(row: Pick<EntryRow, (typeof ITEM_COLUMNS)[number]>, catalog: Catalog): ListItem {
  const anime = animeOf(row, catalog);
  return {
    animeId: row.animeId,
    title: displayTitle(anime),
    status: row.status,
    favorite: row.favorite === 1,
    private: row.private === 1,
    episodesWatched: progressOf({ watched: JSON.parse(row.watched) }, anime.episodes),
    episodes: anime.episodes,
    score: row.score,
    startedAt: row.startedAt,
    finishedAt: row.finishedAt,
    updatedAt: row.updatedAt,
  };
}
