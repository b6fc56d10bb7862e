import { createHash } from 'node:crypto';
import { cpSync, existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { run } from './run.ts';

interface Step {
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

const SNAPSHOT = 'packages/catalog/snapshot';
const SHARED_INPUTS = ['package-lock.json', 'packages/{domain,contract}/src/**'];

const steps = {
  catalog: {
    inputs: [
      'package-lock.json',
      'packages/catalog/{src,records,synced}/**',
      'packages/domain/src/{catalog,schedule,search,text}/**',
    ],
    output: SNAPSHOT,
    build: () => run('node', ['packages/catalog/src/build-snapshot.ts', SNAPSHOT]),
  },
  server: {
    inputs: [...SHARED_INPUTS, 'apps/server/{src/**,*.ts}', 'packages/catalog/{src,snapshot}/**'],
    output: 'dist/server',
    async build(): Promise<void> {
      await run('rolldown', ['--config', 'apps/server/rolldown.config.ts']);
      rmSync('dist/catalog', { recursive: true, force: true });
      cpSync(SNAPSHOT, 'dist/catalog', { recursive: true });
    },
  },
  web: {
    inputs: [...SHARED_INPUTS, 'apps/app/{src/**,web/**,*.mts,*.json}', `${SNAPSHOT}/**`],
    output: 'dist/web',
    async build(): Promise<void> {
      await run('vite', ['build', '--logLevel', 'warn'], { cwd: 'apps/app' });
      for (const path of globSync('dist/web/assets/*.{js,css}'))
        writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
    },
  },
} satisfies Record<string, Step>;

export type StepName = keyof typeof steps;

function fingerprint(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const path of globSync(patterns, { exclude: ['**/*.test.*', '**/testing'] }).sort()) {
    const file = statSync(path);
    if (file.isFile()) hash.update(`${path} ${file.size} ${file.mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Builds the named steps, in order, skipping those whose inputs have not changed. */
export async function buildStale(...names: StepName[]): Promise<void> {
  mkdirSync('.cache/build', { recursive: true });
  for (const name of names) {
    const step: Step = steps[name];
    const stamp = `.cache/build/${name}`;
    const current = fingerprint(step.inputs);
    if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
    console.error(`Building ${name}…`);
    rmSync(stamp, { force: true });
    await step.build();
    writeFileSync(stamp, current);
  }
}
