import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { StoredFile } from '@organizer/core/register/document';
import { fileExtensions } from '@organizer/core/register/file-types';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Context } from '../platform/context';
import { openChunks } from '../platform/files/sealed-stream';

export async function sendDocument(
  ctx: Context,
  reply: FastifyReply,
  ownerId: string,
  { id, title, mimeType, sizeBytes }: StoredFile & { id: string; title: string },
): Promise<FastifyReply> {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const plain = () =>
    Readable.from(openChunks(sealer, id, ctx.files.read(`${ownerId}/${id}`)), { objectMode: false });
  // Read through once first, so that no part of a damaged file is served.
  await finished(plain().resume());

  const extension = `.${fileExtensions[mimeType]}`;
  const name =
    title.replace(/[\\/:*?"<>|]/g, '-') + (title.toLowerCase().endsWith(extension) ? '' : extension);
  return reply
    .type(mimeType)
    .header('content-length', sizeBytes)
    .header('content-disposition', contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') }))
    .send(plain());
}
