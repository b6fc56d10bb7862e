import { afterAll, expect, test } from 'vitest';
import { migrations, privacy } from '../../features/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { openEngine } from './engines.ts';
import { migrate } from './migrate.ts';

const server = await startTestServer();
const engine = openEngine(server.context.settings);
afterAll(() => engine.db.destroy().then(server.stop));

const tableNames = async () => (await engine.db.introspection.getTables()).map(({ name }) => name).sort();

test('every table in the database has a privacy policy', async () => {
  expect(await tableNames()).toEqual(Object.keys(privacy).sort());
});

test('a migration that fails halfway leaves nothing behind', async () => {
  async function failing(db) {
    await db.schema.createTable('halfway').addColumn('id', 'text').execute();
    throw new Error('broken');
  }
  await expect(migrate(engine, { ...migrations, '999-failing': failing })).rejects.toThrow('broken');
  expect(await tableNames()).not.toContain('halfway');
});
