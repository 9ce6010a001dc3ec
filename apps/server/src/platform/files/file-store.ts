import type { Readable } from 'node:stream';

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
  /** Clears away the drafts that a crash left behind. */
  sweep(): Promise<void>;
}
