import { mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

export const makeFolder = (path: string): Promise<unknown> => mkdir(path, { recursive: true, mode: 0o700 });

export async function flushFile(path: string, flags: 'r' | 'r+' = 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

const FLUSH_EVERY_BYTES = 2 ** 22;

/** Passes on what is being written to `path`, and keeps the disk busy meanwhile, so that the last flush is short. */
export async function* flushingAlong(path: string, content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let [flushes, unflushed] = [Promise.resolve(), 0];
  for await (const piece of content) {
    yield piece;
    unflushed += piece.length;
    if (unflushed < FLUSH_EVERY_BYTES) continue;
    [flushes, unflushed] = [flushes.then(() => flushFile(path)), 0];
    // Thrown below, unless the writing fails first.
    flushes.catch(() => {});
  }
  await flushes;
}

/** Moves something that is already flushed, and returns once its new name is on disk too. Windows cannot flush a folder. */
export async function moveDurably(from: string, to: string): Promise<void> {
  const isNewFolder = await makeFolder(dirname(to));
  await rename(from, to);
  if (process.platform === 'win32') return;
  await Promise.all(
    [dirname(to), ...(isNewFolder ? [dirname(dirname(to))] : [])].map((folder) => flushFile(folder, 'r')),
  );
}
