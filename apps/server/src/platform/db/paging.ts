import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@anime/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

/** A page from rows that were fetched with one more than `limit`. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

async function pageByColumn<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  cursorOf: (last: Row) => string,
): Promise<Page<Row>> {
  // Every id sorts before "g", and the bound lets the index skip rows that have none.
  const rows = await query
    .where(sql.ref(column), '<', cursor ?? 'g')
    .orderBy(sql.ref(column), 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, cursorOf);
}

/** Newest first by a time-ordered id, so that a late page costs what the first does. Select the column as `id`. */
export function pageById<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: string,
  page: PageQuery,
): Promise<Page<Row>> {
  return pageByColumn(query, column, page, (last) => last.id);
}

/** The same, for what can be a draft long before it is published. */
export function pageByPublication<DB, Table extends keyof DB, Row extends { publishedId: string | null }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  page: PageQuery,
): Promise<Page<Row>> {
  return pageByColumn(query, 'publishedId', page, (last) => String(last.publishedId));
}
