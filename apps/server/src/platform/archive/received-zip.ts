import { createCipheriv, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { type Entry, fromRandomAccessReader, RandomAccessReader, type ZipFile } from 'yauzl';
import type { Context } from '../context';
import { draftPath } from '../files/drafts';

const BLOCK = 16;

/** In counter mode a stream can be decrypted from any place. */
function cipherAt(key: Buffer, position: number) {
  const counter = Buffer.alloc(BLOCK);
  counter.writeBigUInt64BE(BigInt(Math.floor(position / BLOCK)), 8);
  const cipher = createCipheriv('aes-256-ctr', key, counter);
  cipher.update(Buffer.alloc(position % BLOCK));
  return cipher;
}

export type ZipFiles = Map<string, { sizeBytes: number; open(): Promise<Readable> }>;

export class NotAZip extends Error {}

async function filesOf(reader: RandomAccessReader, size: number, maxEntries: number): Promise<ZipFiles> {
  const zip = await promisify<RandomAccessReader, number, object, ZipFile>(fromRandomAccessReader)(
    reader,
    size,
    { autoClose: false, lazyEntries: true },
  );
  if (zip.entryCount > maxEntries) throw new Error('too many files');
  const files: ZipFiles = new Map();
  await new Promise((done, failed) => {
    zip.on('end', done).on('error', failed);
    zip.on('entry', (entry: Entry) => {
      files.set(entry.fileName.normalize(), {
        sizeBytes: entry.uncompressedSize,
        open: () => promisify<Entry, Readable>(zip.openReadStream).call(zip, entry),
      });
      zip.readEntry();
    });
    zip.readEntry();
  });
  return files;
}

/** A ZIP is read from its end, so it must first lie on disk. It does so under a key that is only ever in memory. */
export async function withReceivedZip<T>(
  ctx: Context,
  body: AsyncIterable<Buffer>,
  maxEntries: number,
  work: (files: ZipFiles) => Promise<T>,
): Promise<T> {
  const [path, key] = [await draftPath(ctx.config.DATA_DIR), randomBytes(32)];
  const reader = Object.assign(new (RandomAccessReader as unknown as new () => RandomAccessReader)(), {
    _readStreamForRange: (start: number, end: number) =>
      createReadStream(path, { start, end: end - 1 }).compose(cipherAt(key, start)),
  });
  try {
    await pipeline(body, cipherAt(key, 0), createWriteStream(path, { mode: 0o600 }));
    const files = await filesOf(reader, (await stat(path)).size, maxEntries).catch((cause) =>
      Promise.reject(new NotAZip('Not a ZIP', { cause })),
    );
    return await work(files);
  } finally {
    await rm(path, { force: true });
  }
}
