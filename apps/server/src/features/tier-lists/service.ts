import {
  ApiError,
  commonErrors,
  mediaErrors,
  mediaIdOf,
  TIER_LIMITS,
  tierListErrors,
  type TierListInput,
} from '@anime/contract';
import { allItems, animeIdOfRef, sourceOfRef, type Board, type TierItem } from '@anime/domain/tier-lists';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { asMember } from '../accounts/index.ts';
import { setImageUses } from '../media/index.ts';
import type { TierListRow } from './tables.ts';

function toBoard({ catalog }: Context, input: TierListInput): Board {
  const keys = new Set<string>();
  let covers: Set<string | null> | undefined;

  function toItem({ key, label, ref, imageUrl }: TierListInput['tray'][number]): TierItem {
    const item = { key: key && !keys.has(key) ? key : newId(), ref: ref ?? undefined };
    keys.add(item.key);
    if (sourceOfRef(item.ref)) return { ...item, label: '' };
    if (
      !imageUrl ||
      mediaIdOf(imageUrl) ||
      (covers ??= new Set(catalog.titles.map(({ coverUrl }) => coverUrl))).has(imageUrl)
    ) {
      return { ...item, label, imageUrl: imageUrl || undefined };
    }
    // The catalog may have changed a title's cover since the device saw it.
    const current = catalog.get(animeIdOfRef(item.ref) ?? 0)?.coverUrl;
    if (!current) throw new ApiError({ ...mediaErrors.foreignImage, field: 'imageUrl' });
    return { ...item, label, imageUrl: current };
  }

  return {
    tiers: input.tiers.map(({ label, items }) => ({ label, items: items.map(toItem) })),
    tray: input.tray.map(toItem),
  };
}

export async function saveTierList(
  context: Context,
  userId: string,
  id: string,
  input: TierListInput,
): Promise<TierListRow> {
  const { db, bus, now } = context;
  const board = toBoard(context, input);
  const row = await asMember(db, userId, async (trx) => {
    const before = await trx.selectFrom('tierLists').selectAll().where('id', '=', id).executeTakeFirst();
    if (before && before.userId !== userId) throw new ApiError(commonErrors.notFound);
    if (before?.state === 'published' && input.autosave) return before;
    const owned = before ? [] : await trx.selectFrom('tierLists').select('id').where('userId', '=', userId).execute();
    if (owned.length >= TIER_LIMITS.lists) throw new ApiError(tierListErrors.tooManyTierLists);

    const { title, subject, state } = input;
    const changes = {
      title,
      subject,
      state,
      board: JSON.stringify(board),
      updatedAt: now(),
      publishedId: before?.publishedId ?? (state === 'published' ? newId() : null),
    };
    await setImageUses(
      trx,
      `tierlist ${id}`,
      userId,
      allItems(board).map(({ imageUrl }) => imageUrl),
    );
    const write = before
      ? trx.updateTable('tierLists').set(changes).where('id', '=', id).returningAll()
      : trx
          .insertInto('tierLists')
          .values({ ...changes, id, userId, hidden: 0, likes: 0 })
          .returningAll();
    return write.executeTakeFirstOrThrow();
  });
  if (row.state === 'published') bus.publishLocally('memberActed', { userId });
  return row;
}
