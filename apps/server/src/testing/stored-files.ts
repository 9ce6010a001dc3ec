import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Context } from '../platform/context';

/** An owner's ciphertext, wherever it is stored. */
export const storedFilesOf = ({ files }: Context, ownerId: string) => ({
  /** Null if there is none. */
  read: (id: string) => buffer(files.read(`${ownerId}/${id}`)).catch(() => null),
  async replace(id: string, bytes: Buffer) {
    const draft = await files.draft(Readable.from([bytes]));
    await draft.publish(`${ownerId}/${id}`).finally(draft.discard);
  },
});
