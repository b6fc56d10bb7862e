// What chat messages and comments have in common. It has no routes or tables of its own.
export { addPostColumns, POST_COLUMNS, type PostRow } from './columns.ts';
export { spoilerColumns, toPosts } from './service.ts';
