import type { Db } from '../../platform/db/schema.ts';

/** Whom the member has blocked, and who has blocked them. */
export async function estrangedFrom(db: Db, userId: string | null | undefined): Promise<Set<string>> {
  if (!userId) return new Set();
  const rows = await db
    .selectFrom('blocks')
    .select(['userId', 'blockedId'])
    .where((row) => row('userId', '=', userId).or('blockedId', '=', userId))
    .execute();
  return new Set(rows.map((row) => (row.userId === userId ? row.blockedId : row.userId)));
}
