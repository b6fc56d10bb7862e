import { HEARTBEAT_MS, SOCKET_PATH, socketCloseCodes, type SocketEvent, type SocketEvents } from '@anime/contract';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { absoluteUrl } from './client';
import { useConnection } from './connection';
import { refreshMe } from './session';
import { useSession } from './session-state';

const MAX_BACKOFF_MS = 15_000;

const useSocket = create<{ ready: WebSocket | null }>(() => ({ ready: null }));
const listeners = new Set<(event: SocketEvent) => void>();

/** Keeps one socket open for the token until the returned function is called. */
function keepConnected(token: string): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function drop(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    useSocket.setState({ ready: null });
  }

  /** The jitter keeps a restarted server from being hit by everybody at once. */
  function reconnect(): void {
    drop();
    after(Math.min(500 * 2 ** failures++, MAX_BACKOFF_MS) * (0.5 + Math.random()), connect);
  }

  function probe(): void {
    sendFrame({ type: 'ping' });
    after(HEARTBEAT_MS / 2, reconnect);
  }

  function receive(event: SocketEvent): void {
    if (event.type === 'ready') {
      failures = 0;
      useSocket.setState({ ready: socket });
    }
    if (event.type === 'ready' || event.type === 'onAccountChanged') void refreshMe();
    for (const listener of listeners) listener(event);
  }

  function connect(): void {
    socket = new WebSocket(absoluteUrl(SOCKET_PATH).replace('http', 'ws'));
    after(HEARTBEAT_MS, reconnect);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = ({ data }) => {
      after(HEARTBEAT_MS, probe);
      (JSON.parse(data) as SocketEvent[]).forEach(receive);
    };
    socket.onclose = ({ code }) => {
      reconnect();
      // A slow network is also refused as signed out, so HTTP has the last word on the session.
      if (code === socketCloseCodes.signedOut || code === socketCloseCodes.banned) void refreshMe();
    };
  }

  connect();
  return drop;
}

/** The socket is open while a member who is not banned has the app in front of them, online. */
export function useSocketKeeping(): void {
  const token = useSession((session) => (session.me?.banned ? null : session.token));
  const isWanted = useConnection(({ isOnline, isInForeground }) => isOnline && isInForeground);
  useEffect(() => (token && isWanted ? keepConnected(token) : undefined), [token, isWanted]);
}

export function useSocketReady(): boolean {
  return useSocket(({ ready }) => ready !== null);
}

/** False when the socket is not ready. */
export function sendFrame(frame: { type: string } & Record<string, unknown>): boolean {
  const { ready } = useSocket.getState();
  ready?.send(JSON.stringify(frame));
  return ready !== null;
}

/** Events are not replayed: listen for `ready` too, and catch up over HTTP. */
export function useSocketEvent<Type extends keyof SocketEvents>(
  type: Type,
  onEvent: (event: SocketEvent<Type>) => unknown,
): void {
  const handle = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event: SocketEvent): unknown => event.type === type && handle(event as SocketEvent<Type>);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [type]);
}
