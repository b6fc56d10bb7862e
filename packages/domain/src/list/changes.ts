import type { Change } from './edit.ts';
import type { Entry } from './entry.ts';
import { subtract } from './ranges.ts';

/** The changes that take an entry from one state to another: "Desfazer", and what a restored server lacks. */
export function changesBetween(from: Entry, to: Entry): Change[] {
  if (to.removed) return from.removed ? [] : [{ type: 'remove' }];
  const [marked, unmarked] = [subtract(to.watched, from.watched), subtract(from.watched, to.watched)];
  const changes: Change[] = from.removed ? [{ type: 'restore' }] : [];
  if (marked.length > 0) changes.push({ type: 'episodes', ranges: marked, watched: true });
  if (unmarked.length > 0) changes.push({ type: 'episodes', ranges: unmarked, watched: false });

  const differing = (['status', 'favorite', 'private', 'score'] as const).filter((field) => from[field] !== to[field]);
  // Marks move the status by themselves, and a server that never had the entry has nothing to restore.
  const needsStatus = marked.length + unmarked.length > 0 || from.updatedAt === 0;
  const fields = Object.fromEntries(
    [...differing, ...(needsStatus ? (['status'] as const) : [])].map((field) => [field, to[field]]),
  );
  return Object.keys(fields).length > 0 ? [...changes, { type: 'set', ...fields }] : changes;
}
