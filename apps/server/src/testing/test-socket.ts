import { SOCKET_PATH, type SocketEvent, type SocketEvents } from '@anime/contract';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export interface TestSocket {
  socket: WebSocket;
  /** Everything received so far. */
  events: SocketEvent[];
  send(frame: unknown): void;
  /** The oldest event of the type that no earlier call returned, waiting for it if need be. */
  next<Type extends keyof SocketEvents>(type: Type): Promise<SocketEvent<Type>>;
  /** The close code. */
  closed: Promise<number>;
}

/** With a token, resolves once the server is ready. */
export async function openTestSocket(url: string, token?: string): Promise<TestSocket> {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const events: SocketEvent[] = [];
  const taken = new Set<SocketEvent>();
  socket.on('message', (data) => events.push(...JSON.parse(String(data))));
  const client: TestSocket = {
    socket,
    events,
    send: (frame) => socket.send(JSON.stringify(frame)),
    closed: new Promise((resolve) => socket.on('close', resolve)),
    async next(type) {
      for (;;) {
        const event = events.find((candidate) => candidate.type === type && !taken.has(candidate));
        if (event) return taken.add(event) && (event as never);
        await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
      }
    },
  };
  await once(socket, 'open');
  if (token) {
    client.send({ type: 'auth', token });
    await client.next('ready');
  }
  return client;
}
