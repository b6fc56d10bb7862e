import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Sorts by creation time, so an id is also a page cursor. */
export function newId(): string {
  return v7();
}

/** 256 random bits. Store only `hashSecret` of it. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** When an id was made, by the system's clock. */
export function timeOfId(id: string): number {
  return parseInt(id.slice(0, 13).replace('-', ''), 16);
}
