import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';

/** On a loopback port of their own, so that no proxy rule is needed to keep them from the public. */
export async function serveMetrics(app: FastifyInstance, port: number): Promise<void> {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode: status, elapsedTime }) =>
    durations.observe({ method, route: routeOptions.url ?? 'page', status }, elapsedTime / 1000),
  );

  const server = createServer(async (_, response) =>
    response.setHeader('content-type', register.contentType).end(await register.metrics()),
  );
  app.addHook('onClose', async () => void server.close());
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
