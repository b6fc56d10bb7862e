/** Lower case without Latin accents. Folding happens here because SQLite and PostgreSQL disagree about it. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The text on one line, cut to `max` code points with an ellipsis. */
export function excerpt(text: string, max: number): string {
  const points = Array.from(text.replace(/\s+/g, ' ').trim());
  return points.length <= max
    ? points.join('')
    : `${points
        .slice(0, max - 1)
        .join('')
        .trimEnd()}…`;
}
