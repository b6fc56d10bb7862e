import { ApiError, importErrors, importRoutes } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import { pageById } from '../../platform/db/paging.ts';
import { toFlag } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { readOwnList, removeImported } from '../list/index.ts';
import { createAnilistReader } from './anilist.ts';
import { writeMalFile } from './mal-export.ts';
import { readMalFile } from './mal-file.ts';
import { createImport, runImport, toJob } from './service.ts';
import { importTables, type ImportRow } from './tables.ts';

export const importsFeature = defineFeature({
  routes: importRoutes,
  tables: importTables,
  start(context) {
    const { db, jobs, catalog, now } = context;
    const readAnilist = createAnilistReader(context);
    jobs.on<{ importId: string }>('import', ({ importId }, stopping) => runImport(context, importId, stopping));
    jobs.every('sweep-previews', DAY, () =>
      db
        .deleteFrom('imports')
        .where('state', '=', 'pending')
        .where('createdAt', '<', now() - DAY)
        .execute(),
    );

    const findOwn = async (userId: string, id: string): Promise<ImportRow> =>
      found(
        await db.selectFrom('imports').selectAll().where('id', '=', id).where('userId', '=', userId).executeTakeFirst(),
      );

    return {
      importFromAnilist: async ({ viewer, body }) =>
        createImport(context, viewer.id, 'anilist', await readAnilist(body.userName)),
      importFromFile: async ({ viewer, body }) => createImport(context, viewer.id, 'file', await readMalFile(body)),
      getImport: async ({ viewer, params }) => toJob(await findOwn(viewer.id, params.id)),

      async confirmImport({ viewer, params: { id }, body }) {
        await db.transaction().execute(async (trx) => {
          const started = await trx
            .updateTable('imports')
            .set({ state: 'running', includeAll: toFlag(!!body.includeAll) })
            .where((row) => row.and({ id, userId: viewer.id, state: 'pending' }))
            .returning('id')
            .executeTakeFirst();
          if (started) await jobs.enqueue(trx, 'import', { importId: id });
        });
        jobs.wake();
        return toJob(await findOwn(viewer.id, id));
      },

      async undoImport({ viewer, params: { id } }) {
        const job = await findOwn(viewer.id, id);
        if (job.state === 'pending' || job.state === 'running') throw new ApiError(importErrors.importNotDone);
        await removeImported(context, viewer.id, id);
        await db.updateTable('imports').set({ state: 'undone' }).where('id', '=', id).execute();
        return toJob({ ...job, state: 'undone' });
      },

      async listImports({ viewer, query }) {
        const page = await pageById(
          db.selectFrom('imports').selectAll().where('userId', '=', viewer.id).where('state', '!=', 'pending'),
          'id',
          query,
        );
        return { ...page, items: page.items.map(toJob) };
      },

      async getReceipt({ viewer, params, query }) {
        const [chunk, next] = await db
          .selectFrom('importChunks')
          .select(['position', 'receipt'])
          .where('importId', '=', (await findOwn(viewer.id, params.id)).id)
          .where('position', '>=', Number(query.cursor ?? 0))
          .where('receipt', 'is not', null)
          .orderBy('position')
          .limit(2)
          .execute();
        return { items: JSON.parse(chunk?.receipt ?? '[]'), nextCursor: next ? String(next.position) : null };
      },

      async exportList({ viewer, reply }) {
        reply.header('content-disposition', 'attachment; filename="minha-lista.xml"');
        return writeMalFile(await readOwnList(context, viewer.id), catalog);
      },
    };
  },
});
