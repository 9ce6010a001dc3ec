import { randomBytes } from 'node:crypto';
import { SEAL_OVERHEAD, Sealer } from '../keys/sealer';

// A file is a random salt and then sealed chunks. Each chunk is bound to its place, and the last says that it
// is the last, so that cut, reordered or swapped ciphertext does not open.
const SALT_BYTES = 16;
const CHUNK_BYTES = 2 ** 18;

export interface Chunk {
  /** As they arrived: joining them would cost as much as sealing them. */
  pieces: Buffer[];
  isLast: boolean;
}

/** Regroups a stream into chunks of `size`, after a first chunk of `firstSize`. The last may be shorter. */
export async function* inChunks(
  source: AsyncIterable<Buffer>,
  size = CHUNK_BYTES,
  firstSize = size,
): AsyncGenerator<Chunk> {
  let [held, heldBytes, wanted] = [[] as Buffer[], 0, firstSize];
  for await (let piece of source) {
    for (; heldBytes + piece.length > wanted; [held, heldBytes, wanted] = [[], 0, size]) {
      const end = piece.subarray(0, wanted - heldBytes);
      piece = piece.subarray(end.length);
      yield { pieces: [...held, end], isLast: false };
    }
    held.push(piece);
    heldBytes += piece.length;
  }
  yield { pieces: held, isLast: true };
}

const placeOf = (index: number, isLast: boolean) => `${index}${isLast ? '/last' : ''}`;
const fileSealer = (owner: Sealer, documentId: string, salt: Buffer) =>
  new Sealer(owner.derive(`file/${documentId}`, salt));

export async function* sealChunks(
  owner: Sealer,
  documentId: string,
  chunks: AsyncIterable<Chunk>,
): AsyncGenerator<Buffer> {
  const salt = randomBytes(SALT_BYTES);
  const sealer = fileSealer(owner, documentId, salt);
  let index = 0;
  yield salt;
  for await (const { pieces, isLast } of chunks) yield* sealer.sealPieces(placeOf(index++, isLast), pieces);
}

export async function* openChunks(
  owner: Sealer,
  documentId: string,
  source: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let sealer: Sealer | undefined;
  let index = 0;
  for await (const { pieces, isLast } of inChunks(source, CHUNK_BYTES + SEAL_OVERHEAD, SALT_BYTES)) {
    const bytes = (pieces.length === 1 && pieces[0]) || Buffer.concat(pieces);
    if (sealer) yield sealer.openBytes(placeOf(index++, isLast), bytes);
    else if (isLast) throw new Error('The stored file is cut short');
    else sealer = fileSealer(owner, documentId, bytes);
  }
}
