import { blankAnime, toBrief } from '../../catalog/index.ts';
import {
  absorb,
  applyEdit,
  blankReplica,
  correctTime,
  NO_ENTRY,
  NO_STAMPS,
  toEdits,
  viewOf,
  type Change,
  type Entry,
  type PendingEdit,
  type StampedEntry,
} from '../index.ts';

export const mark = (from: number, to = from): Change => ({ type: 'episodes', ranges: [[from, to]], watched: true });
export const unmark = (from: number, to = from): Change => ({ type: 'episodes', ranges: [[from, to]], watched: false });
export const set = (fields: object): Change => ({ type: 'set', ...fields });
export const REMOVE: Change = { type: 'remove' };
export const RESTORE: Change = { type: 'restore' };

/** One anime on a server and its devices, with the network and the clocks in the test's hands. */
export function createWorld(total: number | null) {
  const world = {
    total,
    now: 1e12,
    date: '2027-01-06',
    rev: 0,
    stored: { entry: NO_ENTRY, stamps: NO_STAMPS } as StampedEntry,
  };
  const brief = () => toBrief({ ...blankAnime(1), episodes: world.total });
  let devices = 0;

  function addDevice(skew = 0) {
    const device = ++devices;
    let [replica, lastSeq, appliedSeq] = [blankReplica(1, brief()), 0, 0];

    function deliver(edits: PendingEdit[]) {
      const fresh = edits.filter(({ seq }) => seq! > appliedSeq);
      if (fresh.length > 0) world.rev++;
      for (const { change, at, date, baseRev, seq } of fresh) {
        const time = correctTime(at, world.now + skew, world.now);
        const context = { device, at: time, date, baseRev, rev: world.rev, total: world.total, earnsXp: true };
        world.stored = applyEdit(world.stored, change, context);
        appliedSeq = seq!;
      }
    }

    /** The request arrives but its reply is lost. Returns what was sent. */
    function send() {
      replica = { ...replica, pending: replica.pending.map((edit) => ({ ...edit, seq: edit.seq ?? ++lastSeq })) };
      deliver(replica.pending);
      return replica.pending;
    }

    const self = {
      send,
      deliver,
      view: (): Entry => viewOf(replica),
      edit(...changes: Change[]) {
        world.now += 1000;
        const edits = toEdits(replica, changes, { id: String(world.now), at: world.now + skew, date: world.date });
        replica = { ...replica, pending: [...replica.pending, ...edits] };
        return self;
      },
      sync() {
        send();
        replica = absorb(
          replica,
          { animeId: 1, rev: world.rev, entry: world.stored.entry, anime: brief(), inCatalog: true },
          appliedSeq,
        );
        return self;
      },
    };
    return self;
  }

  return Object.assign(world, { addDevice, entry: () => world.stored.entry });
}
