import type { ProfileActivity } from '@anime/contract';
import { summariseList } from '@anime/domain/list';
import type { Viewer } from '../../platform/access.ts';
import type { Context } from '../../platform/context.ts';
import type { User } from '../accounts/index.ts';
import { readOwnList, readPublicList } from '../list/index.ts';

const TOP_GENRES = 6;
const SHOWN_IN_COMMON = 20;

export async function readActivity(
  context: Context,
  user: User,
  viewer: Viewer | null,
): Promise<ProfileActivity | null> {
  const { catalog } = context;
  const isOwn = viewer?.id === user.id;
  if (!isOwn && !user.publicActivity) return null;
  const items = await (isOwn ? readOwnList : readPublicList)(context, user.id, viewer);
  const counted = items.map((item) => ({ ...item, duration: catalog.get(item.animeId)?.duration ?? null }));
  const begun = counted.filter((item) => item.status !== 'planned');

  const byGenre = Map.groupBy(
    begun.flatMap((item) => catalog.get(item.animeId)?.genres.map((genre) => ({ genre, item })) ?? []),
    ({ genre }) => genre,
  );
  const genres = [...byGenre].map(([genre, rows]) => ({
    genre,
    titles: rows.length,
    minutes: rows.reduce((sum, { item }) => sum + item.episodesWatched * (item.duration ?? 0), 0),
  }));

  const viewers =
    viewer && !isOwn
      ? await context.db
          .selectFrom('listEntries')
          .select('animeId')
          .where('userId', '=', viewer.id)
          .where('removed', '=', 0)
          .execute()
      : [];
  const listedByViewer = new Set(viewers.map(({ animeId }) => animeId));
  const common = items
    .filter(({ animeId }) => listedByViewer.has(animeId))
    .sort((a, b) => (b.score ?? 0) - (a.score ?? 0));
  return {
    ...summariseList(counted),
    xp: user.xp,
    genres: genres.sort((a, b) => b.minutes - a.minutes || b.titles - a.titles).slice(0, TOP_GENRES),
    inCommon: {
      count: common.length,
      titles: common.slice(0, SHOWN_IN_COMMON).flatMap(({ animeId }) => catalog.get(animeId) ?? []),
    },
  };
}
