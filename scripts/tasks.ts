import { globSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { buildStale } from './build.ts';
import { run } from './run.ts';

const SERVER_ENTRY = 'dist/server/cli.js';

const buildAll = (): Promise<void> => buildStale('catalog', 'server', 'web');

/** Runs the built command in this process, so that signals and the exit code are its own. */
async function runCommand(args: string[]): Promise<void> {
  process.argv = [process.execPath, SERVER_ENTRY, ...args];
  await import(pathToFileURL(SERVER_ENTRY).href);
}

const tasks: Record<string, (args: string[]) => Promise<void>> = {
  build: buildAll,

  async start(args) {
    await buildAll();
    await runCommand(['start', ...args]);
  },

  async cli(args) {
    await (args[0] === 'start' ? buildAll() : buildStale('catalog', 'server'));
    await runCommand(args);
  },

  async demo() {
    await buildAll();
    await (await import('./demo.ts')).runDemo(SERVER_ENTRY);
  },

  async dev() {
    await buildStale('catalog', 'server');
    await Promise.all([
      run('rolldown', ['--config', 'apps/server/rolldown.config.ts', '--watch']),
      run('node', ['--watch', SERVER_ENTRY, 'start']),
      run('vite', [], { cwd: 'apps/app' }),
    ]);
  },

  async test() {
    await buildStale('catalog', 'server');
    await run('jest', ['--forceExit', '--projects', 'packages/domain', 'apps/app']);
    await run('vitest', ['run', '--project', 'packages', '--project', 'sqlite']);
  },

  async 'test:full'(args) {
    if (!args.includes('--only-added')) await runTask('test', []);
    await buildAll();
    await run('jest', ['--forceExit', '--config', 'apps/app/jest.android.config.js']);
    await run('vitest', ['run', '--project', 'postgres']);
    await run('playwright', ['test'], { cwd: 'e2e' });
    await run('node', ['scripts/check-package.ts']);
    await run('node', ['scripts/check-native.ts']);
  },

  async bench(args) {
    await buildAll();
    await run('node', ['bench/main.ts', ...args]);
  },

  async 'check:data'([folder]) {
    if (!folder) throw new Error('Usage: npm run check:data -- FOLDER');
    await buildStale('catalog');
    await run('vitest', ['run', '--project', 'data'], { env: { CHECK_DATA: folder } });
  },

  async check() {
    await buildStale('catalog');
    for (const project of ['tsconfig.json', 'apps/app/tsconfig.json', 'apps/app/tsconfig.web.json']) {
      await run('tsc', ['--project', project]);
    }
    await run('eslint', ['--max-warnings', '0', '.']);
    await run('depcruise', ['apps/app/src', 'apps/server/src', ...globSync('packages/*/src')]);
    await run('prettier', ['--check', '--log-level', 'warn', '.']);
  },
};

export async function runTask(name: string, args: string[]): Promise<void> {
  const task = tasks[name];
  if (!task) throw new Error(`Unknown task "${name}". Tasks: ${Object.keys(tasks).join(', ')}.`);
  await task(args);
}
