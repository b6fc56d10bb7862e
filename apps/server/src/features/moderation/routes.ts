import { ApiError, moderationErrors, moderationRoutes, REVERSALS } from '@anime/contract';
import { keysOf } from '@anime/domain/catalog';
import { sql, type SqlBool } from 'kysely';
import { pageById } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { loadAuthors } from '../accounts/index.ts';
import { addRoleCommand } from './commands.ts';
import { fileReport, giveVerdict } from './content.ts';
import { findContent, toAuditEntries, withLogEntry } from './log.ts';
import { applySanction } from './sanctions.ts';
import { moderationTables } from './tables.ts';

const isFirstOpenReport = sql<SqlBool>`not exists (select 1 from "reports" "earlier" where "earlier"."targetId" = "reports"."targetId"
  and "earlier"."targetType" = "reports"."targetType" and "earlier"."isOpen" = 1 and "earlier"."id" < "reports"."id")`;

export const moderationFeature = defineFeature({
  routes: moderationRoutes,
  tables: moderationTables,
  commands: addRoleCommand,
  start(context) {
    const { db } = context;
    const [log, openReports] = [
      db.selectFrom('moderationLog').selectAll(),
      db.selectFrom('reports').where('isOpen', '=', 1),
    ];

    return {
      report: ({ viewer, body: { reason, ...target } }) => fileReport(context, viewer.id, target, reason),
      giveVerdict: ({ viewer, body }) => giveVerdict(context, viewer.id, body),
      sanction: ({ viewer, params, body }) => applySanction(context, viewer.id, params.id, body),

      async listReports({ query }) {
        const { items, nextCursor } = await pageById(openReports.selectAll().where(isFirstOpenReport), 'id', query);
        const authors = await loadAuthors(
          db,
          items.map(({ authorId }) => authorId),
        );
        const cases = items.map(async ({ targetType, targetId, ...row }) => {
          const reports = await openReports
            .select('reason')
            .where((report) => report.and({ targetType, targetId }))
            .limit(100)
            .execute();
          const content = await findContent(context, db, { targetType, targetId });
          return {
            ...row,
            targetType,
            targetId,
            content,
            author: authors.get(row.authorId ?? '') ?? null,
            reasons: reports.map(({ reason }) => reason),
          };
        });
        return { nextCursor, items: await Promise.all(cases) };
      },

      async listAudit({ query }) {
        const page = await pageById(query.appealed ? log.where('appealState', '=', 'open') : log, 'id', query);
        return { ...page, items: await toAuditEntries(context, page.items) };
      },

      async listNotices({ viewer, query }) {
        const page = await pageById(log.where('userId', '=', viewer.id).where('action', '!=', 'dismiss'), 'id', query);
        return { ...page, items: await toAuditEntries(context, page.items) };
      },

      async appeal({ viewer, params, body }) {
        const { id } = found(await log.where('id', '=', params.id).where('userId', '=', viewer.id).executeTakeFirst());
        const appealing = db
          .updateTable('moderationLog')
          .set({ appeal: body.text, appealState: 'open' })
          .where('id', '=', id);
        const { numUpdatedRows } = await appealing
          .where('appealState', 'is', null)
          .where('action', 'in', keysOf(REVERSALS))
          .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) throw new ApiError(moderationErrors.notAppealable);
      },

      async answerAppeal({ viewer, params: { id }, body: { granted, reason } }) {
        const { action, userId, targetType, targetId } = found(
          await log.where('id', '=', id).where('appealState', '=', 'open').executeTakeFirst(),
        );
        if (userId === viewer.id) throw new ApiError(moderationErrors.sanctioningSelf);
        const reversal = granted && REVERSALS[action as keyof typeof REVERSALS];
        if (reversal === 'restore')
          await giveVerdict(context, viewer.id, {
            action: reversal,
            reason,
            targetType: found(targetType),
            targetId: found(targetId),
          });
        else if (reversal) await applySanction(context, viewer.id, found(userId), { action: reversal, reason });
        else
          await withLogEntry(context, async () => ({
            userId,
            staffId: viewer.id,
            action: granted ? 'unwarn' : 'uphold',
            reason,
          }));
        await db
          .updateTable('moderationLog')
          .set({ appealState: granted ? 'granted' : 'denied' })
          .where('id', '=', id)
          .execute();
      },
    };
  },
});
