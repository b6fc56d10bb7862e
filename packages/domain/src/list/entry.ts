import * as z from 'zod';
import { keysOf } from '../catalog/index.ts';
import { XP_POINTS } from '../guild/index.ts';
import { integerSchema } from '../text/index.ts';
import { countOf, firstEpisodes, intersect, subtract, type Ranges } from './ranges.ts';

export const MAX_EPISODE = 9999;

export const LIST_STATUSES = {
  watching: 'Assistindo',
  completed: 'Completos',
  planned: 'Planejo assistir',
  paused: 'Pausados',
  dropped: 'Abandonados',
} as const;
export type ListStatus = keyof typeof LIST_STATUSES;

export const listStatusSchema = z.enum(
  keysOf(LIST_STATUSES),
  `A seção deve ser uma destas: ${keysOf(LIST_STATUSES).join(', ')}.`,
);
export const scoreSchema = integerSchema('A nota', 1, 10);
export const episodeSchema = integerSchema('O episódio', 1, MAX_EPISODE);

const storedRanges = z.array(z.tuple([z.number(), z.number()]));

export const entrySchema = z.object({
  /** Off the list. The rest is kept, for "Desfazer" and for a later mark from a device that had not seen the removal. */
  removed: z.boolean(),
  status: listStatusSchema,
  favorite: z.boolean(),
  private: z.boolean(),
  score: z.number().nullable(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  watched: storedRanges,
  /** The watched episodes that gave XP. Imported ones, and those above the total, did not. */
  earned: storedRanges,
  earnedCompletion: z.boolean(),
  updatedAt: z.number(),
});
export type Entry = z.infer<typeof entrySchema>;

/** An anime that was never on the list. */
export const NO_ENTRY: Entry = {
  removed: true,
  status: 'planned',
  favorite: false,
  private: false,
  score: null,
  startedAt: null,
  finishedAt: null,
  watched: [],
  earned: [],
  earnedCompletion: false,
  updatedAt: 0,
};

/** The episodes that can count. A total of null or 0 is unknown. */
export function countable(total: number | null): Ranges {
  return firstEpisodes(total || MAX_EPISODE);
}

/** Marks above a total that shrank are kept, but not counted. */
export function progressOf(entry: Pick<Entry, 'watched'>, total: number | null): number {
  return countOf(intersect(entry.watched, countable(total)));
}

/** What "+1" marks: the episode after the highest watched, else the first gap. Null when there is none. */
export function nextEpisode({ watched }: Pick<Entry, 'watched'>, total: number | null): number | null {
  const highest = intersect(watched, countable(total)).at(-1)?.[1] ?? 0;
  return highest < (total || MAX_EPISODE) ? highest + 1 : (subtract(countable(total), watched)[0]?.[0] ?? null);
}

export function xpOf(entry: Entry): number {
  return entry.removed
    ? 0
    : countOf(entry.earned) * XP_POINTS.episode + (entry.earnedCompletion ? XP_POINTS.completion : 0);
}
