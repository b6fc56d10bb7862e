import { ApiError, credentialErrors, pagePaths } from '@anime/contract';
import { DAY, HOUR } from '@anime/domain/time';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { hashSecret, newSecret } from '../../platform/ids.ts';
import { findUser, type User } from '../accounts/index.ts';
import type { LinkPurpose } from './tables.ts';

const LETTERS = {
  reset: {
    lifetime: HOUR,
    path: pagePaths.resetPassword,
    subject: 'Crie uma nova senha',
    text: 'Recebemos um pedido de nova senha para a sua conta na Guilda Anime. O link vale por 1 hora e só funciona uma vez:',
  },
  verify: {
    lifetime: 3 * DAY,
    path: pagePaths.verifyEmail,
    subject: 'Confirme seu e-mail',
    text: 'Confirme que este e-mail é seu na Guilda Anime. O link vale por 3 dias:',
  },
};

/** Runs as a job, so that a reply never waits for mail, and the queue never holds a secret. */
export async function mailLink(
  { db, mail, settings, now }: Context,
  userId: string,
  purpose: LinkPurpose,
): Promise<void> {
  const user = await findUser(db, 'id', userId);
  if (!user) return;
  const [secret, { lifetime, path, subject, text }] = [newSecret(), LETTERS[purpose]];
  await db
    .insertInto('mailedLinks')
    .values({ secretHash: hashSecret(secret), userId, purpose, email: user.email, expiresAt: now() + lifetime })
    .execute();
  await mail
    .send(user, subject, `${text}\n\n${settings.PUBLIC_URL}${path(secret)}\n\nSe não foi você, ignore esta mensagem.\n`)
    .catch((error) => {
      // A permanent refusal, such as an address that does not exist, is not worth repeating. Its text names the address.
      if (!(error.responseCode >= 500)) throw new Error(`Mail was not sent: ${error.code}`);
    });
}

/** Uses the link up, along with the member's others of its purpose. */
export async function redeemLink(trx: Db, secret: string, purpose: LinkPurpose, now: number): Promise<User> {
  const link = await trx
    .deleteFrom('mailedLinks')
    .where((row) => row.and({ secretHash: hashSecret(secret), purpose }))
    .returningAll()
    .executeTakeFirst();
  const user = link && link.expiresAt > now ? await findUser(trx, 'id', link.userId) : undefined;
  if (!user || user.email !== link?.email) throw new ApiError(credentialErrors.linkExpired);
  await trx
    .deleteFrom('mailedLinks')
    .where((row) => row.and({ userId: user.id, purpose }))
    .execute();
  return user;
}
