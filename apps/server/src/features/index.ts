import type { Routes } from '@anime/contract';
import type { PrivacyRegistry } from '../platform/db/privacy.ts';
import type { Migrations, Tables } from '../platform/db/schema.ts';
import { platformTables } from '../platform/db/tables.ts';
import { accountsFeature } from './accounts/index.ts';
import { catalogFeature } from './catalog/index.ts';
import { listFeature } from './list/index.ts';
import { operationsFeature } from './operations/index.ts';
import { xpFeature } from './xp/index.ts';

export const features = [accountsFeature, catalogFeature, listFeature, operationsFeature, xpFeature] as const;

const tableSets = [platformTables, ...features.map((feature) => feature.tables)];

export const migrations: Migrations = Object.assign({}, ...tableSets.map((tables) => tables?.migrations));
export const privacy: PrivacyRegistry = Object.assign({}, ...tableSets.map((tables) => tables?.privacy));

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
type None<Missing extends never> = Missing;
type AnyFeature = (typeof features)[number];

/** These stop compiling, and name what is missing, when a route has no handler or a table no privacy policy. */
export type Completeness = [
  None<Exclude<keyof Routes, KeysOf<AnyFeature['routes']>>>,
  None<Exclude<keyof Tables, KeysOf<NonNullable<AnyFeature['tables'] | typeof platformTables>['privacy']>>>,
];
