// A backup is gzipped JSON lines: a header, batches of rows with parents first, each media file, and an end mark.
import { createReadStream, createWriteStream } from 'node:fs';
import { link, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { OperatorError } from '../platform/settings.ts';

const pieceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('header'), format: z.literal(1), migrations: z.array(z.string()) }),
  z.object({ type: z.literal('rows'), table: z.string(), rows: z.array(z.record(z.string(), z.unknown())) }),
  z.object({ type: z.literal('file'), key: z.string().regex(/^[\w-]+$/), base64: z.string() }),
  z.object({ type: z.literal('end') }),
]);
export type Piece = z.infer<typeof pieceSchema>;

/** The file appears whole or not at all, and never replaces another. */
export async function writeArchive(path: string, pieces: AsyncIterable<Piece>): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const piece of pieces) yield `${JSON.stringify(piece)}\n`;
  }
  try {
    await pipeline(lines, createGzip(), createWriteStream(partial, { mode: 0o600, flush: true }));
    await link(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Not by readline, which also ends a line at U+2028, and JSON leaves that in members' text. */
export async function* readArchive(path: string): AsyncGenerator<Piece> {
  const unpacked = createGunzip().setEncoding('utf8');
  // A failure also destroys `unpacked`, and is reported from there.
  pipeline(createReadStream(path), unpacked).catch(() => {});
  let unfinished = '';
  try {
    for await (const text of unpacked) {
      const lines = (text as string).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield pieceSchema.parse(JSON.parse(line));
    }
  } catch (cause) {
    throw new OperatorError(`"${path}" não existe, está danificado ou não é um backup desta versão.`, { cause });
  }
}
