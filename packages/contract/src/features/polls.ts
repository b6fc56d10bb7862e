import { animeIdSchema } from '@anime/domain/catalog';
import { foldText, integerSchema, textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams, idSchema, pageOf, pageQuery } from '../schemas.ts';

export const POLL_LIMITS = { title: 120, option: 200, minOptions: 2, maxOptions: 20 } as const;

export const pollErrors = defineErrors({
  pollClosed: { status: 409, message: 'Votação encerrada' },
  unknownOption: { status: 400, field: 'optionId', message: 'Esta opção não faz parte da enquete.' },
  optionsFrozen: { status: 409, message: 'Esta enquete já tem votos, então as opções não mudam mais.' },
  rankTooLow: { status: 403, message: 'Para propor uma votação é preciso ser Aprendiz (100 XP).' },
});

const OPTIONS_ERROR = `Uma enquete tem de ${POLL_LIMITS.minOptions} a ${POLL_LIMITS.maxOptions} opções.`;
const kindSchema = z.enum(['weekly', 'community'], 'O tipo deve ser "weekly" ou "community".');

const questionSchema = z.object({
  title: textSchema({ max: POLL_LIMITS.title }),
  options: z
    .array(z.object({ label: textSchema({ max: POLL_LIMITS.option }), animeId: animeIdSchema.nullish() }))
    .min(POLL_LIMITS.minOptions, OPTIONS_ERROR)
    .max(POLL_LIMITS.maxOptions, OPTIONS_ERROR)
    .refine(
      (options) => new Set(options.map(({ label }) => foldText(label))).size === options.length,
      'Há duas opções iguais.',
    ),
});
export type PollQuestion = z.infer<typeof questionSchema>;

export const votingListSchema = questionSchema.extend({ days: integerSchema('O prazo em dias', 1, 90).default(14) });

const pollSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  title: z.string(),
  author: authorSchema.nullable(),
  state: z.enum(['proposed', 'open', 'closed']),
  options: z.array(z.object({ id: z.string(), label: z.string(), animeId: z.number().nullable() })),
  opensAt: z.number(),
  closesAt: z.number(),
  myVote: z.string().nullable(),
  /** Null until the viewer has voted or the poll has closed. */
  results: z.array(z.object({ optionId: z.string(), votes: z.number() })).nullable(),
});
export type Poll = z.infer<typeof pollSchema>;

const onPoll = { params: idParams, response: pollSchema } as const;

export const pollRoutes = defineRoutes({
  getWeeklyPoll: {
    method: 'GET',
    path: '/polls/weekly',
    summary: "This week's poll",
    access: 'visitor',
    response: pollSchema,
  },
  putWeeklyPoll: {
    method: 'PUT',
    path: '/polls/weekly',
    summary: "Write this week's poll, or the next's",
    access: 'staff',
    body: questionSchema.extend({ nextWeek: z.boolean().optional() }),
    response: pollSchema,
    errors: [pollErrors.optionsFrozen],
  },
  listPolls: {
    method: 'GET',
    path: '/polls',
    summary: 'Polls that have opened, newest first',
    access: 'visitor',
    query: pageQuery.extend({ kind: kindSchema.optional() }),
    response: pageOf(pollSchema),
  },
  listProposals: {
    method: 'GET',
    path: '/polls/proposals',
    summary: "Voting lists that await approval: all for staff, else the member's own",
    access: 'member',
    query: pageQuery,
    response: pageOf(pollSchema),
  },
  getPoll: { ...onPoll, method: 'GET', path: '/polls/:id', summary: 'One poll', access: 'visitor' },
  createVotingList: {
    method: 'POST',
    path: '/polls',
    summary: "Propose a voting list. Staff's open at once",
    access: 'author',
    body: votingListSchema,
    response: pollSchema,
    errors: [pollErrors.rankTooLow],
    limit: { calls: 10, seconds: 3600 },
  },
  editPoll: {
    ...onPoll,
    method: 'PUT',
    path: '/polls/:id',
    summary: 'Reword a poll that has no vote yet',
    access: 'staff',
    body: questionSchema,
    errors: [pollErrors.optionsFrozen],
  },
  approvePoll: {
    ...onPoll,
    method: 'POST',
    path: '/polls/:id/approval',
    summary: 'Open a proposed voting list',
    access: 'staff',
  },
  vote: {
    ...onPoll,
    method: 'POST',
    path: '/polls/:id/votes',
    summary: 'Vote. A second vote answers with the first',
    access: 'member',
    body: z.object({ optionId: idSchema }),
    errors: [pollErrors.pollClosed, pollErrors.unknownOption],
  },
});
