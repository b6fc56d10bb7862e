import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
const isNewEnough = major >= 24 || (major === 22 && minor >= 18);

/** @returns {string} the path of a Node 24, fetched from conda-forge on first use */
function provideNode() {
  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'anime-catalog-community', 'node-24');
  const node = join(prefix, 'bin', 'node');
  if (!existsSync(node)) {
    const create = ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge', 'nodejs=24'];
    spawnSync('micromamba', create, { stdio: ['ignore', 2, 2] });
  }
  if (existsSync(node)) return node;
  console.error(
    `O Node ${process.versions.node} é antigo demais. Instale o Node 24, ou ponha o micromamba no PATH para baixá-lo.`,
  );
  process.exit(1);
}

/**
 * Runs `main` when this Node is new enough; otherwise runs the same command line again under Node 24.
 * @param {() => Promise<unknown>} main
 * @returns {Promise<void>}
 */
export async function onSupportedNode(main) {
  if (isNewEnough) {
    await main();
    return;
  }
  const node = provideNode();
  const env = { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH };
  const child = spawn(node, process.argv.slice(1), { stdio: 'inherit', env });
  process.on('SIGINT', () => child.kill('SIGINT'));
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', (code) => process.exit(code ?? 1));
}
