import { ApiError, mediaErrors, mediaRoutes, mediaUrlOf, pagePaths } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { asMember, toMe, updateUser } from '../accounts/index.ts';
import { normaliseImage } from './images.ts';
import { readImage, setImageUses, sweepImages } from './service.ts';
import { mediaTables } from './tables.ts';

const QUOTA = 1000;

export const mediaFeature = defineFeature({
  routes: mediaRoutes,
  tables: mediaTables,
  start(context) {
    const { db, bus, jobs, storage, moderated, now } = context;
    jobs.every('sweep-images', DAY, () => sweepImages(context));

    moderated.set('image', {
      async find(from, id) {
        const row = await from.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
        return row
          ? {
              authorId: row.userId,
              text: '',
              imageUrl: mediaUrlOf(id),
              path: pagePaths.profile(row.userId),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: hideByFlag('media'),
    });

    return {
      async uploadImage({ viewer, body }) {
        const [id, image] = [newId(), await normaliseImage(body)];
        // The row goes first: a file without one would never be swept or erased.
        await asMember(db, viewer.id, async (trx) => {
          const { count } = await trx
            .selectFrom('media')
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .where('userId', '=', viewer.id)
            .executeTakeFirstOrThrow();
          if (count >= QUOTA) throw new ApiError(mediaErrors.quotaFull);
          await trx.insertInto('media').values({ id, userId: viewer.id, hidden: 0, createdAt: now() }).execute();
        });
        await storage.put(id, image);
        return { url: mediaUrlOf(id) };
      },

      async getImage({ params, reply }) {
        const image = found(await readImage(context, params.id));
        // Short, so that hiding an image takes effect.
        reply.header('cache-control', 'public, max-age=600').header('cross-origin-resource-policy', 'cross-origin');
        return image;
      },

      async setAvatar({ viewer: { id }, body }) {
        const user = await asMember(db, id, (trx) =>
          setImageUses(trx, id, id, [body.url]).then(() => updateUser(trx, id, { avatarUrl: body.url })),
        );
        bus.publish('accountChanged', { userId: id });
        return toMe(user);
      },
    };
  },
});
