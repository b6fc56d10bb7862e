/** Inclusive. */
export type Range = [from: number, to: number];

/** A set of episodes: sorted ranges that neither overlap nor touch. */
export type Ranges = Range[];

export function countOf(ranges: Ranges): number {
  return ranges.reduce((count, [from, to]) => count + to - from + 1, 0);
}

export function contains(ranges: Ranges, episode: number): boolean {
  return ranges.some(([from, to]) => from <= episode && episode <= to);
}

/** Takes ranges in any order. */
export function union(...sets: Range[][]): Ranges {
  const joined: Ranges = [];
  for (const [from, to] of sets.flat().sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && from <= last[1] + 1) last[1] = Math.max(last[1], to);
    else joined.push([from, to]);
  }
  return joined;
}

export function subtract(ranges: Ranges, removed: Ranges): Ranges {
  const left: Ranges = [];
  let next = 0;
  for (const [from, to] of ranges) {
    let start = from;
    for (let cut = removed[next]; cut && cut[0] <= to; cut = removed[++next]) {
      if (cut[0] > start) left.push([start, cut[0] - 1]);
      start = Math.max(start, cut[1] + 1);
      if (cut[1] > to) break;
    }
    if (start <= to) left.push([start, to]);
  }
  return left;
}

export function intersect(a: Ranges, b: Ranges): Ranges {
  return subtract(a, subtract(a, b));
}

export function firstEpisodes(count: number): Ranges {
  return count > 0 ? [[1, count]] : [];
}
