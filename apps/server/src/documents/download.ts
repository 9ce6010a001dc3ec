import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { StoredFile } from '@organizer/core/register/document';
import { fileExtensions } from '@organizer/core/register/file-types';
import type { FastifyReply } from 'fastify';
import { distinctPaths, fileNameOf } from '../platform/archive/file-names';
import type { ZipEntry } from '../platform/archive/zip';
import type { Context } from '../platform/context';
import { openChunks } from '../platform/files/sealed-stream';
import { sendAttachment } from '../platform/http/attachment';

export type Downloadable = StoredFile & { id: string; title: string };

const nameOf = ({ title, mimeType }: Downloadable) => fileNameOf(title, fileExtensions[mimeType] ?? 'bin');

export async function readerOf(ctx: Context, ownerId: string, id: string): Promise<() => Readable> {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  // The file is opened by the first read, so one that nobody reads can neither stay open nor fail unheard.
  async function* chunks() {
    yield* openChunks(sealer, id, ctx.files.read(`${ownerId}/${id}`));
  }
  return () => Readable.from(chunks(), { objectMode: false });
}

/** Reads the file through once first, so that no part of a damaged one is served. */
export async function verifiedReaderOf(ctx: Context, ownerId: string, id: string): Promise<() => Readable> {
  const open = await readerOf(ctx, ownerId, id);
  await finished(open().resume());
  return open;
}

export async function sendDocument(
  ctx: Context,
  reply: FastifyReply,
  ownerId: string,
  document: Downloadable,
): Promise<FastifyReply> {
  const open = await verifiedReaderOf(ctx, ownerId, document.id);
  return sendAttachment(reply, { ...document, name: nameOf(document), content: open() });
}

const DAMAGED = Buffer.from(
  'This document is damaged or missing on the server. Ask whoever runs it to restore it from a backup.\r\n',
);

/** One entry for each document. A damaged one becomes a note, so that it does not cost the reader all the others. */
export async function documentEntries<Document extends Downloadable>(
  ctx: Context,
  ownerId: string,
  documents: readonly Document[],
  folderOf: (document: Document) => string,
): Promise<ZipEntry[]> {
  const distinct = distinctPaths();
  const entries: ZipEntry[] = [];
  for (const document of documents) {
    const path = distinct(`${folderOf(document)}/${nameOf(document)}`);
    const open = await verifiedReaderOf(ctx, ownerId, document.id).catch((error) =>
      ctx.report(error, 'reading a document'),
    );
    entries.push(
      typeof open === 'function'
        ? { path, sizeBytes: document.sizeBytes, open }
        : { path: `${path} (damaged).txt`, bytes: DAMAGED },
    );
  }
  return entries;
}
