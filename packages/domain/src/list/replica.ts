import * as z from 'zod';
import { briefSchema, type AnimeBrief } from '../catalog/index.ts';
import { applyEdit, type StampedEntry } from './apply-edit.ts';
import { changesBetween } from './changes.ts';
import type { Change, Edit } from './edit.ts';
import { entrySchema, NO_ENTRY, type Entry } from './entry.ts';

/** An entry as the server last told it. */
export const confirmedSchema = z.object({
  animeId: z.number(),
  rev: z.number(),
  entry: entrySchema,
  anime: briefSchema,
  inCatalog: z.boolean(),
});
export type Confirmed = z.infer<typeof confirmedSchema>;

export interface PendingEdit extends Edit {
  id: string;
  /** Given just before the first attempt to send it, and never changed. */
  seq?: number;
}

/** What a device keeps per anime. */
export interface Replica extends Confirmed {
  pending: PendingEdit[];
}

export interface Tap {
  id: string;
  at: number;
  date: string;
}

export function blankReplica(animeId: number, anime: AnimeBrief): Replica {
  return { animeId, rev: 0, entry: NO_ENTRY, anime, inCatalog: true, pending: [] };
}

export function toEdits({ animeId, rev, anime }: Confirmed, changes: Change[], tap: Tap): PendingEdit[] {
  return changes.map((change, n) => ({
    ...tap,
    id: `${tap.id}.${n}`,
    animeId,
    change,
    baseRev: rev,
    total: anime.episodes,
  }));
}

/** What the screen shows: the pending edits over the confirmed entry. A device's own edits win every cell it has seen. */
export function viewOf({ entry, pending, anime, inCatalog }: Replica): Entry {
  const wasRemoved = entry.removed && entry.updatedAt > 0;
  let view: StampedEntry = { entry, stamps: { episodes: [], ...(wasRemoved && { removal: [0, 0, 0] }) } };
  for (const { change, at, date } of pending) {
    view = applyEdit(view, change, {
      device: 0,
      baseRev: 0,
      rev: 0,
      at,
      date,
      total: anime.episodes,
      earnsXp: inCatalog,
    });
  }
  return view.entry;
}

/** Takes in a reply: drops the edits that the server has dealt with, and never goes back to an older revision. */
export function absorb(replica: Replica, confirmed: Confirmed | undefined, appliedSeq: number): Replica {
  const pending = replica.pending.filter(({ seq }) => seq === undefined || seq > appliedSeq);
  return { ...(confirmed && confirmed.rev >= replica.rev ? confirmed : replica), pending };
}

/**
 * Moves a replica onto a server that was restored from a backup holding revisions up to `keptRev`. What the device
 * had confirmed beyond that goes back into its queue, ahead of the edits that were waiting there.
 */
export function rebase(
  replica: Replica,
  restored: Confirmed | undefined,
  keptRev: number,
  localDate: (at: number) => string,
): Replica {
  const base = restored ?? blankReplica(replica.animeId, replica.anime);
  const { updatedAt: at, finishedAt } = replica.entry;
  const lost = replica.rev > keptRev ? changesBetween(base.entry, replica.entry) : [];
  const resent = toEdits(base, lost, {
    id: `resent-${at}`,
    at,
    date: finishedAt?.length === 10 ? finishedAt : localDate(at),
  });
  const pending = [...resent, ...replica.pending].map(({ seq: _, ...edit }) => ({
    ...edit,
    baseRev: Math.min(edit.baseRev, keptRev),
  }));
  return { ...base, pending };
}
