// A backup is a .tar.gz. One entry at a time is in memory, and gzip's checksum covers them all.
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { Header, Parser } from 'tar';
import { OperatorError } from '../platform/errors';

export interface Entry {
  path: string;
  bytes: Buffer;
}

const BLOCK = 512;

export function writeArchive(file: string, entries: AsyncIterable<Entry> | Iterable<Entry>): Promise<void> {
  async function* blocks(): AsyncGenerator<Buffer> {
    for await (const { path, bytes } of entries) {
      const header = Buffer.alloc(BLOCK);
      new Header({ path, type: 'File', size: bytes.length, mode: 0o600, mtime: new Date() }).encode(header);
      yield Buffer.concat([header, bytes], BLOCK * (1 + Math.ceil(bytes.length / BLOCK)));
    }
    yield Buffer.alloc(2 * BLOCK);
  }
  // Most of the bytes are PDFs and photos, which no higher level shrinks.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  return pipeline(blocks, gzip, createWriteStream(file, { mode: 0o600, flush: true }));
}

export const damaged = (file: string, cause: string): OperatorError =>
  new OperatorError(`${file} is not a backup, or it is damaged (${cause}). Nothing was restored.`);

/** The entries are known to be intact only once the last has been read. */
export async function* readArchive(file: string): AsyncGenerator<Entry, void> {
  const whole: Entry[] = [];
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      const chunks: Buffer[] = [];
      entry.on('end', () => whole.push({ path: entry.path, bytes: Buffer.concat(chunks) }));
      entry.on('data', (chunk) => chunks.push(chunk));
    },
  });
  try {
    for await (const chunk of pipe(createReadStream(file), createGunzip(), () => undefined)) {
      parser.write(chunk);
      yield* whole.splice(0);
    }
  } catch (error) {
    const { syscall, code, message } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Cannot read ${file} (${code}).`) : damaged(file, message);
  }
}
