import { randomBytes } from 'node:crypto';
import { newAsset } from '@organizer/core/testing/changes';
import { expect } from 'vitest';
import type { ClientOwner } from '../support/client';

/** Keeps writing until it is stopped or the server is gone, and remembers what was acknowledged. */
export function startLoad(owner: ClientOwner, name = 'Load') {
  const acknowledged = { assets: [] as string[], files: new Map<string, Buffer>() };
  let isRunning = true;
  const repeat = async (write: () => Promise<unknown>) => {
    while (
      isRunning &&
      (await write().then(
        () => true,
        () => false,
      ))
    );
  };
  const push = async () => {
    const asset = newAsset({ name });
    await owner.push(asset);
    acknowledged.assets.push(asset.id);
  };
  const upload = async () => {
    const bytes = Buffer.concat([Buffer.from(`%PDF-1.4 ${name} `), randomBytes(300_000)]);
    acknowledged.files.set(await owner.upload({ title: name }, bytes), bytes);
  };
  const writers = Promise.all([push, push, upload].map(repeat));
  return {
    acknowledged,
    soFar: () => structuredClone(acknowledged),
    async stop() {
      isRunning = false;
      await writers;
      return acknowledged;
    },
  };
}

export async function expectAllThere(
  owner: ClientOwner,
  { assets, files }: ReturnType<typeof startLoad>['acknowledged'],
) {
  const records = await owner.pull();
  expect(assets.filter((id) => !records.has(id))).toEqual([]);
  for (const [id, bytes] of files) expect((await owner.download(id))?.equals(bytes), id).toBe(true);
}
