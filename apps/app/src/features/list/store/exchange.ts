import { MAX_EDITS_PER_SYNC, type SyncReply, type SyncRequest } from '@anime/contract';
import { displayTitle } from '@anime/domain/catalog';
import { absorb, rebase, type PendingEdit, type Replica } from '@anime/domain/list';
import { localDate } from '../../../ui';
import { updateSyncState, type ListTables, type SyncState } from './tables';

type Numbered = PendingEdit & { seq: number };

const idsOf = (items: { animeId: number }[]): string[] => [...new Set(items.map(({ animeId }) => String(animeId)))];

/** Numbers are stored before they are sent, so that an edit sent twice has the same number both times. */
async function numberEdits(tables: ListTables): Promise<{ state: SyncState; queue: Numbered[] }> {
  const waiting = (await tables.entries.unsent()).flatMap(({ pending }) => pending);
  const fresh = waiting.filter(({ seq }) => seq === undefined);
  const state = await updateSyncState(tables, ({ lastSeq }) => ({ lastSeq: lastSeq + fresh.length }));
  const numbers = new Map(fresh.map(({ id }, n) => [id, state.lastSeq - fresh.length + n + 1]));
  const number = (edit: PendingEdit): PendingEdit => ({ ...edit, seq: edit.seq ?? numbers.get(edit.id) });
  await tables.entries.update(
    idsOf(fresh),
    (replica) => replica && { ...replica, pending: replica.pending.map(number) },
  );
  return { state, queue: (waiting.map(number) as Numbered[]).sort((a, b) => a.seq - b.seq) };
}

async function storeReply(
  { entries }: ListTables,
  reply: SyncReply,
  sent: Numbered[],
  known: Replica[],
): Promise<void> {
  const { restoredRev, appliedSeq } = reply;
  const confirmed = new Map(reply.entries.map((entry) => [String(entry.animeId), entry]));
  await entries.update(idsOf([...reply.entries, ...sent, ...(restoredRev === null ? [] : known)]), (replica, id) => {
    const latest = confirmed.get(id);
    if (!replica) return latest && { ...latest, pending: [] };
    return restoredRev === null ? absorb(replica, latest, appliedSeq) : rebase(replica, latest, restoredRev, localDate);
  });
}

export interface Exchange {
  tables: ListTables;
  replicas: ReadonlyMap<number, Replica>;
  send(request: SyncRequest): Promise<SyncReply>;
  onXp(xp: number): void;
}

/** One call to the server, with the oldest edits. Resolves to whether another is needed. Run one at a time. */
export async function exchange({ tables, replicas, send, onXp }: Exchange): Promise<boolean> {
  const { state, queue } = await numberEdits(tables);
  const edits = queue.slice(0, MAX_EDITS_PER_SYNC);
  const reply = await send({
    deviceId: state.deviceId,
    sentAt: Date.now(),
    since: state.cursor,
    edits: edits.map((edit) => ({ ...edit })),
  });

  const rejections = reply.rejected.map(({ seq, message }) => {
    const anime = replicas.get(edits.find((edit) => edit.seq === seq)?.animeId ?? 0)?.anime;
    return anime ? `${displayTitle(anime)}: ${message}` : message;
  });
  await storeReply(tables, reply, edits, [...replicas.values()]);
  onXp(reply.xp);
  // The cursor moves last: after a crash in between, the same rows are pulled again.
  await updateSyncState(tables, (stored) => ({
    cursor: reply.cursor,
    hasSynced: stored.hasSynced || !reply.hasMore,
    rejections: [...new Set([...stored.rejections, ...rejections])],
  }));
  return reply.hasMore || reply.restoredRev !== null || queue.length > edits.length;
}
