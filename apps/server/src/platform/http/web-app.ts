import { ApiError, commonErrors, routes } from '@anime/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { Platform } from '../context.ts';
import { withPreview } from './previews.ts';

const rootOf = (path: string): string | undefined => path.split(/[/?]/)[1];
const NOT_PAGES = new Set(['assets', '.well-known', ...Object.values(routes).map((route) => rootOf(route.path))]);

/** Serves the web build, and its page at any address that is not the API's, since the app does its own routing. */
export async function serveWebApp(
  app: FastifyInstance,
  { assets: { webDir }, previews, settings }: Platform,
): Promise<void> {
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
  app.setNotFoundHandler(async (request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !NOT_PAGES.has(rootOf(request.url));
    if (!isPage) throw new ApiError(commonErrors.notFound);
    const [path = '', root = '', id = ''] = /^\/([\w-]+)\/([\w-]+)/.exec(request.url) ?? [];
    // The app can open without the database, so a preview never holds it back.
    const preview = await previews
      .get(root)?.(id)
      .catch(() => null);
    const html = await readFile(join(webDir, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(preview ? withPreview(html, preview, settings.PUBLIC_URL + path) : html);
  });
}
