import { ApiError, catalogErrors, listErrors, type Post, type PostOptions } from '@anime/contract';
import { excerpt } from '@anime/domain/text';
import type { Context } from '../../platform/context.ts';
import { isUnblocked, isVisibleAuthor, loadAuthors } from '../accounts/index.ts';
import { titleOf } from '../catalog/index.ts';
import type { PostRow } from './columns.ts';

const QUOTE_LENGTH = 90;

export function spoilerColumns(
  { catalog }: Context,
  spoiler: PostOptions['spoiler'],
): Pick<PostRow, 'spoilerAnimeId' | 'spoilerEpisode'> {
  const anime = spoiler && catalog.get(spoiler.animeId);
  if (spoiler && !anime) throw new ApiError(catalogErrors.unknownAnime);
  if (anime?.episodes && spoiler && spoiler.episode > anime.episodes) throw new ApiError(listErrors.beyondTotal);
  return { spoilerAnimeId: spoiler?.animeId ?? null, spoilerEpisode: spoiler?.episode ?? null };
}

/** Adds authors, quotes and spoiler tags to a page of rows, in two queries. */
export async function toPosts<Row extends PostRow>(
  context: Context,
  table: 'chatMessages' | 'comments',
  rows: Row[],
  viewer: { id: string } | null,
): Promise<(Omit<Row, 'replyTo'> & Post)[]> {
  const quotedIds = rows.flatMap(({ replyTo }) => replyTo ?? []);
  // A deleted member's chat stays, without its author; their comments go.
  const isVisible = (table === 'comments' ? isVisibleAuthor : isUnblocked)(`${table}.userId`, viewer);
  const quoted =
    quotedIds.length === 0
      ? []
      : await context.db
          .selectFrom(table)
          .select(['id', 'userId', 'body', 'spoilerAnimeId'])
          .where('id', 'in', quotedIds)
          .where('hidden', '=', 0)
          .where(isVisible)
          .execute();
  const authors = await loadAuthors(
    context.db,
    [...rows, ...quoted].map(({ userId }) => userId),
  );

  function quote(id: string): Post['replyTo'] {
    const post = quoted.find((candidate) => candidate.id === id);
    const author = authors.get(post?.userId ?? '');
    return {
      id,
      authorId: author?.id ?? null,
      username: author?.username ?? null,
      excerpt: post && !post.spoilerAnimeId ? excerpt(post.body, QUOTE_LENGTH) : null,
    };
  }

  return rows.map((row) => {
    const { spoilerAnimeId: animeId, spoilerEpisode: episode } = row;
    const spoiler = animeId && episode ? { animeId, episode, title: titleOf(context, animeId) } : null;
    return {
      ...row,
      spoiler,
      author: authors.get(row.userId ?? '') ?? null,
      replyTo: row.replyTo ? quote(row.replyTo) : null,
    };
  });
}
