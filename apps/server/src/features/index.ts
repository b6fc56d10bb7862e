import type { Routes } from '@anime/contract';
import type { PrivacyRegistry } from '../platform/db/privacy.ts';
import type { Migrations, Tables } from '../platform/db/schema.ts';
import { platformTables } from '../platform/db/tables.ts';
import { accountsFeature } from './accounts/index.ts';
import { adsFeature } from './ads/index.ts';
import { blocksFeature } from './blocks/index.ts';
import { catalogFeature } from './catalog/index.ts';
import { catalogEditorFeature } from './catalog-editor/index.ts';
import { catalogSyncFeature } from './catalog-sync/index.ts';
import { chatFeature } from './chat/index.ts';
import { commentsFeature } from './comments/index.ts';
import { credentialsFeature } from './credentials/index.ts';
import { editorialFeature } from './editorial/index.ts';
import { feedsFeature } from './feeds/index.ts';
import { followsFeature } from './follows/index.ts';
import { guildFeature } from './guild/index.ts';
import { importsFeature } from './imports/index.ts';
import { likesFeature } from './likes/index.ts';
import { listFeature } from './list/index.ts';
import { mediaFeature } from './media/index.ts';
import { moderationFeature } from './moderation/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { operationsFeature } from './operations/index.ts';
import { pollsFeature } from './polls/index.ts';
import { privacyFeature } from './privacy/index.ts';
import { profilesFeature } from './profiles/index.ts';
import { rankingFeature } from './ranking/index.ts';
import { remindersFeature } from './reminders/index.ts';
import { reviewsFeature } from './reviews/index.ts';
import { scheduleFeature } from './schedule/index.ts';
import { sharingFeature } from './sharing/index.ts';
import { tierListsFeature } from './tier-lists/index.ts';
import { xpFeature } from './xp/index.ts';

export const features = [
  accountsFeature,
  adsFeature,
  blocksFeature,
  catalogFeature,
  catalogEditorFeature,
  catalogSyncFeature,
  chatFeature,
  commentsFeature,
  credentialsFeature,
  editorialFeature,
  feedsFeature,
  followsFeature,
  guildFeature,
  importsFeature,
  likesFeature,
  listFeature,
  mediaFeature,
  moderationFeature,
  notificationsFeature,
  operationsFeature,
  pollsFeature,
  privacyFeature,
  profilesFeature,
  rankingFeature,
  remindersFeature,
  reviewsFeature,
  scheduleFeature,
  sharingFeature,
  tierListsFeature,
  xpFeature,
] as const;

const tableSets = [platformTables, ...features.map((feature) => feature.tables)];

export const migrations: Migrations = Object.assign({}, ...tableSets.map((tables) => tables?.migrations));
export const privacy: PrivacyRegistry = Object.assign({}, ...tableSets.map((tables) => tables?.privacy));

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
type None<Missing extends never> = Missing;
type AnyFeature = (typeof features)[number];

/** These stop compiling, and name what is missing, when a route has no handler or a table no privacy policy. */
export type Completeness = [
  None<Exclude<keyof Routes, KeysOf<AnyFeature['routes']>>>,
  None<Exclude<keyof Tables, KeysOf<NonNullable<AnyFeature['tables'] | typeof platformTables>['privacy']>>>,
];
