import { ApiError, commonErrors, errorBodySchema, invalidInput, type RateLimit, type Route } from '@anime/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { requireAccess, type Viewer } from '../access.ts';
import type { Platform } from '../context.ts';
import type { Call } from '../feature.ts';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export type AnyHandler = (call: Record<keyof Call<Route>, unknown>) => unknown;

const MEMBER_LIMIT: RateLimit = { calls: 1200, seconds: 60 };
/** Mobile carriers put thousands of people behind one address. Members are counted apart, by account. */
const ADDRESS_LIMIT: RateLimit = { calls: 12_000, seconds: 60 };

/** Compiled on first use, so that a start does not pay for the routes that nobody calls. */
function compileLazily(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

function describe(name: string, route: Route): FastifySchema {
  const errors = (route.errors ?? []).map((kind) => `\n- ${kind.status} \`${kind.code}\`: ${kind.message}`);
  const success = route.produces
    ? { 200: { content: { [route.produces]: { schema: z.string() } } } }
    : route.response
      ? { 200: route.response }
      : { 204: z.undefined() };
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${route.access}.${errors.join('')}`,
    security: route.access === 'visitor' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { body: z.unknown(), consumes: ['application/octet-stream'] }),
    response: { ...success, default: errorBodySchema },
  };
}

/** Runs before the body is read, so that a refusal costs little. */
async function admit(request: FastifyRequest, name: string, route: Route, platform: Platform): Promise<void> {
  const token = /^Bearer +(\S+)/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = token ? await platform.authenticate(token) : null;
  const caller = viewer?.id ?? request.ip;
  platform.limiter.take(caller, viewer ? MEMBER_LIMIT : ADDRESS_LIMIT);
  requireAccess(route.access, viewer);
  if (route.limit && route.path.startsWith('/auth/'))
    await platform.limiter.takeShared(`${name} ${caller}`, route.limit);
  else if (route.limit) platform.limiter.take(`${name} ${caller}`, route.limit);
  request.viewer = viewer;
}

export function prepareForRoutes(app: FastifyInstance): void {
  app.decorateRequest('viewer', null);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data) => {
    const result = schema.safeParse(httpPart === 'body' ? (data ?? {}) : data);
    return result.success ? { value: result.data } : { error: invalidInput(result.error.issues) };
  });
  // Parsing the reply strips whatever its schema does not name.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compileLazily(schema);
    return (data) => JSON.stringify(compiled().parse(data));
  });
}

export function mountRoute(
  app: FastifyInstance,
  name: string,
  route: Route,
  handler: AnyHandler,
  platform: Platform,
): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: describe(name, route),
    bodyLimit: route.maxBytes,
    onRequest: (request) => admit(request, name, route, platform),
    async handler(request, reply) {
      const { viewer, params, query, body, ip: address, headers } = request;
      if (route.upload && !Buffer.isBuffer(body)) {
        throw new ApiError(commonErrors.invalidInput, { message: 'Envie o arquivo como application/octet-stream.' });
      }
      reply.header('cache-control', 'no-store');
      const answer = await handler({ viewer, params, query, body, address, userAgent: headers['user-agent'], reply });
      if (route.produces) return reply.type(route.produces).send(answer);
      return route.response ? answer : reply.status(204).send();
    },
  });
}
