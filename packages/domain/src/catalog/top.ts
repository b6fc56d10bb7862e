import type { AnimeSummary } from './record.ts';

export const TOP_SIZE = 100;
/** The catalog's score weighs as much as this many members' votes. */
const PRIOR_VOTES = 500;
/** Many titles tie at one decimal, so even a slight pull would reorder them: fewer votes than this do not count. */
const MIN_VOTES = 25;

export interface Votes {
  count: number;
  sum: number;
}

function blend(score: number, votes: Votes | undefined): number {
  return votes && votes.count >= MIN_VOTES ? (score * PRIOR_VOTES + votes.sum) / (PRIOR_VOTES + votes.count) : score;
}

/**
 * The ids of the Top 100, best first. `contenders` lists the titles known to rank well, in the order that breaks ties;
 * leaving the rest out keeps an obscure title with a few enthusiastic votes from the list.
 */
export function rankTop(
  contenders: readonly number[],
  find: (id: number) => Pick<AnimeSummary, 'score'> | undefined,
  votes: ReadonlyMap<number, Votes>,
): number[] {
  return contenders
    .flatMap((id, order) => {
      const score = find(id)?.score;
      return score ? [{ id, order, blended: blend(score, votes.get(id)) }] : [];
    })
    .sort((a, b) => b.blended - a.blended || a.order - b.order)
    .slice(0, TOP_SIZE)
    .map(({ id }) => id);
}
