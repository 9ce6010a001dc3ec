import { mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

export const makeFolder = (path: string): Promise<unknown> => mkdir(path, { recursive: true, mode: 0o700 });

export async function flushFile(path: string, flags: 'r' | 'r+' = 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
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
