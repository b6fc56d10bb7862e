import type { Authenticate } from './access.ts';
import type { Bus } from './bus/bus.ts';
import type { Engine } from './db/engines.ts';
import type { PrivacyRegistry } from './db/privacy.ts';
import type { Db } from './db/schema.ts';
import type { Previews } from './http/previews.ts';
import type { Mailer } from './mail.ts';
import type { Jobs } from './jobs.ts';
import type { Limiter } from './limiter.ts';
import type { Logger } from './log.ts';
import type { ModeratedKinds } from './moderated.ts';
import type { Sockets } from './realtime/sockets.ts';
import type { Settings } from './settings.ts';
import type { Storage } from './storage/storage.ts';

/** The folders that the build makes. */
export interface Assets {
  webDir: string;
  catalogDir: string;
}

export interface Platform {
  settings: Settings;
  assets: Assets;
  log: Logger;
  /** Epoch milliseconds. The only clock that features read, so that tests can move it. */
  now(): number;
  db: Db;
  purgeDeleted: Engine['purgeDeleted'];
  bus: Bus;
  jobs: Jobs;
  limiter: Limiter;
  storage: Storage;
  sockets: Sockets;
  authenticate: Authenticate;
  privacy: PrivacyRegistry;
  /** A feature registers its kinds of content here when it starts. */
  moderated: ModeratedKinds;
  previews: Previews;
  mail: Mailer;
}

/** State that one feature keeps for all. It adds the field by declaration merging and fills it in `provide`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Provided {}

/** What a feature gets. A function that needs less takes a `Pick` of it. */
export interface Context extends Platform, Provided {}
