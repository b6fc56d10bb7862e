import { pagePaths, type ChatMessage, type RateLimit, type SendMessageFrame } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { asMember } from '../accounts/index.ts';
import { estrangedFrom } from '../blocks/index.ts';
import { notify } from '../notifications/index.ts';
import { spoilerColumns, toPosts } from '../posts/index.ts';

declare module '../../platform/bus/bus.ts' {
  interface Topics {
    chatPosted: object;
    /** With an id, that message was hidden. */
    chatChanged: { hiddenId?: string };
  }
}

const FLOOD_LIMITS: RateLimit[] = [
  { calls: 10, seconds: 10 },
  { calls: 40, seconds: 120 },
];
const RELAY_BATCH = 200;

export async function storeMessage(
  context: Context,
  userId: string,
  { clientId, body, replyTo = null, spoiler }: SendMessageFrame,
): Promise<void> {
  const { db, bus, limiter, now } = context;
  const message = {
    id: newId(),
    userId,
    clientId,
    body,
    replyTo,
    hidden: 0,
    createdAt: now(),
    ...spoilerColumns(context, spoiler),
  } as const;
  const isNew = await asMember(db, userId, async (trx) => {
    if (
      await trx
        .selectFrom('chatMessages')
        .select('id')
        .where((row) => row.and({ userId, clientId }))
        .executeTakeFirst()
    )
      return false;
    for (const limit of FLOOD_LIMITS) limiter.take(`chat ${limit.seconds} ${userId}`, limit);
    const { seq } = await trx
      .insertInto('chatRoom')
      .values({ id: 1, seq: 1 })
      .onConflict((conflict) => conflict.column('id').doUpdateSet((room) => ({ seq: room('chatRoom.seq', '+', 1) })))
      .returning('seq')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('chatMessages')
      .values({ ...message, seq })
      .execute();
    return true;
  });
  if (!isNew) return;
  bus.publish('chatPosted', {});
  bus.publishLocally('memberActed', { userId });
  const quoted =
    replyTo && (await db.selectFrom('chatMessages').select('userId').where('id', '=', replyTo).executeTakeFirst());
  if (quoted)
    await notify(context, {
      userId: quoted.userId,
      actorId: userId,
      kind: 'reply',
      subject: message.id,
      path: pagePaths.chat(),
    });
}

async function broadcast({ db, sockets }: Context, message: ChatMessage): Promise<void> {
  const { id, seq, author, body, spoiler, replyTo, createdAt } = message;
  const send = (quote: typeof replyTo, except: Set<string>): void =>
    sockets.broadcast(
      { type: 'onMessageReceived', message: { id, seq, author, body, spoiler, createdAt, replyTo: quote } },
      except,
    );
  const [fromAuthor, fromQuoted] = [await estrangedFrom(db, author?.id), await estrangedFrom(db, replyTo?.authorId)];
  send(replyTo, fromAuthor.union(fromQuoted));
  // Whoever may see the reply but not what it quotes gets it without the quote.
  const partial = fromQuoted.difference(fromAuthor);
  if (replyTo && partial.size > 0)
    send(
      { id: replyTo.id, authorId: null, username: null, excerpt: null },
      new Set(sockets.userIds()).difference(partial),
    );
}

/** Sends this process's sockets what the table has gained, in order, whichever process stored it. */
export function createRelay(context: Context): () => Promise<void> {
  const { db } = context;
  let relayed: number | undefined;
  let turn = Promise.resolve();

  async function relayNew(): Promise<void> {
    relayed ??= (await db.selectFrom('chatRoom').select('seq').executeTakeFirst())?.seq ?? 0;
    const rows = await db
      .selectFrom('chatMessages')
      .selectAll()
      .where('seq', '>', relayed)
      .orderBy('seq')
      .limit(RELAY_BATCH)
      .execute();
    for (const message of await toPosts(context, 'chatMessages', rows, null)) {
      if (!message.hidden) await broadcast(context, message);
      relayed = message.seq;
    }
    if (rows.length === RELAY_BATCH) await relayNew();
  }

  return () => (turn = turn.catch(() => {}).then(relayNew));
}
