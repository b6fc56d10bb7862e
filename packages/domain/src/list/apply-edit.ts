import type { Change, Fields } from './edit.ts';
import { countable, NO_ENTRY, progressOf, type Entry, type ListStatus } from './entry.ts';
import { intersect, subtract, union, type Ranges } from './ranges.ts';
import { allStamps, hasSeen, stampEpisodes, stampOf, wins, winsEpisodes, type Stamps, type Writer } from './stamps.ts';

export interface StampedEntry {
  entry: Entry;
  stamps: Stamps;
}

export interface EditContext extends Writer {
  /** The member's local date at the tap. */
  date: string;
  total: number | null;
  /** False for a title that the catalog lacks. */
  earnsXp: boolean;
}

// The functions down to `applyEdit` change a draft that it has copied.

function isFull(entry: Entry, total: number | null): boolean {
  return !!total && progressOf(entry, total) === total;
}

function moveTo({ entry, stamps }: StampedEntry, status: ListStatus, context: EditContext): void {
  stamps.status = stampOf(context);
  if (status === entry.status) return;
  entry.status = status;
  entry.finishedAt = status === 'completed' ? context.date : null;
  entry.earnedCompletion = status === 'completed' && context.earnsXp;
}

/** Returns whether the watched set changed. */
function writeEpisodes(
  { entry, stamps }: StampedEntry,
  ranges: Ranges,
  watched: boolean,
  context: EditContext,
): boolean {
  const won = winsEpisodes(context, stamps, union(ranges));
  const changed = watched ? subtract(won, entry.watched) : intersect(won, entry.watched);
  stamps.episodes = stampEpisodes(context, stamps, won);
  if (changed.length === 0) return false;
  if (watched) {
    if (entry.watched.length === 0) entry.startedAt ??= context.date;
    entry.watched = union(entry.watched, changed);
    if (context.earnsXp) entry.earned = union(entry.earned, intersect(changed, countable(context.total)));
  } else {
    entry.watched = subtract(entry.watched, changed);
    entry.earned = subtract(entry.earned, changed);
    if (entry.watched.length === 0) entry.startedAt = null;
  }
  return true;
}

function markEpisodes(draft: StampedEntry, ranges: Ranges, watched: boolean, context: EditContext): void {
  const { entry, stamps } = draft;
  const hasChanged = writeEpisodes(draft, ranges, watched, context);
  if (isFull(entry, context.total)) {
    if (watched && entry.status !== 'completed' && (hasChanged || wins(context, stamps.status)))
      moveTo(draft, 'completed', context);
  } else if (hasChanged && entry.status !== 'watching') {
    // Completed with a gap would break the list's rule; any other status is a choice that a later edit may have made.
    const resumes = entry.status === 'completed' ? !!context.total : watched && wins(context, stamps.status);
    if (resumes) moveTo(draft, 'watching', context);
  }
}

function setFields(draft: StampedEntry, fields: Fields, context: EditContext): void {
  const { entry, stamps } = draft;
  for (const field of ['favorite', 'private', 'score'] as const) {
    if (fields[field] === undefined || !wins(context, stamps[field])) continue;
    Object.assign(entry, { [field]: fields[field] });
    stamps[field] = stampOf(context);
  }
  if (!fields.status || !wins(context, stamps.status)) return;
  const mustFill = fields.status === 'completed' && !!context.total;
  if (mustFill) writeEpisodes(draft, countable(context.total), true, context);
  moveTo(draft, mustFill && !isFull(entry, context.total) ? 'watching' : fields.status, context);
}

/** A removal loses to any later edit that it had not seen, just as that edit would have lifted it. */
function remove({ entry, stamps }: StampedEntry, context: EditContext): void {
  if (
    entry.removed
      ? !stamps.removal || !wins(context, stamps.removal)
      : !allStamps(stamps).every((stamp) => wins(context, stamp))
  )
    return;
  entry.removed = true;
  stamps.removal = stampOf(context);
  delete stamps.isFresh;
}

function list({ entry, stamps }: StampedEntry, context: EditContext): void {
  entry.removed = false;
  if (wins(context, stamps.presence)) stamps.presence = stampOf(context);
}

/** The one edit function, for the server and for a device's optimistic view. */
export function applyEdit(current: StampedEntry, change: Change, context: EditContext): StampedEntry {
  const { removal, isFresh } = current.stamps;
  const isUnmark = change.type === 'episodes' && !change.watched;
  // It was made on the entry that was removed, and the member has started another since.
  if (isFresh && !wins(context, removal)) return current;

  let draft: StampedEntry = { entry: { ...current.entry }, stamps: { ...current.stamps } };
  if (change.type === 'remove') {
    remove(draft, context);
  } else if (change.type === 'restore') {
    if (removal && wins(context, removal)) list(draft, context);
  } else {
    const startsClean = current.entry.removed && hasSeen(context, removal);
    if (startsClean && isUnmark) return current;
    if (startsClean)
      draft = { entry: { ...NO_ENTRY }, stamps: { episodes: [], ...(removal && { removal, isFresh: true }) } };
    // An edit from before the removal still reaches the kept entry, where "Desfazer" finds it.
    if (!isUnmark && (!current.entry.removed || wins(context, removal))) list(draft, context);
    if (change.type === 'set') setFields(draft, change, context);
    else markEpisodes(draft, change.ranges, change.watched, context);
  }
  draft.entry.updatedAt = Math.max(draft.entry.updatedAt, context.at);
  return draft;
}
