import { execa } from 'execa';
import { rmSync } from 'node:fs';
import { emailOf, fillCommunity, MEMBER, MODERATOR, SAMPLE_PASSWORD } from './demo-community.ts';

const DATA_DIR = '.data-demo';

/** Starts afresh each time, so that the fictional season airs around today. */
export async function runDemo(serverEntry: string): Promise<void> {
  rmSync(DATA_DIR, { recursive: true, force: true });
  // Nothing else is inherited: the sample must never reach a real database, bucket or mail server.
  const env = {
    DATA_DIR,
    PORT: process.env.PORT,
    CATALOG_SYNC: 'off',
    ANILIST_URL: 'off',
    OPERATOR_NAME: 'Comunidade de exemplo',
  };
  const options = { env, extendEnv: false, stderr: 'inherit', buffer: false } as const;
  const server = execa(process.execPath, [serverEntry, 'start'], { ...options, reject: false });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());
  for await (const line of server) {
    const url = /listening on ([^"]+)/.exec(line)?.[1];
    if (!url) continue;
    await fillCommunity(url, () =>
      execa(process.execPath, [serverEntry, 'grant-role', MODERATOR, 'moderator'], options),
    );
    console.log(`Comunidade de exemplo em ${url}. A senha de todos é ${SAMPLE_PASSWORD}`);
    console.log(`  membro: ${emailOf(MEMBER)}\n  moderador: ${emailOf(MODERATOR)}`);
  }
  process.exitCode = (await server).exitCode;
}
