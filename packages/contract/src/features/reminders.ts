import * as z from 'zod';
import { defineRoutes } from '../route.ts';

const own = { path: '/me/calendar', access: 'member' } as const;

export const reminderRoutes = defineRoutes({
  getCalendarState: {
    ...own,
    method: 'GET',
    summary: 'Whether the member has a calendar address',
    response: z.object({ active: z.boolean() }),
  },
  createCalendar: {
    ...own,
    method: 'POST',
    summary: 'Make a secret calendar address, shown this once. It replaces the last one',
    response: z.object({ url: z.string() }),
    limit: { calls: 20, seconds: 3600 },
  },
  revokeCalendar: { ...own, method: 'DELETE', summary: 'Revoke the calendar address' },
  getCalendar: {
    method: 'GET',
    path: '/calendar/:secret/episodes.ics',
    summary: "The episodes that the address's owner waits for, without private entries",
    access: 'visitor',
    params: z.object({ secret: z.string().regex(/^[\w-]{1,100}$/, 'Endereço de calendário inválido.') }),
    produces: 'text/calendar; charset=utf-8',
  },
});
