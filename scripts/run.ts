import { execa, type Options } from 'execa';

/** Runs a program with this terminal, and ends the task with its exit code when it fails. */
export async function run(program: string, args: string[], options: Options = {}): Promise<void> {
  const result = await execa(program, args, { preferLocal: true, stdio: 'inherit', reject: false, ...options });
  if (!result.failed) return;
  console.error(result.shortMessage);
  process.exit(result.exitCode ?? 1);
}
