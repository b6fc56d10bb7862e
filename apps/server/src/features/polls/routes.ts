import { ApiError, pagePaths, pollErrors, pollRoutes, type Poll } from '@anime/contract';
import { isStaff } from '@anime/domain/accounts';
import { RANKS } from '@anime/domain/guild';
import { DAY, WEEK } from '@anime/domain/time';
import { sql } from 'kysely';
import type { Viewer } from '../../platform/access.ts';
import { pageById, pageByPublication } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { asMember } from '../accounts/index.ts';
import { notify } from '../notifications/index.ts';
import { publicPolls, toPolls } from './queries.ts';
import { castVote, insertPoll, rewordPoll } from './service.ts';
import { pollTables, type PollRow } from './tables.ts';
import { ensureWeeklyPoll } from './weekly.ts';

const [, APRENDIZ] = RANKS;

export const pollsFeature = defineFeature({
  routes: pollRoutes,
  tables: pollTables,
  start(context) {
    const { db, moderated, now } = context;
    const present = async (row: PollRow | undefined, viewer: Viewer | null): Promise<Poll> =>
      found((await toPolls(context, [found(row)], viewer))[0]);
    const findOpened = (id: string, viewer: Viewer | null): Promise<PollRow | undefined> =>
      publicPolls(db, viewer).selectAll().where('id', '=', id).where('opensAt', '<=', now()).executeTakeFirst();
    const proposals = db.selectFrom('polls').selectAll().where('publishedId', 'is', null).where('hidden', '=', 0);
    const proposalsFor = (viewer: Viewer): typeof proposals =>
      isStaff(viewer.role) ? proposals : proposals.where('userId', '=', viewer.id);

    // Proposals are found too: hiding one is how staff turn it down, with a reason and an appeal.
    moderated.set('poll', {
      async find(from, id) {
        const row = await from
          .selectFrom('polls')
          .selectAll()
          .where('id', '=', id)
          .where('kind', '=', 'community')
          .executeTakeFirst();
        const options = await from.selectFrom('pollOptions').select('label').where('pollId', '=', id).execute();
        return row
          ? {
              authorId: row.userId,
              text: [row.title, ...options.map(({ label }) => label)].join('\n'),
              path: pagePaths.poll(id),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: hideByFlag('polls'),
    });

    return {
      getWeeklyPoll: async ({ viewer }) => present(await ensureWeeklyPoll(context, now()), viewer),
      async putWeeklyPoll({ viewer, body }) {
        const { id } = await ensureWeeklyPoll(context, now() + (body.nextWeek ? WEEK : 0));
        return present(await rewordPoll(db, id, body), viewer);
      },
      async listPolls({ viewer, query: { kind, ...page } }) {
        const { items, nextCursor } = await pageByPublication(
          publicPolls(db, viewer)
            .selectAll()
            .where('opensAt', '<=', now())
            .where((row) => row.and({ kind })),
          page,
        );
        return { nextCursor, items: await toPolls(context, items, viewer) };
      },
      async listProposals({ viewer, query }) {
        const { items, nextCursor } = await pageById(proposalsFor(viewer), 'id', query);
        return { nextCursor, items: await toPolls(context, items, viewer) };
      },
      async getPoll({ viewer, params: { id } }) {
        return present(
          (await findOpened(id, viewer)) ??
            (viewer ? await proposalsFor(viewer).where('id', '=', id).executeTakeFirst() : undefined),
          viewer,
        );
      },

      async createVotingList({ viewer, body }) {
        const row = await asMember(db, viewer.id, (trx, { id: userId, role, xp }) => {
          if (!isStaff(role) && xp < APRENDIZ.xp) throw new ApiError(pollErrors.rankTooLow);
          const opensAt = now();
          return insertPoll(
            trx,
            {
              kind: 'community',
              userId,
              week: null,
              opensAt,
              closesAt: opensAt + body.days * DAY,
              publishedId: isStaff(role) ? newId() : null,
            },
            body,
          );
        });
        return present(row, viewer);
      },
      editPoll: async ({ viewer, params, body }) => present(await rewordPoll(db, params.id, body), viewer),

      async approvePoll({ viewer, params: { id } }) {
        const opensAt = now();
        const opening = db
          .updateTable('polls')
          .set({ publishedId: newId(), opensAt, closesAt: sql`"closesAt" - "opensAt" + ${opensAt}` });
        const row = found(
          await opening
            .where('id', '=', id)
            .where('publishedId', 'is', null)
            .where('hidden', '=', 0)
            .returningAll()
            .executeTakeFirst(),
        );
        await notify(context, { userId: row.userId, kind: 'approval', subject: id, path: pagePaths.poll(id) });
        return present(row, viewer);
      },

      async vote({ viewer, params, body }) {
        const poll = found(await findOpened(params.id, viewer));
        await castVote(context, poll, viewer.id, body.optionId);
        return present(poll, viewer);
      },
    };
  },
});
