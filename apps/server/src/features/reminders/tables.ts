import { owner, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    calendars: { userId: string; secretHash: string; createdAt: number };
  }
}

export const calendarTables = defineTables({
  migrations: {
    async '060-calendars'(db, { key }) {
      await db.schema
        .createTable('calendars')
        .addColumn('userId', key, owner)
        .addColumn('secretHash', key, (column) => column.notNull().unique())
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('calendarsKey', ['userId'])
        .execute();
    },
  },
  privacy: { calendars: { owner: 'userId', onDeletion: 'erase', exported: ['createdAt'] } },
});
