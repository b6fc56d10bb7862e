import { privacyRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';
import { eraseMember, exportMember, requestDeletion } from './service.ts';
import { deletionTables } from './tables.ts';

export const privacyFeature = defineFeature({
  routes: privacyRoutes,
  tables: deletionTables,
  start(context) {
    context.jobs.on<{ userId: string }>('erase-member', ({ userId }) => eraseMember(context, userId));
    context.jobs.on('purge-deleted', context.purgeDeleted);
    return {
      exportMyData: ({ viewer }) => exportMember(context, viewer.id),
      deleteMe: ({ viewer }) => requestDeletion(context, viewer.id),
    };
  },
});
