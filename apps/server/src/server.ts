import type { AddressInfo } from 'node:net';
import { features } from './features/index.ts';
import { openContext, type ContextOptions } from './open-context.ts';
import type { Context } from './platform/context.ts';
import { createHttpApp } from './platform/http/app.ts';
import { localUrl } from './platform/settings.ts';

const STOP_GRACE_MS = 10_000;

export interface RunningServer {
  url: string;
  context: Context;
  /** Lets the requests under way finish, then closes everything. */
  stop(): Promise<void>;
}

export async function startServer(options: ContextOptions): Promise<RunningServer> {
  const { context, close } = await openContext(options);
  const { settings, sockets, jobs } = context;
  const handlers = Object.assign({}, ...features.map((feature) => feature.start(context)));
  const app = await createHttpApp(context, handlers);

  await jobs.start();
  sockets.attach(app.server);
  await app.listen({ port: settings.PORT, host: settings.HOST, backlog: 4096 });
  const url = localUrl(settings.HOST, (app.server.address() as AddressInfo).port);
  if (settings.PUBLIC_URL === localUrl(settings.HOST, 0)) settings.PUBLIC_URL = url;

  return {
    url,
    context,
    async stop() {
      sockets.close();
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
      await app.close();
      clearInterval(sweep);
      clearTimeout(deadline);
      await close();
    },
  };
}
