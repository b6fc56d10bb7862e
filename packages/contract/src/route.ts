import type * as z from 'zod';
import type { ErrorKind } from './errors.ts';

/**
 * Who may call a route. Each level includes the next ones: `visitor` is anybody, `account` any session (even a banned
 * one, which may appeal or leave), `member` one that is not banned, and `author` one that is not muted either.
 */
export type Access = 'visitor' | 'account' | 'member' | 'author' | 'staff' | 'moderator';

export interface RateLimit {
  calls: number;
  seconds: number;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is the bytes of a file, sent as `application/octet-stream`. */
  upload?: true;
  /** Replaces the default limit on the size of the body. */
  maxBytes?: number;
  /** Without this or `produces`, the reply is an empty 204. */
  response?: z.ZodType;
  /** The media type of a reply that is a file instead of JSON. */
  produces?: string;
  /** The errors particular to this route. Any route may also give the common ones. */
  errors?: readonly ErrorKind[];
  /** Counted per member, or per network address for a visitor, on top of the overall limit. */
  limit?: RateLimit;
}

export type RouteTable = Record<string, Route>;

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

export type RouteReply<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : undefined;

type Part<Name extends string, Value> = object extends Value ? { [K in Name]?: Value } : { [K in Name]: Value };

/** What a caller sends. Path and query values are given parsed (numbers as numbers); the client writes them out. */
export type RouteInput<R extends Route> = (R extends { params: z.ZodType }
  ? { params: z.output<R['params']> }
  : unknown) &
  (R extends { query: z.ZodType }
    ? Part<'query', { [K in keyof z.input<R['query']>]: z.output<R['query']>[K & keyof z.output<R['query']>] }>
    : unknown) &
  (R extends { body: z.ZodType } ? Part<'body', z.input<R['body']>> : unknown) &
  (R extends { upload: true } ? { body: Blob | ArrayBuffer | Uint8Array } : unknown);

export function fillPath(route: Route, params: object = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(Reflect.get(params, name)));
}
