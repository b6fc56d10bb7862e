// The written records against reference tables. The tables have errors too, so each mismatch is printed to be looked into.
import { readSnapshot } from '@anime/catalog';
import { toWords } from '@anime/domain/search';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { readWrittenRecords } from '../packages/catalog/src/sources/written.ts';
import { dataFile, dataJson, share } from './data.ts';

const table = (file, key) =>
  new Map(parse(dataFile(`reference/${file}`), { columns: true }).map((row) => [Number(row[key]), row]));
const [facts, ranking] = [table('mal-2023-22k.csv', 'ANIME_ID'), table('mal-ranking-2026-07.csv', 'id')];
const themes = Map.groupBy(dataJson('reference/animethemes-2021-themes.json'), (theme) => theme.anime_id);
const written = readWrittenRecords(process.env.CHECK_RECORDS);
const { titles } = await readSnapshot('packages/catalog/snapshot');

const squash = (name) => toWords(name).join('');
const isAmong = (name, names) =>
  names.map(squash).some((other) => other && (other.includes(squash(name)) || squash(name).includes(other)));
/** Null where either side has no value. */
const compare = (ours, theirs, agree = (a, b) => a === b) =>
  ours && theirs && theirs !== 'UNKNOWN' && theirs !== -1 ? agree(ours, theirs) : null;

const FIELDS = {
  episodes: [0.98, ({ id, episodes }) => [compare(episodes, Number(facts.get(id)?.EPISODES))]],
  year: [0.98, ({ id, year }) => [compare(year, Number(facts.get(id)?.PREMIERED_YEAR))]],
  format: [0.97, ({ id, format }) => [compare(format, facts.get(id)?.TYPE, (a, b) => a === b.toLowerCase())]],
  studio: [
    0.93,
    ({ id, studios }) => [
      compare(studios, facts.get(id)?.STUDIOS, (a, b) => a.some((name) => isAmong(name, b.split(',')))),
    ],
  ],
  songs: [
    0.9,
    ({ id, soundtrack = [] }) =>
      soundtrack.map(({ title }) =>
        compare(title, themes.get(id), (a, b) =>
          isAmong(
            a,
            b.map((theme) => theme.title),
          ),
        ),
      ),
  ],
  score: [0.9, ({ id, score }) => [compare(score, Number(ranking.get(id)?.mean), (a, b) => Math.abs(a - b) <= 0.301)]],
};

test.each(Object.entries(FIELDS))('%s agrees with the reference', (field, [target, judge]) => {
  const verdicts = written.flatMap((record) =>
    judge(record).flatMap((agrees) => (agrees === null ? [] : [{ id: record.id, agrees }])),
  );
  const mismatched = verdicts.filter(({ agrees }) => !agrees).map(({ id }) => id);
  console.log(
    `${field}: ${share(verdicts.length - mismatched.length, verdicts.length)}; mismatched: ${mismatched.join(' ')}`,
  );
  expect(1 - mismatched.length / verdicts.length).toBeGreaterThanOrEqual(target);
});

test('no bundled title is an adult one', () => {
  const isAdult = (row) => row && (row.Hentai === '1' || row.Erotica === '1' || row.RATING.startsWith('Rx'));
  expect(titles.filter(({ mal_id }) => isAdult(facts.get(mal_id))).map(({ mal_id }) => mal_id)).toEqual([]);
});

test("our Top 100 is written, has casts, and lies within the reference's top 120", () => {
  const top = titles.filter(({ rank }) => rank).map(({ mal_id }) => mal_id);
  const byMembers = [...ranking].sort((a, b) => b[1].num_list_users - a[1].num_list_users).map(([id]) => id);
  const hasCast = ({ cast = [] }) => cast.filter(({ voice }) => voice).length >= 3;
  const covered = (ids, has = () => true) => written.filter((record) => ids.includes(record.id) && has(record)).length;
  const agreeing = top.filter((id) => ranking.get(id)?.rank >= 1 && ranking.get(id)?.rank <= 120).length;
  console.log(
    `${written.length} records. Top 2,000 by members: ${covered(byMembers.slice(0, 2000))} written. Top 500: ${covered(byMembers.slice(0, 500), hasCast)} with a cast.`,
    `Our Top 100: ${covered(top)} written, ${covered(top, hasCast)} with a cast, ${agreeing} within the reference's top 120.`,
  );
  expect([covered(top) >= 90, covered(top, hasCast) >= 85, agreeing >= 85]).toEqual([true, true, true]);
});
