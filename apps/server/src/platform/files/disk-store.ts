import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

async function flush(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

// A draft is named after its process. In a container every start has the same process id, hence the random part.
const THIS_PROCESS = `${process.pid}_${randomUUID()}`;

function isOfLiveProcess(draft: string): boolean {
  const pid = Number(draft.split('_')[0]);
  try {
    return pid === process.pid ? draft.startsWith(THIS_PROCESS) : process.kill(pid, 0);
  } catch {
    return false;
  }
}

export function createDiskStore(dataDir: string): FileStore {
  const [storage, drafts] = [join(dataDir, 'storage'), join(dataDir, 'uploading')];
  const makeFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

  return {
    async draft(content) {
      const path = join(drafts, `${THIS_PROCESS}_${randomUUID()}`);
      const discard = () => rm(path, { force: true });
      try {
        await makeFolder(drafts);
        await writeFile(path, content, { mode: 0o600 });
        await flush(path, 'r+');
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        discard,
        async publish(key) {
          const target = join(storage, key);
          await makeFolder(dirname(target));
          await rename(path, target);
          // The new name must reach the disk before the database says so. Windows cannot flush a folder.
          if (process.platform !== 'win32')
            await Promise.all([flush(dirname(target), 'r'), flush(storage, 'r')]);
        },
      };
    },
    read: (key) => createReadStream(join(storage, key), { highWaterMark: 2 ** 18 }),
    remove: (key) => rm(join(storage, key), { recursive: true, force: true }),
    async sweep() {
      await makeFolder(drafts);
      for (const name of await readdir(drafts)) {
        if (!isOfLiveProcess(name)) await rm(join(drafts, name), { force: true });
      }
    },
  };
}
