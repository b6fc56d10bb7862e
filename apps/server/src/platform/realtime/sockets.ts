import {
  ApiError,
  authFrame,
  commonErrors,
  HEARTBEAT_MS,
  invalidInput,
  SOCKET_PATH,
  socketCloseCodes,
  type Access,
  type SocketEvent,
} from '@anime/contract';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import * as z from 'zod';
import { requireAccess, type Authenticate, type Viewer } from '../access.ts';
import type { Bus } from '../bus/bus.ts';
import { toApiError } from '../http/errors.ts';
import type { Logger } from '../log.ts';
import { createAudience, sendEvent, type Audience, type Listener } from './audience.ts';

const AUTH_DEADLINE_MS = 5000;
const MAX_FRAME_BYTES = 64 * 1024;
const MAX_WAITING_FRAMES = 256;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

const envelopeSchema = z.object({ type: z.string(), clientId: z.string().max(64).optional().catch(undefined) });

export interface FrameHandler<Frame> {
  access: Exclude<Access, 'visitor'>;
  schema: z.ZodType<Frame>;
  /** An event that it returns goes to the sender's socket alone, as does an `ApiError` that it throws. */
  handle(frame: Frame, viewer: Viewer): Promise<SocketEvent | undefined>;
}

export interface Sockets extends Pick<Audience, 'sendTo' | 'broadcast' | 'userIds'> {
  onFrame<Frame>(type: string, handler: FrameHandler<Frame>): void;
  attach(server: Server): void;
  close(): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createSockets(authenticate: Authenticate, bus: Bus, log: Logger): Sockets {
  const audience = createAudience();
  const handlers = new Map<string, FrameHandler<unknown>>();
  const server = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const silent = new WeakSet<WebSocket>();
  let heartbeat: NodeJS.Timeout | undefined;

  /** Asks the database each time, so that an ended session or a ban holds even if its announcement was missed. */
  async function verify(socket: WebSocket, token: string | undefined): Promise<Viewer | null> {
    const viewer = token ? await authenticate(token) : null;
    if (viewer && !viewer.isBanned) return viewer;
    socket.close(viewer ? socketCloseCodes.banned : socketCloseCodes.signedOut);
    return null;
  }

  async function signIn(socket: WebSocket, frame: unknown): Promise<Listener | undefined> {
    const token = authFrame.safeParse(frame).data?.token;
    const viewer = await verify(socket, token);
    if (!viewer || !token || socket.readyState !== socket.OPEN) return undefined;
    const listener = { socket, token, userId: viewer.id };
    sendEvent(socket, { type: 'ready' });
    audience.add(listener);
    return listener;
  }

  async function answer({ socket, token }: Listener, frame: unknown): Promise<SocketEvent | undefined> {
    const { type = '', clientId } = envelopeSchema.safeParse(frame).data ?? {};
    if (type === 'ping') return { type: 'pong' };
    try {
      const handler = handlers.get(type);
      if (!handler)
        throw new ApiError(commonErrors.invalidInput, { message: 'Envie um objeto JSON com um "type" conhecido.' });
      const { data, error } = handler.schema.safeParse(frame);
      if (error) throw invalidInput(error.issues);
      const viewer = await verify(socket, token);
      if (!viewer) return undefined;
      requireAccess(handler.access, viewer);
      return await handler.handle(data, viewer);
    } catch (error) {
      return { type: 'error', clientId, ...toApiError(error, log, { frame: type }).toBody() };
    }
  }

  function welcome(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.close(socketCloseCodes.signedOut), AUTH_DEADLINE_MS).unref();
    let listener: Listener | undefined;
    let turn = Promise.resolve();
    let waiting = 0;

    async function receive(frame: unknown): Promise<void> {
      if (!listener) return void (listener = await signIn(socket, frame));
      const event = await answer(listener, frame);
      if (event) sendEvent(socket, event);
    }

    // ws closes the socket itself after a protocol error.
    socket.on('error', () => {});
    socket.on('pong', () => silent.delete(socket));
    socket.on('message', (data) => {
      clearTimeout(deadline);
      if (socket.readyState !== socket.OPEN) return;
      if (++waiting > MAX_WAITING_FRAMES) return socket.close(socketCloseCodes.overloaded);
      turn = turn
        .then(() => receive(parseJson(String(data))))
        .catch(() => socket.close(TRY_AGAIN_LATER))
        .finally(() => waiting--);
    });
  }

  async function recheck(userId: string): Promise<void> {
    for (const { socket, token } of audience.listenersOf(userId)) {
      sendEvent(socket, { type: 'onAccountChanged' });
      await verify(socket, token);
    }
  }

  bus.subscribe('accountChanged', ({ userId }) => recheck(userId));
  // After a gap anything may have been missed. Clients already catch up when they reconnect, so they are made to.
  bus.subscribe('resumed', () => server.clients.forEach((socket) => socket.close(TRY_AGAIN_LATER)));

  return {
    sendTo: audience.sendTo,
    broadcast: audience.broadcast,
    userIds: audience.userIds,
    onFrame: (type, handler) => void handlers.set(type, handler),
    attach(http) {
      http.on('upgrade', (request, stream, head) => server.handleUpgrade(request, stream, head, welcome));
      heartbeat = setInterval(() => {
        for (const socket of server.clients) {
          if (silent.has(socket)) socket.terminate();
          else socket.ping();
          silent.add(socket);
        }
      }, HEARTBEAT_MS);
    },
    close() {
      clearInterval(heartbeat);
      server.close();
      for (const socket of server.clients) {
        socket.close(GOING_AWAY);
        socket.terminate();
      }
    },
  };
}
