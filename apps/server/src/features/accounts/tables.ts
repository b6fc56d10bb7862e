import type { Role } from '@anime/domain/accounts';
import type { Generated, Selectable } from 'kysely';
import { fromZero, owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

interface UsersTable {
  id: string;
  username: string;
  usernameKey: string;
  email: string;
  emailVerifiedAt: number | null;
  /** Null for an account that only signs in with Google. */
  passwordHash: string | null;
  googleSubject: string | null;
  role: Generated<Role>;
  avatarUrl: string | null;
  /** The sum of the member's live awards. */
  xp: Generated<number>;
  /** The list's revision counter. It lives here because raising it is also what locks the member's row. */
  listRev: Generated<number>;
  /** Changes when a backup is restored, which left the counter at `listEpochRev`. */
  listEpoch: Generated<string>;
  listEpochRev: Generated<number>;
  adult: Flag;
  publicActivity: Flag;
  bannedAt: number | null;
  mutedUntil: number | null;
  excludedFromRanking: Generated<Flag>;
  /** Staff hid the name and picture. */
  profileHidden: Generated<Flag>;
  createdAt: number;
  deletionRequestedAt: number | null;
}

export type User = Selectable<UsersTable>;

declare module '../../platform/db/schema.ts' {
  interface Tables {
    users: UsersTable;
    sessions: { id: string; userId: string; tokenHash: string; device: string; createdAt: number; lastSeenAt: number };
  }
}

export const accountTables = defineTables({
  migrations: {
    async '001-accounts'(db, { key }) {
      await db.schema
        .createTable('users')
        .addColumn('id', key, primary)
        .addColumn('username', 'text', required)
        .addColumn('usernameKey', key, (column) => column.notNull().unique())
        .addColumn('email', key, (column) => column.notNull().unique())
        .addColumn('emailVerifiedAt', 'bigint')
        .addColumn('passwordHash', 'text')
        .addColumn('googleSubject', key, (column) => column.unique())
        .addColumn('role', 'text', (column) => column.notNull().defaultTo('member'))
        .addColumn('avatarUrl', 'text')
        .addColumn('xp', 'integer', fromZero)
        .addColumn('listRev', 'integer', fromZero)
        .addColumn('listEpoch', 'text', (column) => column.notNull().defaultTo(''))
        .addColumn('listEpochRev', 'integer', fromZero)
        .addColumn('adult', 'integer', required)
        .addColumn('publicActivity', 'integer', required)
        .addColumn('bannedAt', 'bigint')
        .addColumn('mutedUntil', 'bigint')
        .addColumn('excludedFromRanking', 'integer', fromZero)
        .addColumn('profileHidden', 'integer', fromZero)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('deletionRequestedAt', 'bigint')
        .execute();
      await db.schema
        .createTable('sessions')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('tokenHash', key, (column) => column.notNull().unique())
        .addColumn('device', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('lastSeenAt', 'bigint', required)
        .execute();
      await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
    },
  },
  privacy: {
    users: {
      owner: 'id',
      onDeletion: 'erase',
      exported: [
        'id',
        'username',
        'email',
        'emailVerifiedAt',
        'googleSubject',
        'role',
        'avatarUrl',
        'xp',
        'adult',
        'publicActivity',
        'bannedAt',
        'mutedUntil',
        'excludedFromRanking',
        'createdAt',
      ],
    },
    sessions: { owner: 'userId', onDeletion: 'erase', exported: ['device', 'createdAt', 'lastSeenAt'] },
  },
});
