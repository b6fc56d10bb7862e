import { accountRoutes } from './features/accounts.ts';
import { adRoutes } from './features/ads.ts';
import { blockRoutes } from './features/blocks.ts';
import { catalogRoutes } from './features/catalog.ts';
import { catalogEditorRoutes } from './features/catalog-editor.ts';
import { chatRoutes } from './features/chat.ts';
import { commentRoutes } from './features/comments.ts';
import { credentialRoutes } from './features/credentials.ts';
import { editorialRoutes } from './features/editorial.ts';
import { feedRoutes } from './features/feeds.ts';
import { followRoutes } from './features/follows.ts';
import { guildRoutes } from './features/guild.ts';
import { importRoutes } from './features/imports.ts';
import { listRoutes } from './features/list.ts';
import { mediaRoutes } from './features/media.ts';
import { moderationRoutes } from './features/moderation.ts';
import { notificationRoutes } from './features/notifications.ts';
import { operationRoutes } from './features/operations.ts';
import { pollRoutes } from './features/polls.ts';
import { privacyRoutes } from './features/privacy.ts';
import { profileRoutes } from './features/profiles.ts';
import { rankingRoutes } from './features/ranking.ts';
import { reminderRoutes } from './features/reminders.ts';
import { reviewRoutes } from './features/reviews.ts';
import { scheduleRoutes } from './features/schedule.ts';
import { sharingRoutes } from './features/sharing.ts';
import { tierListRoutes } from './features/tier-lists.ts';

/** Every route of the API, by a name that is unique across features. */
export const routes = {
  ...accountRoutes,
  ...adRoutes,
  ...blockRoutes,
  ...catalogRoutes,
  ...catalogEditorRoutes,
  ...chatRoutes,
  ...commentRoutes,
  ...credentialRoutes,
  ...editorialRoutes,
  ...feedRoutes,
  ...followRoutes,
  ...guildRoutes,
  ...importRoutes,
  ...listRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...operationRoutes,
  ...pollRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...rankingRoutes,
  ...reminderRoutes,
  ...reviewRoutes,
  ...scheduleRoutes,
  ...sharingRoutes,
  ...tierListRoutes,
};

export type Routes = typeof routes;
