export const ROLES = ['member', 'editor', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export function isStaff(role: Role): boolean {
  return role !== 'member';
}
