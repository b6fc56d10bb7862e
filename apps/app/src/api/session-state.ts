import type { Me } from '@anime/contract';
import { create } from 'zustand';

export interface SessionState {
  isLoaded: boolean;
  token: string | null;
  me: Me | null;
  /** The server ended the session, rather than the member. */
  hasExpired: boolean;
}

export const useSession = create<SessionState>(() => ({ isLoaded: false, token: null, me: null, hasExpired: false }));
