import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const CLI = join(import.meta.dirname, '../../../../dist/server/cli.js');

type Environment = Record<string, string | undefined>;

/** Runs a command of the built server to its end. */
export function runCommand(env: Environment, ...args: string[]): Promise<{ failed: boolean; output: string }> {
  return new Promise((resolve) =>
    execFile(process.execPath, [CLI, ...args], { env }, (error, out, err) =>
      resolve({ failed: !!error, output: out + err }),
    ),
  );
}

/** The built server in a process of its own. */
export async function startProcess(env: Environment) {
  const child = spawn(process.execPath, [CLI, 'start'], {
    env: { ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (lines) => {
      const address = /listening on ([^"]+)/.exec((log += lines))?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start.\n${log}`)));
  });
  return {
    url,
    pid: child.pid!,
    log: () => log,
    /** Gives the exit code. */
    async end(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
