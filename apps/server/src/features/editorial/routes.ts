import { DEFAULT_PAGE_SIZE, editorialRoutes, pagePaths, type Article, type ArticleInput } from '@anime/contract';
import { isStaff } from '@anime/domain/accounts';
import { sql, type SqlBool } from 'kysely';
import { pageById, toPage } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { asMember } from '../accounts/index.ts';
import { setImageUses } from '../media/index.ts';
import { publicArticles, toArticles } from './queries.ts';
import { editorialTables, type ArticleRow } from './tables.ts';

export const editorialFeature = defineFeature({
  routes: editorialRoutes,
  tables: editorialTables,
  start(context) {
    const { db, moderated, now } = context;
    const present = async (row: ArticleRow | undefined): Promise<Article> =>
      found((await toArticles(context, [found(row)]))[0]);

    async function save(userId: string, existingId: string | null, input: ArticleInput): Promise<Article> {
      const id = existingId ?? newId();
      const fields = {
        ...input,
        animeIds: JSON.stringify([...new Set(input.animeIds)]),
        publishedAt: input.publishedAt === 'now' ? now() : input.publishedAt,
      };
      const row = await asMember(db, userId, async (trx) => {
        await setImageUses(trx, `article ${id}`, userId, [input.coverUrl]);
        const write = existingId
          ? trx.updateTable('articles').set(fields).where('id', '=', id).returningAll()
          : trx
              .insertInto('articles')
              .values({ ...fields, id, userId, modelWritten: 0, hidden: 0 })
              .returningAll();
        return found(await write.executeTakeFirst());
      });
      return present(row);
    }

    moderated.set('article', {
      async find(from, id) {
        const row = await from
          .selectFrom('articles')
          .selectAll()
          .where('id', '=', id)
          .where('publishedAt', '<=', now())
          .executeTakeFirst();
        return row
          ? {
              authorId: row.userId,
              text: `${row.title}\n${row.body}`,
              path: pagePaths.article(id),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: hideByFlag('articles'),
    });

    return {
      async listArticles({ query: { category, cursor, limit = DEFAULT_PAGE_SIZE } }) {
        const [at, id] = cursor?.split(':') ?? [];
        const rows = await publicArticles(db, now())
          .selectAll()
          .where((row) => row.and({ category }))
          .$if(!!cursor, (rest) => rest.where(sql<SqlBool>`("publishedAt", "id") < (${Number(at)}, ${id})`))
          .orderBy('publishedAt', 'desc')
          .orderBy('id', 'desc')
          .limit(limit + 1)
          .execute();
        return toPage(await toArticles(context, rows), limit, (last) => `${last.publishedAt}:${last.id}`);
      },
      async listUnpublishedArticles({ query }) {
        const page = await pageById(
          db
            .selectFrom('articles')
            .selectAll()
            .where((row) => row('publishedAt', 'is', null).or('publishedAt', '>', now())),
          'id',
          query,
        );
        return { ...page, items: await toArticles(context, page.items) };
      },
      async getArticle({ viewer, params }) {
        const readable =
          viewer && isStaff(viewer.role) && !viewer.isBanned ? db.selectFrom('articles') : publicArticles(db, now());
        return present(await readable.selectAll().where('id', '=', params.id).executeTakeFirst());
      },
      createArticle: ({ viewer, body }) => save(viewer.id, null, body),
      editArticle: ({ viewer, params, body }) => save(viewer.id, params.id, body),
      deleteArticle: ({ viewer, params: { id } }) =>
        db.transaction().execute(async (trx) => {
          found(await trx.deleteFrom('articles').where('id', '=', id).returning('id').executeTakeFirst());
          await setImageUses(trx, `article ${id}`, viewer.id, []);
        }),
    };
  },
});
