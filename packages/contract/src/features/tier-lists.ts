import { keysOf } from '@anime/domain/catalog';
import { textSchema } from '@anime/domain/text';
import { MAX_ITEMS, MAX_TIERS, TIER_SUBJECTS } from '@anime/domain/tier-lists';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams, idSchema, likesSchema, pageOf, pageQuery } from '../schemas.ts';
import { mediaErrors } from './media.ts';

export const TIER_LIMITS = { title: 120, tierLabel: 24, itemLabel: 200, lists: 200 } as const;

export const tierListErrors = defineErrors({
  tooManyTierLists: {
    status: 409,
    message: 'Você chegou ao limite de 200 tier lists. Apague alguma para criar outra.',
  },
});

const ITEMS_ERROR = `Uma tier list tem no máximo ${MAX_ITEMS} itens.`;
const TIERS_ERROR = `Uma tier list tem de 1 a ${MAX_TIERS} faixas.`;
const subjectSchema = z.enum(keysOf(TIER_SUBJECTS), 'Assunto desconhecido.');

const itemsInput = z
  .array(
    z.object({
      key: textSchema({ max: 60 }).optional(),
      label: textSchema({ max: TIER_LIMITS.itemLabel }),
      ref: textSchema({ max: 120 }).nullish(),
      imageUrl: z.string().max(300).nullish(),
    }),
  )
  .max(MAX_ITEMS, ITEMS_ERROR);

export const tierListInputSchema = z
  .object({
    title: textSchema({ min: 0, max: TIER_LIMITS.title }),
    subject: subjectSchema,
    state: z.enum(['draft', 'published'], 'O estado deve ser "draft" ou "published".'),
    tiers: z
      .array(z.object({ label: textSchema({ max: TIER_LIMITS.tierLabel }), items: itemsInput }))
      .min(1, TIERS_ERROR)
      .max(MAX_TIERS, TIERS_ERROR),
    tray: itemsInput.default([]),
    /** A save that waited in a device's queue. It never takes back a list that was published meanwhile. */
    autosave: z.boolean().optional(),
  })
  .refine(({ tiers, tray }) => tiers.reduce((count, { items }) => count + items.length, tray.length) <= MAX_ITEMS, {
    path: ['tiers'],
    error: ITEMS_ERROR,
  })
  .refine(({ state, title }) => state === 'draft' || title !== '', {
    path: ['title'],
    error: 'Dê um título antes de publicar.',
  });
export type TierListInput = z.infer<typeof tierListInputSchema>;

const itemsSchema = z.array(
  z.object({ key: z.string(), label: z.string(), ref: z.string().optional(), imageUrl: z.string().optional() }),
);

const tierListSchema = likesSchema.extend({
  id: z.string(),
  author: authorSchema,
  title: z.string(),
  subject: subjectSchema,
  state: z.enum(['draft', 'published', 'hidden']),
  tiers: z.array(z.object({ label: z.string(), items: itemsSchema })),
  /** Empty for anybody but the owner. */
  tray: itemsSchema,
  updatedAt: z.number(),
});
export type TierList = z.infer<typeof tierListSchema>;

const one = { path: '/tier-lists/:id', params: idParams } as const;
const saving = {
  access: 'author',
  body: tierListInputSchema,
  maxBytes: 512 * 1024,
  response: tierListSchema,
  errors: [mediaErrors.foreignImage, tierListErrors.tooManyTierLists],
  limit: { calls: 120, seconds: 60 },
} as const;
const liking = { path: '/tier-lists/:id/like', access: 'member', params: idParams, response: likesSchema } as const;

export const tierListRoutes = defineRoutes({
  listTierLists: {
    method: 'GET',
    path: '/tier-lists',
    summary: 'Published tier lists, newest first',
    access: 'visitor',
    query: pageQuery.extend({ userId: idSchema.optional() }),
    response: pageOf(tierListSchema),
  },
  listTierDrafts: {
    method: 'GET',
    path: '/me/tier-drafts',
    summary: "The member's drafts",
    access: 'account',
    response: z.object({ items: z.array(tierListSchema.pick({ id: true, title: true, updatedAt: true })) }),
  },
  getTierList: {
    ...one,
    method: 'GET',
    summary: 'One tier list. A draft opens for its owner alone',
    access: 'visitor',
    response: tierListSchema,
  },
  createTierList: { ...saving, method: 'POST', path: '/tier-lists', summary: 'Create a tier list' },
  putTierList: {
    ...saving,
    ...one,
    method: 'PUT',
    summary: 'Replace a tier list, or create one with an id made offline',
  },
  deleteTierList: { ...one, method: 'DELETE', summary: "Delete one's own tier list", access: 'account' },
  likeTierList: { ...liking, method: 'PUT', summary: 'Like a tier list' },
  unlikeTierList: { ...liking, method: 'DELETE', summary: 'Take the like back' },
});
