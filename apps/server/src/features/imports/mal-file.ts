import { ApiError, importFileErrors as errors, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@anime/contract';
import type { SourceRow } from '@anime/domain/imports';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { toMalRow, UnreadableValue, type MalFields } from './mal-row.ts';

const MAX_DEPTH = 8;
const MAX_FIELDS = 100;
/** Other requests are answered between slices. */
const SLICE = 64 * 1024;
/** XML forbids them, yet they turn up in the comments of real exports. */
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;

async function unpack(bytes: Buffer): Promise<Buffer> {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  return promisify(gunzip)(bytes, { maxOutputLength: MAX_IMPORT_BYTES }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new ApiError(code === 'ERR_BUFFER_TOO_LARGE' ? errors.fileTooLarge : errors.fileCutOff);
  });
}

function createReader(rows: SourceRow[]): SaxesParser {
  const parser = new SaxesParser();
  const malformed = (detail: string): ApiError =>
    new ApiError(errors.fileMalformed, { message: `O XML tem um erro perto da linha ${parser.line}${detail}.` });
  let fields: MalFields = new Map();
  let [depth, text, hasRoot] = [0, '', false];

  parser.on('error', ({ message }) => {
    throw !hasRoot
      ? new ApiError(errors.notAList)
      : /unclosed|unexpected end/.test(message)
        ? new ApiError(errors.fileCutOff)
        : malformed('');
  });
  parser.on('doctype', (doctype) => {
    if (/<!ENTITY/i.test(doctype)) throw new ApiError(errors.fileHasEntities);
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('opentag', ({ name }) => {
    if (++depth > MAX_DEPTH) throw new ApiError(errors.fileTooDeep);
    if (depth === 1 && name.toLowerCase() !== 'myanimelist') throw new ApiError(errors.notAList);
    if (depth === 2) fields = new Map();
    [hasRoot, text] = [true, ''];
  });
  parser.on('closetag', (tag) => {
    const name = tag.name.toLowerCase();
    if (--depth === 2 && fields.size < MAX_FIELDS) fields.set(name, text.trim());
    if (depth !== 1) return;
    if (name === 'manga' || fields.get('user_export_type') === '2') throw new ApiError(errors.mangaList);
    if (name !== 'anime') return;
    if (rows.length === MAX_IMPORT_ROWS) throw new ApiError(errors.tooManyRows);
    try {
      rows.push(toMalRow(fields));
    } catch (error) {
      throw error instanceof UnreadableValue ? malformed(`: ${error.message}`) : error;
    }
  });
  return parser;
}

export async function readMalFile(bytes: Buffer): Promise<SourceRow[]> {
  const xml = new TextDecoder().decode(await unpack(bytes)).trimStart();
  if (!xml.startsWith('<')) throw new ApiError(errors.notAList);
  const rows: SourceRow[] = [];
  const reader = createReader(rows);
  for (let start = 0; start < xml.length; start += SLICE) {
    reader.write(xml.slice(start, start + SLICE).replace(CONTROL_CHARACTERS, ''));
    await setImmediate();
  }
  reader.close();
  return rows;
}
