import type { Me, Session } from '@anime/contract';
import { isStaff } from '@anime/domain/accounts';
import { keyValue } from '../platform/key-value';
import { readToken, watchToken, writeToken } from '../platform/token-vault';
import { api } from './client';
import { navigate } from './navigation';
import { queryClient } from './query';
import { useSession } from './session-state';

const ME_KEY = 'me';
const signOutListeners = new Set<() => Promise<unknown>>();

/** Null for a visitor. */
export function useMe(): Me | null {
  return useSession((session) => session.me);
}

export function currentMember(): Me | null {
  return useSession.getState().me;
}

export function useIsStaff(): boolean {
  return useSession(({ me }) => !!me && isStaff(me.role));
}

export function updateMe(changes: Partial<Me> & Pick<Me, 'id'>): void {
  const { me } = useSession.getState();
  const isNews = me && Object.entries(changes).some(([field, value]) => me[field as keyof Me] !== value);
  if (isNews && me.id === changes.id) useSession.setState({ me: { ...me, ...changes } });
}

/** Offline, the stored copy stays. */
export async function refreshMe(): Promise<void> {
  if (useSession.getState().token) await api.getMe().then(updateMe, () => {});
}

/** Runs an action that needs an account, or opens the sign-in screen. */
export function withMember(action: (me: Me) => unknown): void {
  const { me } = useSession.getState();
  if (me) action(me);
  else navigate('SignIn');
}

export async function startSession({ token, user }: Session): Promise<void> {
  keyValue.setItem(ME_KEY, JSON.stringify(user));
  await writeToken(token);
  useSession.setState({ token, me: user, hasExpired: false });
}

/** For what a feature keeps on the device about the member. Returns a function that stops listening. */
export function onSignOut(wipe: () => Promise<unknown>): () => void {
  signOutListeners.add(wipe);
  return () => void signOutListeners.delete(wipe);
}

/** Forgets the session and wipes the member's data from this device, once `lastCall` has succeeded. */
export async function endSession(lastCall?: () => Promise<unknown>): Promise<void> {
  // Taken first: the server may end the session, and with it the listening, before the call returns.
  const listeners = [...signOutListeners];
  await lastCall?.();
  const wipes = listeners.map((wipe) => wipe());
  useSession.setState({ token: null, me: null, hasExpired: false });
  await Promise.all(wipes);
}

/** With the stored copy of the member, so that a cold start without network is still signed in. */
async function loadSession(): Promise<void> {
  const [token, stored] = [await readToken().catch(() => null), keyValue.getItem(ME_KEY)];
  const session = token && stored ? { token, me: JSON.parse(stored) as Me } : { token: null, me: null };
  useSession.setState({ ...session, isLoaded: true });
  await refreshMe();
}

export function startSessionKeeping(): void {
  useSession.subscribe(({ me, token }, previous) => {
    if (me) keyValue.setItem(ME_KEY, JSON.stringify(me));
    if (previous.token && !token) {
      keyValue.removeItem(ME_KEY);
      void writeToken(null);
    }
    if (previous.isLoaded && me?.id !== previous.me?.id) void queryClient.resetQueries();
  });
  watchToken(loadSession);
  void loadSession();
}
