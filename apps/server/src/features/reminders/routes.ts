import { fillPath, reminderRoutes } from '@anime/contract';
import { found } from '../../platform/http/errors.ts';
import { asMember, isVisibleAuthor } from '../accounts/index.ts';
import { defineFeature } from '../../platform/feature.ts';
import { hashSecret, newSecret } from '../../platform/ids.ts';
import { writeCalendar } from './calendar.ts';
import { calendarTables } from './tables.ts';

export const remindersFeature = defineFeature({
  routes: reminderRoutes,
  tables: calendarTables,
  start(context) {
    const { db, settings, now } = context;
    const owners = db.selectFrom('calendars').select('userId');
    return {
      getCalendarState: async ({ viewer }) => ({
        active: !!(await owners.where('userId', '=', viewer.id).executeTakeFirst()),
      }),

      async createCalendar({ viewer }) {
        const secret = newSecret();
        const address = { secretHash: hashSecret(secret), createdAt: now() };
        await asMember(db, viewer.id, (trx) =>
          trx
            .insertInto('calendars')
            .values({ userId: viewer.id, ...address })
            .onConflict((conflict) => conflict.column('userId').doUpdateSet(address))
            .execute(),
        );
        return { url: settings.PUBLIC_URL + fillPath(reminderRoutes.getCalendar, { secret }) };
      },

      revokeCalendar: ({ viewer }) => db.deleteFrom('calendars').where('userId', '=', viewer.id).execute(),

      async getCalendar({ params, reply }) {
        const calendar = await owners
          .where('secretHash', '=', hashSecret(params.secret))
          .where(isVisibleAuthor('calendars.userId', null))
          .executeTakeFirst();
        reply.header('cache-control', 'private, no-store');
        return writeCalendar(context, found(calendar).userId);
      },
    };
  },
});
