import { ApiError, commonErrors, routes } from '@anime/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sep } from 'node:path';

const rootOf = (path: string): string | undefined => path.split(/[/?]/)[1];
const NOT_PAGES = new Set(['assets', '.well-known', ...Object.values(routes).map((route) => rootOf(route.path))]);

/** Serves the web build, and its page at any address that is not the API's, since the app does its own routing. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isNamedByContent = path.startsWith(`${webDir}${sep}assets${sep}`);
      reply.header('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !NOT_PAGES.has(rootOf(request.url));
    if (!isPage) throw new ApiError(commonErrors.notFound);
    return reply.sendFile('index.html');
  });
}
