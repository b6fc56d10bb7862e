import { animeIdSchema } from '@anime/domain/catalog';
import { episodeSchema } from '@anime/domain/list';
import { excerpt } from '@anime/domain/text';

const MAX_TITLE = 300;

/** Converters write what they like where they have no id. */
export const toMalId = (value: unknown): number | null => animeIdSchema.safeParse(value).data ?? null;

export const toTotal = (value: unknown): number | null => episodeSchema.safeParse(value).data ?? null;

export const toTitle = (text: string | null | undefined): string | null =>
  excerpt(
    (text ?? '')
      .slice(0, 2 * MAX_TITLE)
      .toWellFormed()
      .replace(/\p{Cc}/gu, ' '),
    MAX_TITLE,
  ) || null;
