import type { RateLimit } from '@anime/contract';
import { hash, verify } from '@node-rs/argon2';
import type { Limiter } from '../../platform/limiter.ts';

const GUESSES_FROM_ONE_ADDRESS: RateLimit = { calls: 10, seconds: 15 * 60 };
/** Higher, so that one stranger's guesses do not lock the owner out. */
const GUESSES_FROM_ANYWHERE: RateLimit = { calls: 100, seconds: 60 * 60 };

/** argon2id, with the library's defaults. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export interface PasswordAttempt {
  email: string;
  address: string;
  password: string;
  passwordHash: string | null | undefined;
}

/** Throttled, and as slow for an unknown account as for a known one. */
export async function checkPassword(limiter: Limiter, attempt: PasswordAttempt): Promise<boolean> {
  const { email, address, password, passwordHash } = attempt;
  const [here, anywhere] = [`guess ${email} ${address}`, `guess ${email}`];
  await limiter.takeShared(here, GUESSES_FROM_ONE_ADDRESS);
  await limiter.takeShared(anywhere, GUESSES_FROM_ANYWHERE);
  const isRight = passwordHash ? await verify(passwordHash, password) : await hash(password).then(() => false);
  if (isRight) await Promise.all([limiter.forgetShared(here), limiter.forgetShared(anywhere)]);
  return isRight;
}
