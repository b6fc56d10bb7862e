import { accountRoutes } from './features/accounts.ts';
import { catalogRoutes } from './features/catalog.ts';
import { listRoutes } from './features/list.ts';
import { operationRoutes } from './features/operations.ts';

/** Every route of the API, by a name that is unique across features. */
export const routes = {
  ...accountRoutes,
  ...catalogRoutes,
  ...listRoutes,
  ...operationRoutes,
};

export type Routes = typeof routes;
