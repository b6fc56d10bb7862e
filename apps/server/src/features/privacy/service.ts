// Deletion and export, driven by the policy that each table declares.
import { MINUTE } from '@anime/domain/time';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import type { PersonalPolicy } from '../../platform/db/privacy.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { hashSecret } from '../../platform/ids.ts';
import { updateUser } from '../accounts/index.ts';

type Policy = Omit<PersonalPolicy<keyof Tables>, 'owner' | 'exported' | 'mentions' | 'file'> & {
  owner: string;
  exported: string[];
  mentions?: string[];
  file?: string;
};

/** The member's own row comes last, since the others point to it. */
function personalTables({ privacy }: Context): [table: string, policy: Policy][] {
  const tables = Object.entries(privacy).filter(([, policy]) => policy !== 'impersonal') as [string, Policy][];
  return tables.sort(([a], [b]) => Number(a === 'users') - Number(b === 'users'));
}

async function select(
  db: Db,
  table: string,
  columns: string[],
  owner: string,
  userId: string,
): Promise<Record<string, unknown>[]> {
  const query = sql<
    Record<string, unknown>
  >`select ${sql.join(columns.map((column) => sql.ref(column)))} from ${sql.table(table)} where ${sql.ref(owner)} = ${userId}`;
  return (await query.execute(db)).rows;
}

export async function exportMember(context: Context, userId: string): Promise<Record<string, unknown[]>> {
  const data: Record<string, unknown[]> = {};
  for (const [table, { exported, owner }] of personalTables(context))
    data[table] = await select(context.db, table, exported, owner, userId);
  return data;
}

/** Takes the member out of public view at once, and leaves the rest to a job. */
export async function requestDeletion(context: Context, userId: string): Promise<void> {
  const { db, bus, jobs, now } = context;
  await db.transaction().execute(async (trx) => {
    await updateUser(trx, userId, { deletionRequestedAt: now() });
    for (const [, { withdraw }] of personalTables(context)) await withdraw?.(trx, userId);
    await trx
      .insertInto('deletions')
      .values({ idHash: hashSecret(userId) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await jobs.enqueue(trx, 'erase-member', { userId });
  });
  bus.publish('accountChanged', { userId });
  bus.publish('memberLeft', {});
}

/** Harmless to repeat: files go before the rows that name them. */
export async function eraseMember(context: Context, userId: string): Promise<void> {
  const { db, storage, mail } = context;
  await mail.forget(userId);
  for (const [name, { owner, onDeletion, mentions = [], file }] of personalTables(context)) {
    const table = sql.table(name);
    if (file) for (const row of await select(db, name, [file], owner, userId)) await storage.remove(String(row[file]));
    if (onDeletion === 'anonymise')
      await sql`update ${table} set ${sql.ref(owner)} = null where ${sql.ref(owner)} = ${userId}`.execute(db);
    for (const column of [owner, ...mentions])
      await sql`delete from ${table} where ${sql.ref(column)} = ${userId}`.execute(db);
    await setImmediate();
  }
  // Later, because the row of this very job still names the member.
  await context.jobs.enqueue(db, 'purge-deleted', {}, context.now() + MINUTE);
}

/** After a restore: deletes the accounts that their owners had deleted since the backup. */
export async function deleteAgain(context: Context): Promise<void> {
  const { db } = context;
  const deleted = new Set((await db.selectFrom('deletions').selectAll().execute()).map(({ idHash }) => idHash));
  for (const { id } of await db.selectFrom('users').select('id').where('deletionRequestedAt', 'is', null).execute()) {
    if (deleted.has(hashSecret(id))) await requestDeletion(context, id);
  }
}
