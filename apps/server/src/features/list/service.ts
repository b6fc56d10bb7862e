import { ApiError, catalogErrors, listErrors } from '@anime/contract';
import {
  applyEdit,
  countOf,
  findEditFault,
  NO_ENTRY,
  NO_STAMPS,
  type Change,
  type Edit,
  type Entry,
} from '@anime/domain/list';
import { communityDate } from '@anime/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { updateUser, type User } from '../accounts/index.ts';
import { once, settleAwards, type AwardChange } from '../xp/index.ts';
import { findEntries, saveEntries } from './queries.ts';
import { animeOf, toColumns, toEntry } from './rows.ts';
import { updateScores, type Rewrite } from './scores.ts';
import type { EntryRow } from './tables.ts';

declare module '../../platform/bus/bus.ts' {
  interface Topics {
    listChanged: { userId: string; rev: number };
  }
}

/** One revision of a member's list, being written. */
export interface Revision {
  trx: Db;
  user: User;
}

/** The writer of calls that come from no device's queue. */
const DIRECT = 0;

/** Raises the member's counter inside the transaction, so that no slow write can land behind a device's cursor. */
export async function reviseList<Result>(
  { db, bus }: Context,
  userId: string,
  work: (revision: Revision) => Promise<Result>,
): Promise<Result> {
  const [result, rev] = await db.transaction().execute(async (trx) => {
    const user = await updateUser(trx, userId, { listRev: sql`${sql.ref('listRev')} + 1` });
    return [await work({ trx, user }), user.listRev] as const;
  });
  bus.publish('listChanged', { userId, rev });
  bus.publishLocally('memberActed', { userId });
  return result;
}

export async function rewriteEntries(trx: Db, rewrites: Rewrite[]): Promise<void> {
  await saveEntries(
    trx,
    rewrites.map(([, after]) => after),
  );
  await updateScores(trx, rewrites);
}

export function findRefusal({ catalog }: Context, edit: Edit, row: EntryRow | undefined): ApiError | null {
  const anime = row ? animeOf(row, catalog) : catalog.get(edit.animeId);
  if (!anime) return new ApiError(catalogErrors.unknownAnime);
  const message = findEditFault(edit, anime.episodes);
  return message ? new ApiError(listErrors.beyondTotal, { message }) : null;
}

function awardChanges(animeId: number, before: Entry, after: Entry, at: number): AwardChange[] {
  const [was, is] = [before.removed ? NO_ENTRY : before, after.removed ? NO_ENTRY : after];
  return [
    { animeId, at, kind: 'episode', before: was.earned, after: is.earned },
    { animeId, at, kind: 'completion', before: once(was.earnedCompletion), after: once(is.earnedCompletion) },
  ];
}

/** Behind both the REST calls and the sync. Merges the edits into `rows`, and writes them with their XP. */
export async function applyEdits(
  { catalog, now }: Context,
  { trx, user }: Revision,
  device: number,
  edits: Edit[],
  rows: Map<number, EntryRow>,
): Promise<void> {
  const rewrites: Rewrite[] = [];
  const awards: AwardChange[] = [];
  for (const [animeId, ofAnime] of Map.groupBy(edits, (edit) => edit.animeId)) {
    const before = rows.get(animeId);
    const title = { animeId, sourceTitle: before?.sourceTitle ?? null, sourceTotal: before?.sourceTotal ?? null };
    const facts = {
      total: animeOf(title, catalog).episodes,
      earnsXp: !!catalog.get(animeId),
      device,
      rev: user.listRev,
    };
    let state = before
      ? { entry: toEntry(before), stamps: JSON.parse(before.stamps) }
      : { entry: NO_ENTRY, stamps: NO_STAMPS };
    let lastWatchedAt = before?.lastWatchedAt ?? null;
    for (const { change, at, date, baseRev } of ofAnime) {
      const next = applyEdit(state, change, { ...facts, at, date, baseRev });
      awards.push(...awardChanges(animeId, state.entry, next.entry, at));
      const growth = countOf(next.entry.watched) - countOf(state.entry.watched);
      if (growth !== 0)
        lastWatchedAt = growth > 0 && change.type === 'episodes' ? Math.max(lastWatchedAt ?? 0, at) : null;
      state = next;
    }
    const stamps = JSON.stringify(state.stamps);
    const after = {
      ...title,
      ...toColumns(state.entry),
      userId: user.id,
      rev: user.listRev,
      stamps,
      lastWatchedAt,
      importId: null,
    };
    rows.set(animeId, after);
    rewrites.push([before, after]);
  }
  await rewriteEntries(trx, rewrites);
  user.xp += await settleAwards(trx, user.id, awards, now());
}

/** An edit made now, by somebody who sees the current list. */
export async function editDirectly(
  context: Context,
  revision: Revision,
  animeId: number,
  change: Change,
): Promise<EntryRow> {
  const at = context.now();
  const edit = { animeId, change, at, date: communityDate(at), baseRev: revision.user.listRev };
  const rows = await findEntries(revision.trx, revision.user.id, [animeId]);
  const row = rows.get(animeId);
  const needsEntry = change.type === 'remove' || (change.type === 'episodes' && !change.watched);
  const refusal =
    needsEntry && (!row || row.removed) ? new ApiError(listErrors.notListed) : findRefusal(context, edit, row);
  if (refusal) throw refusal;
  await applyEdits(context, revision, DIRECT, [edit], rows);
  return rows.get(animeId) as EntryRow;
}
