import { createHash } from 'node:crypto';
import type { announceDocument } from '@organizer/core/api/documents';
import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { limits } from '@organizer/core/limits';
import type { StoredFile } from '@organizer/core/register/document';
import { fileSizeProblem, mimeTypeOf, UNSUPPORTED_FILE } from '@organizer/core/register/file-types';
import { stampAll } from '@organizer/core/sync/stamps';
import { formatFileSize } from '@organizer/core/text/file-size';
import type { z } from 'zod';
import type { Context } from '../platform/context';
import { type Chunk, inChunks, sealChunks } from '../platform/files/sealed-stream';
import { ApiError, fieldError, notFound } from '../platform/http/errors';
import { loadRecords } from '../sync/records';
import { writeRegister } from '../sync/register-writer';
import { fileDraft } from './filing';
import { claimRoom } from './quota';

type Announcement = z.output<typeof announceDocument.schema.body>;

export function checkSize(bytes: number): void {
  const problem = fileSizeProblem(bytes);
  if (problem)
    throw fieldError(
      bytes === 0 ? 400 : 413,
      bytes === 0 ? 'empty_file' : 'file_too_large',
      'sizeBytes',
      problem,
    );
}

function acceptedTypeOf(start: Buffer): string {
  checkSize(start.length);
  const mimeType = mimeTypeOf(start);
  if (!mimeType) throw new ApiError(415, 'unsupported_file', UNSUPPORTED_FILE);
  return mimeType;
}

/** Says whether the file is already there. */
export function announce(
  ctx: Context,
  ownerId: string,
  { id, title, folder, assetId, sizeBytes }: Announcement,
): Promise<boolean> {
  checkSize(sizeBytes);
  return writeRegister(ctx, ctx.db, ownerId, async (register) => {
    const known = await register.find('document', id);
    if (known?.deleted) throw notFound('document');
    if (known?.file) return true;
    if (!known) {
      if (assetId && !(await register.find('asset', assetId)))
        throw fieldError(404, 'not_found', 'assetId', 'That asset was not found.');
      const fields = { title, folder, assetId: assetId ?? null, addedOn: utcDateOf(ctx.clock.now()) };
      // The oldest stamp, so that any edit from a device outranks it.
      const refusal = await register.apply({ type: 'document', id, fields, stamps: stampAll(fields, 0) });
      if (refusal) throw new ApiError(409, refusal.code, refusal.message);
    }
    await claimRoom(ctx, register.trx, { ownerId, documentId: id, bytes: sizeBytes });
    return false;
  });
}

export async function receiveFile(
  ctx: Context,
  ownerId: string,
  id: string,
  body: AsyncIterable<Buffer>,
  expectedSha256?: string | null,
): Promise<StoredFile> {
  const [announced] = await loadRecords(ctx, ctx.db, ownerId, { type: 'document', ids: [id] });
  if (!announced || announced.deleted) throw notFound('document');

  const file: StoredFile = { mimeType: '', sizeBytes: 0 };
  const hash = createHash('sha256');
  async function* inspected(): AsyncGenerator<Chunk> {
    for await (const chunk of inChunks(body)) {
      file.mimeType ||= acceptedTypeOf(Buffer.concat(chunk.pieces));
      for (const piece of chunk.pieces) {
        file.sizeBytes += piece.length;
        hash.update(piece);
      }
      if (file.sizeBytes > limits.fileBytes) {
        throw new ApiError(
          413,
          'file_too_large',
          `This file is over the limit of ${formatFileSize(limits.fileBytes)}.`,
        );
      }
      yield chunk;
    }
  }
  const draft = await ctx.files.draft(sealChunks(await ctx.keys.forOwner(ctx.db, ownerId), id, inspected()));
  const sha256 = hash.digest('hex');
  try {
    if (sha256 !== (expectedSha256 ?? sha256))
      throw new ApiError(400, 'file_damaged', 'This file was damaged on its way.');
    await fileDraft(ctx, ownerId, id, draft, { ...file, sha256 });
    return file;
  } finally {
    await draft.discard();
  }
}
