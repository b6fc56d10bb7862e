import { guildRoutes } from '@anime/contract';
import { ACHIEVEMENTS } from '@anime/domain/guild';
import { setTimeout } from 'node:timers/promises';
import { pageById } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { isVisibleActivity } from '../accounts/index.ts';
import { titleOf } from '../catalog/index.ts';
import { readUnlocked, unlockReached } from './service.ts';
import { guildTables } from './tables.ts';

/** A burst of marks is measured once. */
const SETTLE_MS = 500;

export const guildFeature = defineFeature({
  routes: guildRoutes,
  tables: guildTables,
  start(context) {
    const { db, bus } = context;
    const waiting = new Set<string>();
    let turn: Promise<unknown> = Promise.resolve();

    // One member at a time, so that a busy hour delays achievements instead of requests.
    bus.subscribe('memberActed', async ({ userId }) => {
      if (waiting.has(userId)) return;
      waiting.add(userId);
      await setTimeout(SETTLE_MS);
      const measure = (): Promise<unknown> => {
        waiting.delete(userId);
        return unlockReached(context, userId);
      };
      await (turn = turn.then(measure, measure));
    });

    return {
      async getXpHistory({ viewer, query }) {
        const page = await pageById(
          db.selectFrom('xpAwards').selectAll().where('userId', '=', viewer.id).where('points', '>', 0),
          'id',
          query,
        );
        return { ...page, items: page.items.map((award) => ({ ...award, title: titleOf(context, award.animeId) })) };
      },

      async getAchievements({ viewer, params: { id } }) {
        const isShown = await db
          .selectFrom('users')
          .select('id')
          .where('id', '=', id)
          .where(isVisibleActivity('users.id', viewer))
          .executeTakeFirst();
        if (!isShown) return { items: [] };
        const figures = viewer?.id === id ? await unlockReached(context, id) : undefined;
        const unlocked = await readUnlocked(db, id);
        return {
          items: ACHIEVEMENTS.map(({ code, metric, goal }) => ({
            code,
            unlockedAt: unlocked.get(code) ?? null,
            progress: figures ? Math.min(goal, figures[metric]) : null,
          })),
        };
      },
    };
  },
});
