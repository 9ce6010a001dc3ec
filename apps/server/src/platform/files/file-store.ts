import type { Readable } from 'node:stream';
import type { Config } from '../../config';
import { createDiskStore } from './disk-store';

/** Bytes that are stored safely but cannot be read until they are published. */
export interface Draft {
  publish(key: string): Promise<void>;
  /** Does nothing once the draft is published. */
  discard(): Promise<void>;
}

/** Holds ciphertext under keys such as `ownerId/documentId`. */
export interface FileStore {
  draft(content: AsyncIterable<Buffer>): Promise<Draft>;
  read(key: string): Readable;
  /** Removes one file, or all of an owner's. */
  remove(keyOrOwnerId: string): Promise<void>;
}

export const openFileStore = async ({ S3_URL, DATA_DIR }: Config): Promise<FileStore> =>
  S3_URL ? (await import('./s3-store')).createS3Store(S3_URL, DATA_DIR) : createDiskStore(DATA_DIR);
