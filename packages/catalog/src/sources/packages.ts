import { createRequire } from 'node:module';
import type { BangumiData } from './bangumi-data.ts';
import type { BgmdSubject } from './bgmd.ts';

export interface PackageSources {
  bangumi: BangumiData;
  subjects: Map<string, BgmdSubject>;
  /** MyAnimeList ids in `arm`'s row order, which follows that site's ranking. */
  rankedIds: number[];
}

/** The npm packages are pinned to exact versions, which is what makes the build reproducible. */
export function readPackageSources(): PackageSources {
  const require = createRequire(import.meta.url);
  const subjects: BgmdSubject[] = require('bgmd/full').bangumis;
  const rows: { mal_id?: number }[] = require('@kawaiioverflow/arm/arm.json');
  return {
    bangumi: require('bangumi-data'),
    subjects: new Map(subjects.map((subject) => [String(subject.id), subject])),
    rankedIds: [...new Set(rows.flatMap((row) => row.mal_id ?? []))],
  };
}
