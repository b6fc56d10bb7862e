import { commentRoutes, pagePaths, type Comment, type CommentTarget } from '@anime/contract';
import type { Viewer } from '../../platform/access.ts';
import type { Context } from '../../platform/context.ts';
import { pageById } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { asMember, isVisibleAuthor } from '../accounts/index.ts';
import { notify } from '../notifications/index.ts';
import { spoilerColumns, toPosts } from '../posts/index.ts';
import { commentTables, type CommentRow } from './tables.ts';

/** Gives its author, or a 404 for a target that the viewer cannot see. */
async function requireTarget(
  { db, catalog, moderated }: Context,
  { targetType, targetId }: CommentTarget,
  viewer: Viewer | null,
): Promise<string | null> {
  if (targetType === 'anime') return found(/^[1-9]\d*$/.test(targetId) ? catalog.get(Number(targetId)) : null) && null;
  const item = await moderated.get(targetType)?.find(db, targetId);
  const { authorId } = found(item?.hidden ? null : item);
  if (targetType === 'tierlist')
    found(
      await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', authorId)
        .where(isVisibleAuthor('users.id', viewer))
        .executeTakeFirst(),
    );
  return authorId;
}

export const commentsFeature = defineFeature({
  routes: commentRoutes,
  tables: commentTables,
  start(context) {
    const { db, bus, moderated, now } = context;
    const toComment = async (row: CommentRow | undefined, viewer: Viewer): Promise<Comment> =>
      found((await toPosts(context, 'comments', [found(row)], viewer))[0]);

    moderated.set('comment', {
      async find(from, id) {
        const row = await from.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
        return row
          ? {
              authorId: row.userId,
              text: row.body,
              path: pagePaths[row.targetType](row.targetId),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: hideByFlag('comments'),
    });

    return {
      async listComments({ viewer, query }) {
        const { targetType, targetId } = query;
        await requireTarget(context, query, viewer);
        const visible = db
          .selectFrom('comments')
          .selectAll()
          .where((row) => row.and({ targetType, targetId, hidden: 0 }))
          .where(isVisibleAuthor('comments.userId', viewer));
        const { items, nextCursor } = await pageById(visible, 'id', query);
        return { nextCursor, items: await toPosts(context, 'comments', items, viewer) };
      },

      async addComment({ viewer, body: { targetType, targetId, body, replyTo = null, spoiler } }) {
        const target = { targetType, targetId };
        const targetAuthorId = await requireTarget(context, target, viewer);
        const quoted =
          replyTo &&
          found(
            await db
              .selectFrom('comments')
              .select('userId')
              .where((row) => row.and({ ...target, id: replyTo }))
              .executeTakeFirst(),
          );
        const row: CommentRow = {
          ...target,
          ...spoilerColumns(context, spoiler),
          id: newId(),
          userId: viewer.id,
          body,
          replyTo,
          hidden: 0,
          createdAt: now(),
          editedAt: null,
        };
        await asMember(db, viewer.id, (trx) => trx.insertInto('comments').values(row).execute());
        bus.publishLocally('memberActed', { userId: viewer.id });
        const news = { actorId: viewer.id, subject: row.id, path: pagePaths[targetType](targetId) };
        await notify(
          context,
          quoted
            ? { ...news, kind: 'reply', userId: quoted.userId }
            : { ...news, kind: 'comment', userId: targetAuthorId },
        );
        return toComment(row, viewer);
      },

      async editComment({ viewer, params: { id }, body: { body, spoiler } }) {
        const edited = db.updateTable('comments').set({ body, ...spoilerColumns(context, spoiler), editedAt: now() });
        return toComment(
          await edited
            .where((row) => row.and({ id, userId: viewer.id, hidden: 0 }))
            .returningAll()
            .executeTakeFirst(),
          viewer,
        );
      },

      deleteComment: async ({ viewer, params: { id } }) =>
        found(
          await db
            .deleteFrom('comments')
            .where((row) => row.and({ id, userId: viewer.id }))
            .returning('id')
            .executeTakeFirst(),
        ),
    };
  },
});
