import { ROLES } from '@anime/domain/accounts';
import { RANKS } from '@anime/domain/guild';
import { integerSchema } from '@anime/domain/text';
import * as z from 'zod';

/** Ids made by the server are UUIDv7, so they sort by creation time. */
export const idSchema = z.uuid({ error: 'Identificador inválido.' }).toLowerCase();
export const idParams = z.object({ id: idSchema });

const INSTANT_ERROR = 'Informe uma data e hora válidas.';

/** An instant, in milliseconds since 1970. */
export const instantSchema = z.int(INSTANT_ERROR).min(0, INSTANT_ERROR).max(Date.UTC(2100, 0), INSTANT_ERROR);

/** A number in a path or a query. Only plain digits count, so "1e3" and "0x10" get the schema's own error. */
export function fromDigits(schema: z.ZodType<number, number>): z.ZodType<number, unknown> {
  return z.preprocess((value) => (typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value), schema);
}

/** `true` or `false` in a query. */
export const flagSchema = z.stringbool({ error: 'Use true ou false.' });

export const DEFAULT_PAGE_SIZE = 30;

export const pageQuery = z.object({
  limit: fromDigits(integerSchema('O tamanho da página', 1, 100)).optional(),
  cursor: z
    .string()
    .regex(/^[\w.:-]{1,200}$/, 'Cursor inválido.')
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A member as the public sees them beside what they wrote. */
export const authorSchema = z.object({
  id: z.string(),
  username: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(ROLES),
  rank: z.enum(RANKS.map((rank) => rank.name)),
});
export type Author = z.infer<typeof authorSchema>;

export const likesSchema = z.object({ likes: z.number(), liked: z.boolean() });
export type Likes = z.infer<typeof likesSchema>;

/** The kinds of member content, which are reported and hidden alike. */
export const CONTENT_TYPES = ['chat', 'comment', 'review', 'tierlist', 'poll', 'article', 'profile', 'image'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];
