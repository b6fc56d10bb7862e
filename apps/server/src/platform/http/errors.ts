import { ApiError, commonErrors } from '@anime/contract';
import { formatNumber } from '@anime/domain/text';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { classifyFailure } from '../db/engines.ts';
import type { Logger } from '../log.ts';

const MB = 1024 * 1024;

/** The value, or a 404 when there is none. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new ApiError(commonErrors.notFound);
  return value;
}

/** What the caller is told of any failure. An unexpected one is logged, and its text stays on the server. */
export function toApiError(error: unknown, log: Logger, where: object): ApiError {
  if (error instanceof ApiError) return error;
  log.error({ err: error, ...where }, 'call failed');
  return new ApiError(commonErrors[(error instanceof Error && classifyFailure(error)) || 'internal']);
}

/** Fastify's own refusals, which come before a route's schemas, in Portuguese. */
function describeRefusal(status: number, request: FastifyRequest): ApiError {
  if (status === 413) {
    const bytes = request.routeOptions.bodyLimit;
    const limit = bytes >= MB ? `${formatNumber(bytes / MB)} MB` : `${formatNumber(bytes / 1024)} KB`;
    return new ApiError(commonErrors.tooLarge, { message: `O conteúdo enviado passa do limite de ${limit}.` });
  }
  if (status === 404) return new ApiError(commonErrors.notFound);
  const message =
    status === 415
      ? 'Envie JSON como application/json, ou um arquivo como application/octet-stream.'
      : 'O endereço ou o JSON da requisição está malformado.';
  return new ApiError({ ...commonErrors.invalidInput, status, message, field: 'body' });
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (cause, request, reply) => {
    const status = cause instanceof ApiError ? undefined : cause.statusCode;
    const error =
      status && status < 500
        ? describeRefusal(status, request)
        : toApiError(cause, log, { method: request.method, route: request.routeOptions.url });
    if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
    reply.header('cache-control', 'no-store').removeHeader('content-disposition');
    reply.status(error.status).type('application/json').send(JSON.stringify(error.toBody()));
  };
}
