import { MAX_EDITS_PER_SYNC, type SyncCursor, type SyncReply, type SyncRequest } from '@anime/contract';
import { correctTime, editSchema, type Edit } from '@anime/domain/list';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/http/errors.ts';
import { findUser, type User } from '../accounts/index.ts';
import { findEntries } from './queries.ts';
import { toConfirmed } from './rows.ts';
import { applyEdits, findRefusal, reviseList, type Revision } from './service.ts';
import type { EntryRow } from './tables.ts';

/** More than one revision ever writes, so that a page always ends between two revisions. */
const PULL_SIZE = 4 * MAX_EDITS_PER_SYNC;

interface Pushed extends Pick<SyncReply, 'appliedSeq' | 'rejected'> {
  user: User;
  rows: EntryRow[];
}

async function push(context: Context, revision: Revision, { deviceId, sentAt, edits }: SyncRequest): Promise<Pushed> {
  const { trx, user } = revision;
  const key = { userId: user.id, deviceId };
  const known = await trx
    .selectFrom('listDevices')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  const device = known ?? { ...key, number: user.listRev, appliedSeq: 0 };

  const parsed = edits.toSorted((a, b) => a.seq - b.seq).map((raw) => ({ seq: raw.seq, ...editSchema.safeParse(raw) }));
  const rows = await findEntries(trx, user.id, [...new Set(parsed.flatMap(({ data }) => data?.animeId ?? []))]);
  const accepted: Edit[] = [];
  const rejected: Pushed['rejected'] = [];
  for (const { seq, data, error } of parsed) {
    // Replays are judged too, so that a rejection is still shown when the first reply was lost.
    const message = data ? findRefusal(context, data, rows.get(data.animeId))?.message : error?.issues[0]?.message;
    if (message) rejected.push({ seq, message });
    else if (data && seq > device.appliedSeq)
      accepted.push({ ...data, at: correctTime(data.at, sentAt, context.now()) });
    device.appliedSeq = Math.max(device.appliedSeq, seq);
  }

  await applyEdits(context, revision, device.number, accepted, rows);
  await trx
    .insertInto('listDevices')
    .values(device)
    .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet({ appliedSeq: device.appliedSeq }))
    .execute();
  return { user, rows: [...rows.values()], appliedSeq: device.appliedSeq, rejected };
}

async function pull(
  { db, catalog }: Context,
  user: User,
  since: SyncCursor | null | undefined,
): Promise<{ rows: EntryRow[]; rev: number }> {
  const entries = db.selectFrom('listEntries').where('userId', '=', user.id);
  const isCatalogNewer = since && since.catalog !== catalog.version;
  const listed = isCatalogNewer ? await entries.select('animeId').execute() : [];
  const retitled = listed
    .map(({ animeId }) => animeId)
    .filter((id) => catalog.hasChangedSince(id, since?.catalog ?? ''));
  const startsOver = !since || retitled.length > PULL_SIZE;

  const page = await entries
    .selectAll()
    .where('rev', '>', startsOver ? 0 : since.rev)
    .where('rev', '<=', user.listRev)
    .orderBy('rev')
    .limit(PULL_SIZE)
    .execute();
  const lastRev = page[PULL_SIZE - 1]?.rev;
  const rev = lastRev ? lastRev - 1 : user.listRev;
  const extra = startsOver ? [] : (await findEntries(db, user.id, retitled)).values();
  return { rows: [...page.filter((row) => row.rev <= rev), ...extra], rev };
}

export async function syncList(context: Context, userId: string, request: SyncRequest): Promise<SyncReply> {
  const { db, catalog } = context;
  const { since, edits } = request;
  const version = catalog.version;
  const member = found(await findUser(db, 'id', userId));
  const idle: Pushed = { user: member, rows: [], appliedSeq: 0, rejected: [] };

  const wasRestored = !!since && since.epoch !== member.listEpoch;
  const {
    user,
    rows: edited,
    ...outcome
  } = edits.length > 0 && !wasRestored
    ? await reviseList(context, userId, (revision) => push(context, revision, request))
    : idle;
  const { rows, rev } = wasRestored
    ? { rows: await db.selectFrom('listEntries').selectAll().where('userId', '=', userId).execute(), rev: user.listRev }
    : await pull(context, user, since);

  const distinct = new Map([...edited, ...rows].map((row) => [row.animeId, row]));
  return {
    ...outcome,
    cursor: { epoch: user.listEpoch, rev, catalog: version },
    hasMore: rev < user.listRev,
    entries: [...distinct.values()].map((row) => toConfirmed(row, catalog)),
    restoredRev: wasRestored ? user.listEpochRev : null,
    xp: user.xp,
  };
}
