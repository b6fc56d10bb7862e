import { ApiError, commonErrors, type ChatMessage, type SendMessageFrame } from '@anime/contract';
import { useMemo, useRef, useState } from 'react';
import { api, queryClient, sendFrame, useMe, usePages, useSocketEvent, type Pages } from '../../api';
import { randomId } from '../../platform/random-id';
import type { Composed } from '../posts';

const ACKNOWLEDGEMENT_MS = 30_000;
/** Spreads out the whole room's reading of the history. */
const MAX_JITTER_MS = 3000;
/** Past this many live messages the history is read again, which lets them go. */
const MAX_LIVE = 500;

/** Oldest first: the history, with what the socket has brought since it was asked for. */
export function useMessages(): Pages<ChatMessage> {
  const [live, setLive] = useState<ChatMessage[]>([]);
  const [hidden, setHidden] = useState<ReadonlySet<string>>(new Set());
  const memberId = useMe()?.id;
  const { query, items: history } = usePages(
    ['chat', memberId],
    async (cursor) => {
      const [arrivedBefore, hiddenBefore] = [new Set(live), hidden];
      const page = await api.getChatMessages({ query: { cursor, limit: 50 } });
      // The newest page is the truth about everything that came before it was asked for, blocks and restores included.
      if (!cursor) setLive((messages) => messages.filter((message) => !arrivedBefore.has(message)));
      if (!cursor) setHidden((ids) => new Set([...ids].filter((id) => !hiddenBefore.has(id))));
      return page;
    },
    { staleTime: 0 },
  );

  // Read after `ready`, the history overlaps the live events, so nothing falls between them.
  useSocketEvent('ready', () => queryClient.cancelQueries({ queryKey: ['chat'] }).then(() => query.refetch()));
  useSocketEvent('onChatChanged', () => setTimeout(query.refetch, Math.random() * MAX_JITTER_MS));
  useSocketEvent('onMessageHidden', ({ id }) => setHidden((ids) => new Set(ids).add(id)));
  useSocketEvent('onMessageReceived', ({ message }) => {
    setLive((messages) => [...messages, message]);
    if (live.length > MAX_LIVE && !query.isFetching) void query.refetch();
  });

  const items = useMemo(() => {
    const distinct = new Map(
      [...(query.isSuccess || history.length > 0 ? live : []), ...history].map((message) => [message.id, message]),
    );
    const unquote = (message: ChatMessage): ChatMessage =>
      message.replyTo && hidden.has(message.replyTo.id)
        ? { ...message, replyTo: { ...message.replyTo, username: null, excerpt: null } }
        : message;
    return [...distinct.values()]
      .filter(({ id }) => !hidden.has(id))
      .map(unquote)
      .sort((a, b) => a.seq - b.seq);
  }, [live, history, hidden, query.isSuccess]);
  return { query, items };
}

/** Resolves once the server has stored the message. A repeat carries the same id, so it is stored once. */
export function useSendMessage(): (post: Composed) => Promise<void> {
  const last = useRef<{ frame: SendMessageFrame; settle?(error?: ApiError): void }>(null);
  const transmit = (): boolean => !!last.current?.settle && sendFrame({ type: 'sendMessage', ...last.current.frame });

  useSocketEvent('ready', transmit);
  useSocketEvent(
    'error',
    (error) =>
      error.clientId === last.current?.frame.clientId &&
      last.current?.settle?.(new ApiError({ ...error, status: 400 })),
  );
  useSocketEvent('onMessageStored', ({ clientId }) => {
    if (clientId !== last.current?.frame.clientId) return;
    last.current.settle?.();
    last.current = null;
  });

  return (post) =>
    new Promise((resolve, reject) => {
      const frame = {
        ...post,
        clientId: last.current?.frame.body === post.body ? last.current.frame.clientId : randomId(),
      };
      const timer = setTimeout(() => settle(new ApiError(commonErrors.offline)), ACKNOWLEDGEMENT_MS);
      function settle(error?: ApiError): void {
        clearTimeout(timer);
        last.current = { frame };
        if (error) reject(error);
        else resolve();
      }
      last.current = { frame, settle };
      transmit();
    });
}
