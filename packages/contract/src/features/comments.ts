import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { idParams, pageOf, pageQuery } from '../schemas.ts';
import { postOptionsSchema, postSchema } from './posts.ts';

export const MAX_COMMENT_LENGTH = 2000;

const targetSchema = z.object({
  targetType: z.enum(['anime', 'article', 'tierlist'], 'Só animes, artigos e tier lists têm comentários.'),
  targetId: z.string().regex(/^[\da-f-]{1,36}$/, 'Identificador inválido.'),
});
export type CommentTarget = z.infer<typeof targetSchema>;

const commentSchema = postSchema.extend({ editedAt: z.number().nullable() });
export type Comment = z.infer<typeof commentSchema>;

const writingSchema = postOptionsSchema.extend({ body: textSchema({ max: MAX_COMMENT_LENGTH, multiline: true }) });
const limit = { calls: 20, seconds: 60 };

export const commentRoutes = defineRoutes({
  listComments: {
    method: 'GET',
    path: '/comments',
    summary: 'The comments on one thing, newest first',
    access: 'visitor',
    query: pageQuery.extend(targetSchema.shape),
    response: pageOf(commentSchema),
  },
  addComment: {
    method: 'POST',
    path: '/comments',
    summary: 'Comment, or reply to a comment',
    access: 'author',
    body: writingSchema.extend(targetSchema.shape),
    response: commentSchema,
    limit,
  },
  editComment: {
    method: 'PUT',
    path: '/comments/:id',
    summary: "Edit one's own comment",
    access: 'author',
    params: idParams,
    body: writingSchema.omit({ replyTo: true }),
    response: commentSchema,
    limit,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one's own comment. Its replies stay",
    access: 'account',
    params: idParams,
  },
});
