import { accountErrors, ApiError, commonErrors, type Author, type Me, type NewMember } from '@anime/contract';
import { usernameKey } from '@anime/domain/accounts';
import { rankFor } from '@anime/domain/guild';
import type { UpdateObject } from 'kysely';
import { toFlag, type Db, type Tables } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import type { User } from './tables.ts';

const AUTHOR_COLUMNS = ['id', 'username', 'avatarUrl', 'role', 'xp', 'profileHidden'] as const;

export function toAuthor(user: Pick<User, (typeof AUTHOR_COLUMNS)[number]>): Author {
  const { username, avatarUrl } = user.profileHidden ? { username: 'Perfil oculto', avatarUrl: null } : user;
  return { id: user.id, username, avatarUrl, role: user.role, rank: rankFor(user.xp).name };
}

export function toMe(user: User): Me {
  const { username, email, xp, mutedUntil, createdAt } = user;
  const flags = {
    emailVerified: user.emailVerifiedAt !== null,
    hasGoogle: user.googleSubject !== null,
    adult: user.adult === 1,
    publicActivity: user.publicActivity === 1,
    banned: user.bannedAt !== null,
  };
  return { ...toAuthor(user), ...flags, username, email, xp, mutedUntil, createdAt };
}

/** A member who has not asked for deletion. */
export function findUser(
  db: Db,
  by: 'id' | 'email' | 'usernameKey' | 'googleSubject',
  value: string,
): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

/** The authors of a page, in one query. Deleted members are absent. */
export async function loadAuthors(db: Db, ids: Iterable<string | null>): Promise<Map<string, Author>> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  if (wanted.length === 0) return new Map();
  const rows = await db
    .selectFrom('users')
    .select(AUTHOR_COLUMNS)
    .where('id', 'in', wanted)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return new Map(rows.map((row) => [row.id, toAuthor(row)]));
}

/** Gives each row its author, and leaves out the rows of deleted members. */
export async function withAuthors<Row extends { userId: string | null }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { author: Author })[]> {
  const authors = await loadAuthors(
    db,
    rows.map(({ userId }) => userId),
  );
  return rows.flatMap((row) => {
    const author = authors.get(row.userId ?? '');
    return author ? [{ ...row, author }] : [];
  });
}

/** Refuses a member who has asked for deletion, so that a late request recreates nothing. */
export async function updateUser(db: Db, id: string, changes: UpdateObject<Tables, 'users'>): Promise<User> {
  const user = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new ApiError(commonErrors.signedOut);
  return user;
}

/** A transaction that starts by updating the member's row, so that their writes take turns on both engines. */
export function asMember<Result>(db: Db, id: string, work: (trx: Db, user: User) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (trx) => work(trx, await updateUser(trx, id, { deletionRequestedAt: null })));
}

export async function insertUser(
  db: Db,
  { username, adult, publicActivity = adult }: NewMember,
  identity: Pick<User, 'email' | 'createdAt'> &
    Partial<Pick<User, 'passwordHash' | 'googleSubject' | 'emailVerifiedAt'>>,
): Promise<User> {
  const user = await db
    .insertInto('users')
    .values({
      ...identity,
      id: newId(),
      username,
      usernameKey: usernameKey(username),
      adult: toFlag(adult),
      publicActivity: toFlag(publicActivity),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;
  const holder = await db.selectFrom('users').select('id').where('email', '=', identity.email).executeTakeFirst();
  throw new ApiError(holder ? accountErrors.emailTaken : accountErrors.usernameTaken);
}
