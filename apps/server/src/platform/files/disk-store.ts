import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDraft } from './drafts';
import { moveDurably } from './durable';
import type { FileStore } from './file-store';

const storedPath = (dataDir: string, key: string): string => join(dataDir, 'storage', key);

export const createDiskStore = (dataDir: string): FileStore => ({
  async draft(content) {
    const { path, discard } = await writeDraft(dataDir, content, { flush: true });
    return { discard, publish: (key) => moveDurably(path, storedPath(dataDir, key)) };
  },
  read: (key) => createReadStream(storedPath(dataDir, key), { highWaterMark: 2 ** 20 }),
  remove: (key) => rm(storedPath(dataDir, key), { recursive: true, force: true }),
});
