import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, idSchema, pageOf, pageQuery } from '../schemas.ts';

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(['reply', 'comment', 'like', 'follow', 'achievement', 'moderation', 'approval']),
  actor: authorSchema.nullable(),
  /** The id of what it is about, or an achievement's code. */
  subject: z.string(),
  /** The page that it opens. */
  path: z.string(),
  read: z.boolean(),
  createdAt: z.number(),
});
export type Notification = z.infer<typeof notificationSchema>;

declare module '../socket.ts' {
  interface SocketEvents {
    onNotification: Pick<Notification, 'kind' | 'subject'>;
  }
}

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Notifications, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  countUnread: {
    method: 'GET',
    path: '/me/notifications/unread',
    summary: 'How many are unread, up to 100',
    access: 'account',
    response: z.object({ count: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark as read, up to and including one',
    access: 'account',
    body: z.object({ upTo: idSchema }),
  },
});
