import { createApiClient, isApiError } from '@anime/contract';
import { backendUrl } from '../platform/backend';
import { useSession } from './session-state';

/** The device keeps the member's data, unsent edits included, for when they sign in again. */
function expireSession(token: string): void {
  if (useSession.getState().token === token) useSession.setState({ token: null, me: null, hasExpired: true });
}

export const api = createApiClient({
  baseUrl: backendUrl,
  getToken: () => useSession.getState().token,
  onSignedOut: expireSession,
});

/** For a path that the server gave, and for addresses to share. */
export function absoluteUrl(path: string): string {
  return path.startsWith('/') ? backendUrl + path : path;
}

/** What to tell the member about any failure. */
export function messageOf(error: unknown): string {
  return isApiError(error) ? error.message : 'Algo deu errado. Tente de novo.';
}
