/** Sorted terms, each with the titles that have it: those of term `n` are `titles[starts[n]]` up to `starts[n + 1]`. */
export interface TermTable {
  terms: string[];
  starts: number[];
  titles: number[];
}

/** Terms `from` up to, but not including, `to`. */
export type Span = readonly [from: number, to: number];

export type Postings = Map<string, number[]>;

export function addPostings(postings: Postings, title: number, terms: string[]): void {
  for (const term of terms) {
    const titles = postings.get(term);
    if (!titles && term) postings.set(term, [title]);
    else if (titles && titles.at(-1) !== title) titles.push(title);
  }
}

export function toTermTable(postings: Postings): TermTable {
  const table: TermTable = { terms: [...postings.keys()].sort(), starts: [0], titles: [] };
  for (const term of table.terms) {
    for (const title of postings.get(term) ?? []) table.titles.push(title);
    table.starts.push(table.titles.length);
  }
  return table;
}

function lowerBound(terms: string[], text: string, [from, to]: Span): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if ((terms[middle] as string) < text) from = middle + 1;
    else to = middle;
  }
  return from;
}

export function findPrefix({ terms }: TermTable, prefix: string, within: Span = [0, terms.length]): Span {
  const from = lowerBound(terms, prefix, within);
  return [from, terms[from]?.startsWith(prefix) ? lowerBound(terms, `${prefix}\uffff`, [from, within[1]]) : from];
}

export function findExact({ terms }: TermTable, term: string, within: Span = [0, terms.length]): Span {
  const from = lowerBound(terms, term, within);
  return [from, terms[from] === term ? from + 1 : from];
}

/** The terms one slip away. It walks the table like a trie, trying only the letters that can follow. */
export function findNeighbours(table: TermTable, text: string, find: typeof findExact): Span[] {
  const found: Span[] = [];
  let within: Span = [0, table.terms.length];
  for (let cut = 0; cut <= text.length; cut++) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    within = findPrefix(table, head, within);
    const [from, to] = within;
    if (from === to) break;
    found.push(find(table, head + tail.slice(1), within));
    found.push(find(table, head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2), within));
    for (let next = table.terms[from] === head ? from + 1 : from; next < to;) {
      const longer = (table.terms[next] as string).slice(0, cut + 1);
      // Japanese letters sort after the Latin ones, and are not typed by slip.
      if (longer > `${head}z`) break;
      const branch = findPrefix(table, longer, [next, to]);
      found.push(find(table, longer + tail, branch), find(table, longer + tail.slice(1), branch));
      next = branch[1];
    }
  }
  return found.filter(([from, to]) => from < to);
}

export function titlesOf({ starts, titles }: TermTable, [from, to]: Span): number[] {
  return titles.slice(starts[from], starts[to]);
}
