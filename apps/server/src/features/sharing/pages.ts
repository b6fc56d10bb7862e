// The public pages, for link previews and the sitemap. Drafts, hidden content and minors' are in neither.
import { pagePaths } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { excerpt } from '@anime/domain/text';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Preview } from '../../platform/http/previews.ts';
import { titleOf } from '../catalog/index.ts';
import { publicArticles } from '../editorial/index.ts';
import { publicReviews } from '../reviews/index.ts';
import { publicTierLists } from '../tier-lists/index.ts';

const DESCRIPTION_LENGTH = 200;
const ICON = '/icon-512.png';
/** A sitemap holds 50,000 addresses. */
const MAX_LISTED = { anime: 38_000, others: 4000 };

const isByAdult = sql<SqlBool>`exists (select 1 from "users" where "users"."id" = "userId" and "adult" = 1)`;

export function registerPreviews(context: Context): void {
  const { db, catalog, previews, now } = context;
  const describers: Record<'anime' | 'review' | 'tierlist' | 'article', (id: string) => Promise<Preview | undefined>> =
    {
      async anime(id) {
        const anime = catalog.get(Number(id));
        return (
          anime && {
            title: displayTitle(anime),
            description: excerpt(
              anime.synopsis ?? 'Ficha, onde assistir e o que a comunidade achou.',
              DESCRIPTION_LENGTH,
            ),
            imageUrl: anime.coverUrl ?? ICON,
          }
        );
      },
      async review(id) {
        const review = await publicReviews(db, null)
          .selectAll()
          .where('id', '=', id)
          .where(isByAdult)
          .executeTakeFirst();
        const description =
          review &&
          (review.spoiler
            ? 'Esta resenha tem spoilers.'
            : excerpt(`${review.title}. ${review.body}`, DESCRIPTION_LENGTH));
        return (
          review && {
            title: `Resenha de ${titleOf(context, review.animeId)}`,
            description: description ?? '',
            imageUrl: ICON,
          }
        );
      },
      async tierlist(id) {
        const list = await publicTierLists(db, null)
          .select('title')
          .where('id', '=', id)
          .where(isByAdult)
          .executeTakeFirst();
        return (
          list && {
            title: list.title,
            description: 'Veja esta tier list e faça a sua.',
            imageUrl: `/tier-lists/${id}/image.png`,
          }
        );
      },
      async article(id) {
        const article = await publicArticles(db, now()).selectAll().where('id', '=', id).executeTakeFirst();
        return (
          article && {
            title: article.title,
            description: article.summary || excerpt(article.body, DESCRIPTION_LENGTH),
            imageUrl: article.coverUrl ?? ICON,
          }
        );
      },
    };
  for (const [kind, describe] of Object.entries(describers))
    previews.set(pagePaths[kind as keyof typeof describers]('').replaceAll('/', ''), describe);
}

export async function listPublicPaths({ db, catalog, now }: Context): Promise<string[]> {
  const reviews = await publicReviews(db, null)
    .select('id')
    .where(isByAdult)
    .orderBy('publishedId', 'desc')
    .limit(MAX_LISTED.others)
    .execute();
  const tierLists = await publicTierLists(db, null)
    .select('id')
    .where(isByAdult)
    .orderBy('publishedId', 'desc')
    .limit(MAX_LISTED.others)
    .execute();
  const articles = await publicArticles(db, now())
    .select('id')
    .orderBy('publishedAt', 'desc')
    .limit(MAX_LISTED.others - 1)
    .execute();
  return [
    '/',
    ...articles.map(({ id }) => pagePaths.article(id)),
    ...reviews.map(({ id }) => pagePaths.review(id)),
    ...tierLists.map(({ id }) => pagePaths.tierlist(id)),
    ...catalog.titles.slice(0, MAX_LISTED.anime).map(({ mal_id }) => pagePaths.anime(mal_id)),
  ];
}
