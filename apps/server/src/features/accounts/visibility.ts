// Scalar subqueries, because for `exists` SQLite first builds a filter over every member: 25 ms at 100,000.
import { sql, type Expression, type SqlBool } from 'kysely';

type MaybeViewer = { id: string } | null;

/** False when either of the member in `column` and the viewer has blocked the other. */
export function isUnblocked(column: string, viewer: MaybeViewer): Expression<SqlBool> {
  if (!viewer) return sql`1 = 1`;
  const member = sql.ref(column);
  return sql`not exists (select 1 from "blocks" where "blocks"."userId" = ${viewer.id} and "blocks"."blockedId" = ${member})
    and not exists (select 1 from "blocks" where "blocks"."userId" = ${member} and "blocks"."blockedId" = ${viewer.id})`;
}

/**
 * The one rule of every public read of what a member wrote: not deleted and not blocked.
 * `column` is the author's id, with its table: `.where(isVisibleAuthor('reviews.userId', viewer))`.
 */
export function isVisibleAuthor(column: string, viewer: MaybeViewer): Expression<SqlBool> {
  return sql`(select 1 from "users" "author" where "author"."id" = ${sql.ref(column)}
    and "author"."deletionRequestedAt" is null) is not null and ${isUnblocked(column, viewer)}`;
}

/** The rule of lists, feeds, charts and rankings: a visible author who shows their activity, or the viewer's own. */
export function isVisibleActivity(column: string, viewer: MaybeViewer): Expression<SqlBool> {
  return sql`(select 1 from "users" "author" where "author"."id" = ${sql.ref(column)}
    and "author"."deletionRequestedAt" is null and ("author"."publicActivity" = 1 or "author"."id" = ${viewer?.id ?? ''}))
    is not null and ${isUnblocked(column, viewer)}`;
}
