import type { BangumiItem } from './sources/bangumi-data.ts';
import type { BgmdSubject } from './sources/bgmd.ts';

const ADULT_LABELS = /w-anime\.com|cf-anime\.com|af-original\.com|animefesta|wwwave\.jp|pinkpineapple/;
const ADULT_TAGS = /里番|僧侣档|^(R18|18X|18禁)$/i;
/** Erotica that no source marks. */
const UNMARKED = new Set([719, 747, 1041, 2148, 2238, 8339, 8861, 39761, 40750]);
/** bgmd is complete up to here, except for the subjects that its own source shows to adults only. */
const BGMD_COMPLETE_UNTIL = '2025-06';

/** Errs on the side of leaving a title out: a written record brings it back. */
export function looksAdult(id: number, item: BangumiItem, subject: BgmdSubject | undefined): boolean {
  if (UNMARKED.has(id) || ADULT_LABELS.test(item.officialSite)) return true;
  return subject ? (subject.bangumi?.tags ?? []).some((tag) => ADULT_TAGS.test(tag)) : item.begin < BGMD_COMPLETE_UNTIL;
}
