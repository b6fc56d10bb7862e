import {
  airingStatusSchema,
  animeIdSchema,
  castMemberSchema,
  formatSchema,
  genreSchema,
  seasonSchema,
  songSchema,
  sourceMaterialSchema,
} from '@anime/domain/catalog';
import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';
import * as z from 'zod';

export const RECORDS_DIR = join(import.meta.dirname, '../../records');

const writtenSchema = z
  .strictObject({
    titlePt: z.string(),
    aliases: z.array(z.string()),
    format: formatSchema,
    episodes: z.int().min(1).max(9999),
    status: airingStatusSchema,
    duration: z.int().min(1).max(300),
    season: seasonSchema,
    year: z.int().min(1900).max(2100),
    studios: z.array(z.string()),
    source: sourceMaterialSchema,
    genres: z.array(genreSchema),
    prequel: animeIdSchema,
    sequel: animeIdSchema,
    score: z.number().min(1).max(10).multipleOf(0.1),
    cast: z.array(castMemberSchema.strict()),
    soundtrack: z.array(songSchema.strict()),
  })
  .partial()
  .extend({ id: animeIdSchema, title: z.string().min(1), synopsis: z.string().min(250).max(600) });

export type WrittenRecord = z.infer<typeof writtenSchema>;

/** A file named `05000-05999.yaml` holds those ids, in order. */
function readFile(path: string): WrittenRecord[] {
  const { data, error } = z.array(writtenSchema).safeParse(parse(readFileSync(path, 'utf8')));
  if (error) throw new Error(`${path}\n${z.prettifyError(error)}`);
  const [first = 0, last = 0] = basename(path, '.yaml').split('-').map(Number);
  const misplaced = data.find(({ id }, n) => id <= (data[n - 1]?.id ?? first - 1) || id > last);
  if (misplaced) throw new Error(`${path}: id ${misplaced.id} is repeated, out of order or in the wrong file.`);
  return data;
}

export function readWrittenRecords(folder = RECORDS_DIR): WrittenRecord[] {
  return globSync(join(folder, '*.yaml')).sort().flatMap(readFile);
}
