import * as z from 'zod';
import { animeIdSchema } from '../catalog/index.ts';
import { formatCount } from '../text/index.ts';
import { episodeSchema, listStatusSchema, MAX_EPISODE, scoreSchema } from './entry.ts';

const flagSchema = z.boolean({ error: 'Use true ou false.' });

export const fieldsSchema = z
  .object({ status: listStatusSchema, favorite: flagSchema, private: flagSchema, score: scoreSchema.nullable() })
  .partial();
export type Fields = z.infer<typeof fieldsSchema>;

const rangeSchema = z
  .tuple([episodeSchema, episodeSchema])
  .refine(([from, to]) => from <= to, 'Intervalo de episódios invertido.');

/** Absolute ("episode 7 is watched", never "+1"), so that changes from several devices can be merged. */
export const changeSchema = z.discriminatedUnion(
  'type',
  [
    fieldsSchema.extend({ type: z.literal('set') }),
    z.object({
      type: z.literal('episodes'),
      ranges: z
        .array(rangeSchema)
        .min(1, 'Nenhum episódio indicado.')
        .max((MAX_EPISODE + 1) / 2),
      watched: flagSchema,
    }),
    z.object({ type: z.literal('remove') }),
    z.object({ type: z.literal('restore') }),
  ],
  'Tipo de alteração desconhecido.',
);
export type Change = z.infer<typeof changeSchema>;

export const editSchema = z.object({
  animeId: animeIdSchema,
  change: changeSchema,
  /** By the device's clock. */
  at: z.int(),
  /** The member's local date at the tap. */
  date: z.iso.date('Data inválida.'),
  /** The revision of the entry that the device had. */
  baseRev: z.int().min(0),
  /** The total that the device knew. Marks within it are kept even if the server's has shrunk since. */
  total: z.int().nullable().optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** Why the edit cannot be applied to a title with this total, or null. */
export function findEditFault({ change, total: knownTotal }: Edit, total: number | null): string | null {
  if (change.type !== 'episodes' || !change.watched || !total) return null;
  const allowed = Math.max(total, knownTotal === undefined ? 0 : knownTotal || MAX_EPISODE);
  return change.ranges.some(([, to]) => to > allowed) ? `Este anime tem só ${formatCount(total, 'episódio')}.` : null;
}

/** The edit's time on the server's clock. Both device times are off by the same amount, which cancels. */
export function correctTime(at: number, sentAt: number, serverNow: number): number {
  return Math.max(0, Math.min(serverNow, at + serverNow - sentAt));
}
