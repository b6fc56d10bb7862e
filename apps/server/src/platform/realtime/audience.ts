import { socketCloseCodes, type SocketEvent } from '@anime/contract';
import type { WebSocket } from 'ws';

/** A reader this far behind is dropped; it catches up from the tables when it reconnects. */
const MAX_BUFFERED_BYTES = 512 * 1024;
const MAX_SOCKETS_PER_MEMBER = 20;
/** Events that follow a broadcast this closely share the next frame. A quiet room waits for nothing. */
const BATCH_MS = 100;

export interface Listener {
  socket: WebSocket;
  userId: string;
  token: string;
}

/** The signed-in sockets of this process. To reach the other processes' too, publish on the bus and send from there. */
export interface Audience {
  add(listener: Listener): void;
  listenersOf(userId: string): Listener[];
  userIds(): string[];
  sendTo(userId: string, event: SocketEvent): void;
  /** To every member but those in `except`, in the order of the calls. */
  broadcast(event: SocketEvent, except?: ReadonlySet<string>): void;
}

const toFrame = (events: string[]): Buffer => Buffer.from(`[${events.join()}]`);

function write(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function sendEvent(socket: WebSocket, event: SocketEvent): void {
  write(socket, toFrame([JSON.stringify(event)]));
}

export function createAudience(): Audience {
  const members = new Map<string, Set<Listener>>();
  let pending: { json: string; except?: ReadonlySet<string> }[] = [];
  let cooling: NodeJS.Timeout | undefined;

  function flush(): void {
    const batch = pending;
    pending = [];
    cooling = batch.length > 0 ? setTimeout(flush, BATCH_MS).unref() : undefined;
    if (!cooling) return;
    const common = toFrame(batch.map(({ json }) => json));
    const excepted = new Set(batch.flatMap(({ except = [] }) => [...except]));
    for (const [userId, listeners] of members) {
      const own = excepted.has(userId) && batch.filter(({ except }) => !except?.has(userId));
      if (own && own.length === 0) continue;
      const frame = own ? toFrame(own.map(({ json }) => json)) : common;
      for (const { socket } of listeners) write(socket, frame);
    }
  }

  return {
    add(listener) {
      const listeners = members.get(listener.userId) ?? new Set();
      members.set(listener.userId, listeners.add(listener));
      if (listeners.size > MAX_SOCKETS_PER_MEMBER)
        [...listeners].at(-MAX_SOCKETS_PER_MEMBER - 1)?.socket.close(socketCloseCodes.overloaded);
      listener.socket.once('close', () => {
        listeners.delete(listener);
        if (listeners.size === 0) members.delete(listener.userId);
      });
    },
    listenersOf: (userId) => [...(members.get(userId) ?? [])],
    userIds: () => [...members.keys()],
    sendTo(userId, event) {
      for (const { socket } of members.get(userId) ?? []) sendEvent(socket, event);
    },
    broadcast(event, except) {
      pending.push({ json: JSON.stringify(event), except });
      if (!cooling) flush();
    },
  };
}
