import { ROLES } from '@anime/domain/accounts';
import { keysOf } from '@anime/domain/catalog';
import { integerSchema, textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema, CONTENT_TYPES, flagSchema, idParams, idSchema, pageOf, pageQuery } from '../schemas.ts';

export const REPORT_REASONS = {
  spam: 'Spam ou propaganda',
  abuse: 'Ofensa ou assédio',
  spoiler: 'Spoiler sem aviso',
  sexual: 'Conteúdo sexual',
  piracy: 'Pirataria',
  other: 'Outro motivo',
} as const;
export const MAX_REASON_LENGTH = 500;
export const MAX_APPEAL_LENGTH = 1000;

export const moderationErrors = defineErrors({
  reportingSelf: { status: 400, message: 'Você não pode denunciar o que é seu.' },
  sanctioningSelf: { status: 400, message: 'Peça a outro moderador: ninguém altera a própria conta por aqui.' },
  notAppealable: { status: 409, message: 'Esta decisão não aceita recurso, ou já recebeu um.' },
});

const targetSchema = z.object({
  targetType: z.enum(CONTENT_TYPES, 'Tipo de conteúdo desconhecido.'),
  targetId: idSchema,
});
export type ModerationTarget = z.infer<typeof targetSchema>;

const reason = textSchema({ max: MAX_REASON_LENGTH, multiline: true });
const reportReasonSchema = z.enum(keysOf(REPORT_REASONS), 'Motivo desconhecido.');

const verdictSchema = targetSchema.extend({ action: z.enum(['hide', 'restore', 'dismiss']), reason });
export type Verdict = z.infer<typeof verdictSchema>;

const sanctionSchema = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.enum(['warn', 'unmute', 'ban', 'unban', 'exclude', 'include']), reason }),
    z.object({ action: z.literal('mute'), reason, hours: integerSchema('O prazo em horas', 1, 8760) }),
    z.object({ action: z.literal('role'), reason, role: z.enum(ROLES) }),
  ],
  'Ação desconhecida.',
);
export type Sanction = z.infer<typeof sanctionSchema>;

export const MODERATION_ACTIONS = {
  hide: 'Conteúdo ocultado',
  restore: 'Conteúdo restaurado',
  dismiss: 'Denúncia arquivada',
  warn: 'Advertência',
  mute: 'Conta silenciada',
  unmute: 'Silêncio retirado',
  ban: 'Conta banida',
  unban: 'Banimento retirado',
  exclude: 'Fora do ranking',
  include: 'De volta ao ranking',
  role: 'Papel alterado',
  unwarn: 'Advertência retirada',
  uphold: 'Recurso negado',
} as const;
export type ModerationAction = keyof typeof MODERATION_ACTIONS;

/** Each action that can be appealed, with the one that takes it back. */
export const REVERSALS = { hide: 'restore', mute: 'unmute', ban: 'unban', exclude: 'include', warn: null } as const;

const contentSchema = z.object({
  text: z.string(),
  imageUrl: z.string().nullish(),
  path: z.string(),
  hidden: z.boolean(),
});

const caseSchema = targetSchema.extend({
  id: z.string(),
  author: authorSchema.nullable(),
  content: contentSchema.nullable(),
  reasons: z.array(reportReasonSchema),
  createdAt: z.number(),
});
export type ReportCase = z.infer<typeof caseSchema>;

const noticeSchema = z.object({
  id: z.string(),
  action: z.enum(keysOf(MODERATION_ACTIONS)),
  reason: z.string(),
  /** The role given, or the end of a mute as an instant. */
  detail: z.string().nullable(),
  targetType: z.enum(CONTENT_TYPES).nullable(),
  targetId: z.string().nullable(),
  content: contentSchema.nullable(),
  appeal: z.string().nullable(),
  appealState: z.enum(['open', 'granted', 'denied']).nullable(),
  createdAt: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** No `staff` means the three-report rule, the command line or a deleted account. */
const auditEntrySchema = noticeSchema.extend({ staff: authorSchema.nullable(), member: authorSchema.nullable() });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const moderationRoutes = defineRoutes({
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report content. A repeat counts once',
    access: 'member',
    body: targetSchema.extend({ reason: reportReasonSchema }),
    errors: [moderationErrors.reportingSelf],
    limit: { calls: 30, seconds: 600 },
  },
  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Reported content that awaits a verdict',
    access: 'staff',
    query: pageQuery,
    response: pageOf(caseSchema),
  },
  giveVerdict: {
    method: 'POST',
    path: '/moderation/verdicts',
    summary: 'Hide or restore content, or dismiss its reports',
    access: 'staff',
    body: verdictSchema,
  },
  sanction: {
    method: 'POST',
    path: '/moderation/members/:id',
    summary: 'Warn, mute, ban, exclude from the ranking or grant a role',
    access: 'moderator',
    params: idParams,
    body: sanctionSchema,
    errors: [moderationErrors.sanctioningSelf],
  },
  listAudit: {
    method: 'GET',
    path: '/moderation/log',
    summary: 'Every action, or those with an open appeal',
    access: 'staff',
    query: pageQuery.extend({ appealed: flagSchema.optional() }),
    response: pageOf(auditEntrySchema),
  },
  answerAppeal: {
    method: 'POST',
    path: '/moderation/log/:id/answer',
    summary: 'Grant an appeal, which takes the action back, or deny it',
    access: 'moderator',
    params: idParams,
    body: z.object({ granted: z.boolean(), reason }),
  },
  listNotices: {
    method: 'GET',
    path: '/me/notices',
    summary: 'What staff did about the member, and why',
    access: 'account',
    query: pageQuery,
    response: pageOf(noticeSchema),
  },
  appeal: {
    method: 'POST',
    path: '/me/notices/:id/appeal',
    summary: 'Appeal, once',
    access: 'account',
    params: idParams,
    body: z.object({ text: textSchema({ max: MAX_APPEAL_LENGTH, multiline: true }) }),
    errors: [moderationErrors.notAppealable],
  },
});
