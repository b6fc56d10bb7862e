import { keysOf } from '@anime/domain/catalog';
import { SOURCE_STATUSES } from '@anime/domain/imports';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { idParams, pageOf, pageQuery } from '../schemas.ts';

export const MAX_IMPORT_BYTES = 30 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 30_000;

const USE_A_FILE = 'Você ainda pode importar um arquivo XML da sua lista.';

export const anilistErrors = defineErrors({
  listNotFound: { status: 404, field: 'userName', message: 'Lista não encontrada ou privada' },
  anilistBusy: { status: 429, message: 'O AniList está recebendo pedidos demais. Tente de novo em um minuto.' },
  anilistClosed: { status: 503, message: `O AniList desativou o acesso às listas por enquanto. ${USE_A_FILE}` },
  anilistDown: { status: 503, message: 'O AniList está com problemas. Tente de novo mais tarde.' },
  anilistSlow: { status: 504, message: 'O AniList demorou demais para responder. Tente de novo.' },
  anilistOff: { status: 403, message: `Este servidor não importa do AniList. ${USE_A_FILE}` },
});

export const importFileErrors = defineErrors({
  notAList: {
    status: 400,
    message: 'Este arquivo não é uma lista do MyAnimeList. Envie o .xml (em UTF-8) ou o .xml.gz exportado.',
  },
  mangaList: { status: 400, message: 'Este arquivo é uma lista de mangás. Exporte a lista de animes.' },
  fileCutOff: { status: 400, message: 'O arquivo está incompleto: ele termina no meio. Baixe-o de novo.' },
  fileMalformed: { status: 400, message: 'O XML do arquivo tem um erro.' },
  fileTooLarge: { status: 413, message: 'O arquivo passa do limite de 30 MB, descompactado.' },
  tooManyRows: { status: 413, message: 'O arquivo passa do limite de 30.000 animes.' },
  fileTooDeep: { status: 400, message: 'O XML passa do limite de 8 níveis de elementos.' },
  fileHasEntities: { status: 400, message: 'O XML declara entidades próprias, que não são aceitas.' },
});

export const importErrors = defineErrors({
  importNotDone: { status: 409, message: 'Só dá para desfazer uma importação que já terminou.' },
});

const NAME_ERROR = 'Informe o nome de usuário do AniList, ou o endereço do seu perfil.';

export const anilistImportSchema = z.object({
  userName: z
    .string(NAME_ERROR)
    .max(300, NAME_ERROR)
    .overwrite((text) => /anilist\.co\/user\/([^/?#\s]+)/i.exec(text)?.[1] ?? text.trim().replace(/^@/, ''))
    .regex(/^[^\s/\p{Cc}]{1,60}$/u, NAME_ERROR),
});

export const importJobSchema = z.object({
  id: z.string(),
  source: z.enum(['anilist', 'file']),
  state: z.enum(['pending', 'running', 'done', 'undone']),
  /** Distinct entries per status. */
  preview: z.record(z.enum(keysOf(SOURCE_STATUSES)), z.number()),
  total: z.number(),
  imported: z.number(),
  skipped: z.number(),
  unmatched: z.number(),
  createdAt: z.number(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

const receiptLineSchema = z.object({
  animeId: z.number().nullable(),
  title: z.string(),
  outcome: z.enum(['skipped', 'unmatched', 'imported']),
  reason: z.string(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

const starting = {
  method: 'POST',
  access: 'member',
  response: importJobSchema,
  limit: { calls: 30, seconds: 600 },
} as const;
const onJob = { access: 'member', params: idParams, response: importJobSchema } as const;

export const importRoutes = defineRoutes({
  importFromAnilist: {
    ...starting,
    path: '/imports/anilist',
    summary: 'Fetch a public AniList list and preview it',
    body: anilistImportSchema,
    errors: Object.values(anilistErrors),
  },
  importFromFile: {
    ...starting,
    path: '/imports/file',
    summary: 'Read a MyAnimeList XML file, plain or gzipped, and preview it',
    upload: true,
    maxBytes: MAX_IMPORT_BYTES,
    errors: Object.values(importFileErrors),
  },
  confirmImport: {
    ...onJob,
    method: 'POST',
    path: '/imports/:id/confirm',
    summary: 'Start merging. Repeating it is harmless',
    body: z.object({ includeAll: z.boolean().optional() }),
  },
  undoImport: {
    ...onJob,
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Remove what the import added and the member has not edited',
    errors: [importErrors.importNotDone],
  },
  getImport: { ...onJob, method: 'GET', path: '/imports/:id', summary: 'An import and its progress' },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: "The member's confirmed imports",
    access: 'member',
    query: pageQuery,
    response: pageOf(importJobSchema),
  },
  getReceipt: {
    ...onJob,
    method: 'GET',
    path: '/imports/:id/receipt',
    summary: 'Every skipped, unmatched and adjusted title, with its reason',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,4}$/, 'Cursor inválido.')
        .optional(),
    }),
    response: pageOf(receiptLineSchema),
  },
  exportList: {
    method: 'GET',
    path: '/list/export',
    summary: 'The list as MyAnimeList XML',
    access: 'account',
    produces: 'application/xml; charset=utf-8',
    limit: { calls: 20, seconds: 600 },
  },
});
