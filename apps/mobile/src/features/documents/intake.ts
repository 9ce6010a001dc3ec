import { fileSizeProblem, mimeTypeOf, UNSUPPORTED_FILE } from '@organizer/core/register/file-types';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Snapshot } from '../../data/store';
import type { PickedFile } from '../../platform/types';

/** Dropped on the list of documents, and waiting for the upload form to open. */
export const droppedFiles: PickedFile[] = [];

/** The server checks the same, but the owner should not have to wait for an upload to hear it. */
export async function inspect(file: PickedFile): Promise<{ sha256: string } | { problem: string }> {
  const problem = fileSizeProblem(file.sizeBytes);
  if (problem) return { problem };
  const bytes = await file.bytes();
  if (!mimeTypeOf(bytes)) return { problem: UNSUPPORTED_FILE };
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return { sha256: Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('') };
}

export const titleOfSameFile = ({ register, uploads }: Snapshot, sha256: string): string | undefined =>
  [...register.documents.values()].find(({ id, file }) => (file ?? uploads.get(id))?.sha256 === sha256)
    ?.title;
