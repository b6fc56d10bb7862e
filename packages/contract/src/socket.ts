import * as z from 'zod';
import type { ErrorBody } from './errors.ts';

export const SOCKET_PATH = '/socket';

export const socketCloseCodes = {
  /** The token was bad, late or has ended: reconnecting with it will not help. */
  signedOut: 4401,
  banned: 4403,
  /** The client sent too fast or read too slowly. */
  overloaded: 4429,
} as const;

/** The server answers a `ping` frame with `pong`. A client that hears nothing for two periods reconnects. */
export const HEARTBEAT_MS = 25_000;

export const authFrame = z.object({ type: z.literal('auth'), token: z.string().max(200) });

/** Events from the server, by type. A feature's contract adds its own by declaration merging. */
export interface SocketEvents {
  ready: object;
  pong: object;
  /** A frame was refused. `clientId` repeats the frame's, when it had one. */
  error: ErrorBody & { clientId?: string };
  /** The member's XP, role or standing changed: fetch `/me` again. */
  onAccountChanged: object;
}

export type SocketEvent<Type extends keyof SocketEvents = keyof SocketEvents> = {
  [T in Type]: { type: T } & SocketEvents[T];
}[Type];
