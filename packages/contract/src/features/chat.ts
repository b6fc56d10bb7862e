import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { idSchema, pageOf, pageQuery } from '../schemas.ts';
import { postOptionsSchema, postSchema } from './posts.ts';

export const MAX_MESSAGE_LENGTH = 1000;

/** `seq` is the order of the room, without gaps but for hidden messages. */
const chatMessageSchema = postSchema.extend({ seq: z.number() });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

declare module '../socket.ts' {
  interface SocketEvents {
    onMessageReceived: { message: ChatMessage };
    /** To the sender alone, once the message is in the database. A repeat is acknowledged again. */
    onMessageStored: { clientId: string };
    onMessageHidden: { id: string };
    /** A message came back or lost its author: read the history again. */
    onChatChanged: object;
  }
}

export const sendMessageFrame = postOptionsSchema.extend({
  clientId: idSchema,
  body: textSchema({ max: MAX_MESSAGE_LENGTH, multiline: true }),
});
export type SendMessageFrame = z.infer<typeof sendMessageFrame>;

export const chatRoutes = defineRoutes({
  getChatMessages: {
    method: 'GET',
    path: '/chat/messages',
    summary: 'The history of the room, newest first',
    access: 'visitor',
    query: pageQuery.extend({
      cursor: z
        .string()
        .regex(/^\d{1,9}$/, 'Cursor inválido.')
        .optional(),
    }),
    response: pageOf(chatMessageSchema),
  },
});
