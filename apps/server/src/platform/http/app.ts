import { routes, type Route } from '@anime/contract';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import ptBR from 'zod/v4/locales/pt-BR.js';
import type { Platform } from '../context.ts';
import { createErrorHandler } from './errors.ts';
import { mountRoute, prepareForRoutes, type AnyHandler } from './mount.ts';
import { securityHeaders } from './security.ts';
import { serveWebApp } from './web-app.ts';

const DEFAULT_BODY_BYTES = 128 * 1024;

// For the faults that no schema words by itself, such as a wrong type.
z.config(ptBR());

function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label a call without a body as JSON too.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
}

export async function createHttpApp(
  platform: Platform,
  handlers: Record<string, AnyHandler>,
): Promise<FastifyInstance> {
  const { settings, log } = platform;
  const errorHandler = createErrorHandler(log);
  const app = Fastify({
    bodyLimit: DEFAULT_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    requestTimeout: 120_000,
    forceCloseConnections: 'idle',
    return503OnClosing: false,
    frameworkErrors: errorHandler,
  });
  app.setErrorHandler(errorHandler);
  acceptBodies(app);
  prepareForRoutes(app);
  await app.register(helmet, securityHeaders(settings));
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Anime Catalog Community', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  if (settings.METRICS_PORT) await (await import('./metrics.ts')).serveMetrics(app, settings.METRICS_PORT);
  if (log.isLevelEnabled('debug')) {
    // The pattern, not the address: addresses can hold secrets and what people searched for.
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'answered'),
    );
  }

  for (const [name, route] of Object.entries<Route>(routes)) {
    const handler = handlers[name];
    if (!handler) throw new Error(`No feature handles the route ${name}.`);
    mountRoute(app, name, route, handler, platform);
  }
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await serveWebApp(app, platform);
  return app;
}
