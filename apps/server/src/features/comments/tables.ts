import type { CommentTarget } from '@anime/contract';
import { owner, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';
import { addPostColumns, POST_COLUMNS, type PostRow } from '../posts/index.ts';

export type CommentRow = PostRow & CommentTarget & { editedAt: number | null };

declare module '../../platform/db/schema.ts' {
  interface Tables {
    comments: CommentRow;
  }
}

export const commentTables = defineTables({
  migrations: {
    async '034-comments'(db, types) {
      await addPostColumns(db.schema.createTable('comments'), types)
        .addColumn('userId', types.key, owner)
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', types.key, required)
        .addColumn('editedAt', 'bigint')
        .execute();
      await db.schema
        .createIndex('commentsByTarget')
        .on('comments')
        .columns(['targetId', 'targetType', 'id'])
        .execute();
      await db.schema.createIndex('commentsByUser').on('comments').column('userId').execute();
    },
  },
  privacy: {
    comments: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: [...POST_COLUMNS, 'targetType', 'targetId', 'editedAt'],
    },
  },
});
