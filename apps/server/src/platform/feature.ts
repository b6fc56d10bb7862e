import type { Route, RouteTable } from '@anime/contract';
import type { Command } from 'commander';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import type * as z from 'zod';
import type { Viewer } from './access.ts';
import type { Context, Platform, Provided } from './context.ts';
import type { Tables } from './db/schema.ts';
import type { TableSet } from './db/tables.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A request that has passed the route's access level, limits and schemas. */
export interface Call<R extends Route> {
  viewer: R['access'] extends 'visitor' ? Viewer | null : Viewer;
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: R extends { upload: true } ? Buffer : Parsed<R['body']>;
  /** For rate limiting only: addresses are never stored or logged. */
  address: string;
  userAgent: string | undefined;
  /** For the headers of a file. */
  reply: Pick<FastifyReply, 'header'>;
}

type Answer<R extends Route> = R extends { produces: string }
  ? Buffer | string | Readable
  : R extends { response: z.ZodType }
    ? z.output<R['response']>
    : unknown;

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (call: Call<Table[Name]>) => Answer<Table[Name]> | Promise<Answer<Table[Name]>>;
};

/** Opens the migrated database and the features' state for one command, and closes them after it. */
export type WithContext = (work: (context: Context) => Promise<void>) => Promise<void>;

export interface Feature<Table extends RouteTable = RouteTable, Names extends keyof Tables = never> {
  routes: Table;
  tables?: TableSet<Names>;
  /** Runs before any feature starts. */
  provide?(platform: Platform): Promise<Partial<Provided>>;
  /** Registers the feature's jobs, listeners and moderated kinds, and returns a handler for each of its routes. */
  start(context: Context): Handlers<NoInfer<Table>>;
  commands?(program: Command, withContext: WithContext): void;
}

export function defineFeature<Table extends RouteTable, Names extends keyof Tables = never>(
  feature: Feature<Table, Names>,
): Feature<Table, Names> {
  return feature;
}
