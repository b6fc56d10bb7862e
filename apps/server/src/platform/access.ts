import { ApiError, commonErrors, type Access } from '@anime/contract';
import { isStaff, type Role } from '@anime/domain/accounts';

/** The member behind a request or a socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: Role;
  isBanned: boolean;
  isMuted: boolean;
}

export type Authenticate = (token: string) => Promise<Viewer | null>;

export function requireAccess(access: Access, viewer: Viewer | null): void {
  if (access === 'visitor') return;
  if (!viewer) throw new ApiError(commonErrors.signedOut);
  if (access === 'account') return;
  if (viewer.isBanned) throw new ApiError(commonErrors.banned);
  if (access === 'member') return;
  if (viewer.isMuted) throw new ApiError(commonErrors.muted);
  if (access === 'author') return;
  const isAllowed = access === 'staff' ? isStaff(viewer.role) : viewer.role === 'moderator';
  if (!isAllowed) throw new ApiError(commonErrors.forbidden);
}
