import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@anime/contract';
import type { ReferenceExpression, SelectQueryBuilder } from 'kysely';

/** A page from rows that were fetched with one more than `limit`. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

/** Pages by a time-ordered id, so that a late page costs what the first does. The query must select it as `id`. */
export async function pageById<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: ReferenceExpression<DB, Table> & string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  const rest = cursor ? query.where(column, direction === 'desc' ? '<' : '>', cursor as never) : query;
  const rows = await rest
    .orderBy(column, direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (last) => last.id);
}
