import { createAuthenticator } from './features/accounts/index.ts';
import { features, migrations, privacy } from './features/index.ts';
import { openBus } from './platform/bus/bus.ts';
import type { Assets, Context, Platform } from './platform/context.ts';
import { openEngine } from './platform/db/engines.ts';
import { migrate } from './platform/db/migrate.ts';
import { createJobs } from './platform/jobs.ts';
import { createLimiter, noLimits } from './platform/limiter.ts';
import { createLogger, type Logger } from './platform/log.ts';
import { createMailer } from './platform/mail.ts';
import { openMonitor } from './platform/monitor.ts';
import { createSockets } from './platform/realtime/sockets.ts';
import type { Settings } from './platform/settings.ts';
import { openStorage } from './platform/storage/open-storage.ts';

export interface ContextOptions {
  settings: Settings;
  assets: Assets;
  now?(): number;
  log?: Logger;
}

export interface OpenContext {
  context: Context;
  close(): Promise<void>;
}

/** Everything that the features share, on a migrated database. Nothing listens or runs jobs yet. */
export async function openContext(options: ContextOptions): Promise<OpenContext> {
  const monitor = await openMonitor(options.settings);
  const { settings, assets, now = Date.now, log = createLogger(settings, monitor.report) } = options;
  const engine = openEngine(settings);
  const { db } = engine;
  await migrate(engine, migrations);

  const bus = await openBus(settings.DATABASE_URL, log);
  const jobs = createJobs(db, now, log);
  const authenticate = createAuthenticator(db, now);
  const platform: Platform = {
    settings,
    assets,
    now,
    log,
    db,
    bus,
    jobs,
    authenticate,
    privacy,
    purgeDeleted: engine.purgeDeleted,
    limiter: settings.RATE_LIMITS ? createLimiter(db, jobs, now) : noLimits,
    storage: openStorage(settings),
    sockets: createSockets(authenticate, bus, log),
    moderated: new Map(),
    previews: new Map(),
    mail: createMailer(settings),
  };
  for (const feature of features) Object.assign(platform, await feature.provide?.(platform));

  return {
    context: platform as Context,
    async close() {
      await jobs.stop();
      await bus.close();
      await db.destroy();
      await monitor.close();
    },
  };
}
