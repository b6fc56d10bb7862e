import { fromHundredPoints, partialDate, type SourceRow, type SourceStatus } from '@anime/domain/imports';
import { toMalId, toTitle, toTotal } from './fields.ts';

/** The text of an `<anime>` element's children, by lower-case name. */
export type MalFields = Map<string, string>;

/** A value that cannot be read without guessing. The message names it. */
export class UnreadableValue extends Error {}

const STATUSES = new Map<string, SourceStatus>([
  ['watching', 'watching'],
  ['currentlywatching', 'watching'],
  ['1', 'watching'],
  ['completed', 'completed'],
  ['2', 'completed'],
  ['onhold', 'paused'],
  ['paused', 'paused'],
  ['3', 'paused'],
  ['dropped', 'dropped'],
  ['4', 'dropped'],
  ['plantowatch', 'planned'],
  ['planned', 'planned'],
  ['6', 'planned'],
  ['rewatching', 'repeating'],
]);

function readNumber(fields: MalFields, name: string, max: number): number {
  const text = fields.get(name) || '0';
  // "1.100" could be eleven hundred or one and a bit.
  const value = /^\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (value <= max) return value;
  throw new UnreadableValue(`${name} deveria ser um número de 0 a ${max}, mas é "${toTitle(text.slice(0, 40))}"`);
}

function readDate(fields: MalFields, name: string): string | null {
  const text = fields.get(name);
  if (!text) return null;
  const parts = /^(\d{4})(?:[-/.](\d{1,2})(?:[-/.](\d{1,2})(?:[T ].*)?)?)?$/.exec(text);
  if (parts) return partialDate(...parts.slice(1).map(Number));
  throw new UnreadableValue(`${name} deveria ser uma data como 2024-12-31, mas é "${toTitle(text.slice(0, 40))}"`);
}

export function toMalRow(fields: MalFields): SourceRow {
  return {
    malId: toMalId(Number(fields.get('series_animedb_id'))),
    title: toTitle(fields.get('series_title')),
    status: STATUSES.get((fields.get('my_status') ?? '').toLowerCase().replace(/[\s_-]/g, '')) ?? 'unknown',
    progress: Math.floor(readNumber(fields, 'my_watched_episodes', 999_999)),
    total: toTotal(Number(fields.get('series_episodes'))),
    score: fromHundredPoints(readNumber(fields, 'my_score', 10) * 10),
    startedAt: readDate(fields, 'my_start_date'),
    finishedAt: readDate(fields, 'my_finish_date'),
    private: fields.get('my_private') === '1',
  };
}
