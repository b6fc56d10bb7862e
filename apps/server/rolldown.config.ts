import { globSync } from 'node:fs';
import { defineConfig } from 'rolldown';
import manifest from '../../package.json' with { type: 'json' };

// Node refuses TypeScript under node_modules, so the released server is a bundle. The package's own dependencies hold
// binaries or assets and stay outside it. Workers are entries beside cli.js, where `runWorker` looks for them.
// Under `npm run dev` the folder is not emptied, since a server is running from it.
export default defineConfig({
  input: ['apps/server/src/cli.ts', ...globSync('apps/server/src/**/*.worker.ts')],
  platform: 'node',
  external: [...Object.keys(manifest.dependencies), 'pg-native', 'bufferutil', 'utf-8-validate'],
  output: { dir: 'dist/server', cleanDir: !process.argv.includes('--watch') },
});
