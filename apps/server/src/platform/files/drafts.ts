import { randomUUID } from 'node:crypto';
import { open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { flushFile, flushingAlong, makeFolder } from './durable';

// A draft is named after its process. In a container every start has the same process id, hence the random part.
const THIS_PROCESS = `${process.pid}_${randomUUID()}`;

async function draftsFolder(dataDir: string): Promise<string> {
  await makeFolder(join(dataDir, 'uploading'));
  return join(dataDir, 'uploading');
}

/** A place for ciphertext that is still arriving. */
export const draftPath = async (dataDir: string): Promise<string> =>
  join(await draftsFolder(dataDir), `${THIS_PROCESS}_${randomUUID()}`);

/** Leaves nothing behind if the content fails to arrive whole. */
export async function writeDraft(
  dataDir: string,
  content: AsyncIterable<Buffer>,
  { flush }: { flush: boolean },
) {
  const path = await draftPath(dataDir);
  const discard = () => rm(path, { force: true });
  try {
    // With room for a few chunks, the next is sealed while the last is written.
    const file = (await open(path, 'wx', 0o600)).createWriteStream({ highWaterMark: 2 ** 19 });
    await pipeline(flush ? flushingAlong(path, content) : content, file);
    if (flush) await flushFile(path);
  } catch (error) {
    await discard();
    throw error;
  }
  return { path, discard };
}

function isOfLiveProcess(draft: string): boolean {
  const pid = Number(draft.split('_')[0]);
  try {
    return pid === process.pid ? draft.startsWith(THIS_PROCESS) : process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Clears away the drafts that a crash left behind. */
export async function sweepDrafts(dataDir: string): Promise<void> {
  const folder = await draftsFolder(dataDir);
  for (const name of await readdir(folder))
    if (!isOfLiveProcess(name)) await rm(join(folder, name), { force: true });
}
