import { ApiError, mediaErrors, mediaIdOf } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { isVisibleAuthor } from '../accounts/index.ts';

/** Long enough for a draft on a device that stays offline for a while. */
const UNUSED_FOR = 7 * DAY;

/**
 * Records which images something shows, so that they are not swept. New ones must be the member's own: an image that
 * somebody else could embed would outlive the wish of whoever uploaded it.
 */
export async function setImageUses(
  trx: Db,
  usedBy: string,
  userId: string,
  urls: (string | null | undefined)[],
): Promise<void> {
  const wanted = [...new Set(urls.flatMap((url) => mediaIdOf(url) ?? []))];
  const previous = await trx.deleteFrom('mediaUses').where('usedBy', '=', usedBy).returning('mediaId').execute();
  if (wanted.length === 0) return;
  const stored = await trx.selectFrom('media').select(['id', 'userId']).where('id', 'in', wanted).execute();
  if (stored.some((image) => image.userId !== userId && !previous.some(({ mediaId }) => mediaId === image.id)))
    throw new ApiError(mediaErrors.foreignImage);
  // One that was swept is let through and shows as text, so that an old draft still saves.
  if (stored.length > 0)
    await trx
      .insertInto('mediaUses')
      .values(stored.map(({ id }) => ({ usedBy, mediaId: id })))
      .execute();
}

/** Null for one that is hidden, swept, or a deleted member's. */
export async function readImage({ db, storage }: Context, id: string): Promise<Buffer | null> {
  const image = await db
    .selectFrom('media')
    .select('id')
    .where('id', '=', id)
    .where('hidden', '=', 0)
    .where(isVisibleAuthor('media.userId', null))
    .executeTakeFirst();
  return image ? storage.get(id) : null;
}

export async function sweepImages({ db, storage, now }: Context): Promise<void> {
  const swept = await db
    .selectFrom('media')
    .select('id')
    .where('createdAt', '<', now() - UNUSED_FOR)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('mediaUses').select('mediaId').whereRef('mediaId', '=', 'media.id'))),
    )
    .execute();
  for (const { id } of swept) {
    await storage.remove(id);
    await db.deleteFrom('media').where('id', '=', id).execute();
  }
}
