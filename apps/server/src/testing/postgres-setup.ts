import { startPostgres } from './postgres.ts';

/** Gives the suite a cluster, unless TEST_POSTGRES_URL names one. */
export async function setup(): Promise<(() => void) | undefined> {
  if (process.env.TEST_POSTGRES_URL) return undefined;
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
