/** Both engines limit the parameters of a statement, and a long one would hold the others up. */
export const ROWS_PER_STATEMENT = 500;

export function inChunks<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, n) => rows.slice(n * size, (n + 1) * size));
}
