import { confirmedSchema, episodeSchema, fieldsSchema, listStatusSchema } from '@anime/domain/list';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { fromDigits, idSchema } from '../schemas.ts';
import { animeParams, catalogErrors } from './catalog.ts';

declare module '../socket.ts' {
  interface SocketEvents {
    /** The list reached this revision: a device that is behind it should sync. */
    onListChanged: { rev: number };
  }
}

export const MAX_EDITS_PER_SYNC = 500;

export const listErrors = defineErrors({
  notListed: { status: 404, field: 'animeId', message: 'Este anime não está na sua lista.' },
  beyondTotal: { status: 400, field: 'episode', message: 'Este anime não tem tantos episódios.' },
});

export const listItemSchema = z.object({
  animeId: z.number(),
  title: z.string(),
  status: listStatusSchema,
  favorite: z.boolean(),
  private: z.boolean(),
  episodesWatched: z.number(),
  episodes: z.number().nullable(),
  score: z.number().nullable(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  updatedAt: z.number(),
});
export type ListItem = z.infer<typeof listItemSchema>;

/** How far a device has read. The epoch changes when a backup is restored, and `catalog` when a title does. */
const cursorSchema = z.object({
  epoch: z.string().max(64),
  rev: z
    .int()
    .min(0)
    .max(2 ** 31 - 1),
  catalog: z.string().max(64),
});
export type SyncCursor = z.infer<typeof cursorSchema>;

const syncRequestSchema = z.object({
  deviceId: idSchema,
  sentAt: z.int(),
  since: cursorSchema.nullish(),
  /** Each is checked by itself, so that a bad one is rejected alone. */
  edits: z
    .array(z.looseObject({ seq: z.int().min(1) }))
    .max(MAX_EDITS_PER_SYNC, `Envie no máximo ${MAX_EDITS_PER_SYNC} alterações por vez.`),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncReplySchema = z.object({
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** Every edit of this device up to this number has been applied or rejected. */
  appliedSeq: z.number(),
  rejected: z.array(z.object({ seq: z.number(), message: z.string() })),
  entries: z.array(confirmedSchema),
  /** Set when the server was restored to this revision. Nothing was applied, and `entries` is the whole list. */
  restoredRev: z.number().nullable(),
  xp: z.number(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

const entryRoute = { access: 'member', path: '/list/:animeId', params: animeParams, response: listItemSchema } as const;
const episodeRoute = {
  ...entryRoute,
  path: '/list/:animeId/episodes/:episode',
  params: animeParams.extend({ episode: fromDigits(episodeSchema) }),
} as const;

export const listRoutes = defineRoutes({
  getList: {
    method: 'GET',
    path: '/list',
    summary: "The member's whole list, or the public part of another member's",
    access: 'account',
    query: z.object({ userId: idSchema.optional() }),
    response: z.object({ items: z.array(listItemSchema) }),
  },
  putEntry: {
    ...entryRoute,
    method: 'PUT',
    summary: 'Add an anime, or change its fields',
    body: fieldsSchema,
    errors: [catalogErrors.unknownAnime],
  },
  removeEntry: {
    ...entryRoute,
    method: 'DELETE',
    summary: 'Remove an anime and its XP',
    errors: [listErrors.notListed],
  },
  markEpisode: {
    ...episodeRoute,
    method: 'PUT',
    summary: 'Mark an episode as watched',
    errors: [catalogErrors.unknownAnime, listErrors.beyondTotal],
  },
  unmarkEpisode: {
    ...episodeRoute,
    method: 'DELETE',
    summary: 'Unmark an episode',
    errors: [listErrors.notListed, listErrors.beyondTotal],
  },
  syncList: {
    method: 'POST',
    path: '/list/sync',
    summary: "Send a device's queue and fetch what changed",
    access: 'member',
    body: syncRequestSchema,
    maxBytes: 1024 * 1024,
    response: syncReplySchema,
  },
});
