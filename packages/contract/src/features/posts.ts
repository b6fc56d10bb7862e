// What chat messages and comments have in common.
import { animeIdSchema } from '@anime/domain/catalog';
import { episodeSchema } from '@anime/domain/list';
import * as z from 'zod';
import { authorSchema, idSchema } from '../schemas.ts';

export const postOptionsSchema = z.object({
  replyTo: idSchema.nullish(),
  /** Readers who have not marked this episode get the text covered. */
  spoiler: z.object({ animeId: animeIdSchema, episode: episodeSchema }).nullish(),
});
export type PostOptions = z.infer<typeof postOptionsSchema>;

export const postSchema = z.object({
  id: z.string(),
  /** Null once the member has deleted their account. */
  author: authorSchema.nullable(),
  body: z.string(),
  spoiler: z.object({ animeId: z.number(), episode: z.number(), title: z.string() }).nullable(),
  /** `excerpt` is null for a spoiler, and both are for a post that is gone. */
  replyTo: z
    .object({
      id: z.string(),
      authorId: z.string().nullable(),
      username: z.string().nullable(),
      excerpt: z.string().nullable(),
    })
    .nullable(),
  createdAt: z.number(),
});
export type Post = z.infer<typeof postSchema>;
