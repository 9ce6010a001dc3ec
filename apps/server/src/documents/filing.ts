import type { OwnFile } from '@organizer/core/register/document';
import type { Context } from '../platform/context';
import type { Draft } from '../platform/files/file-store';
import { ApiError, notFound } from '../platform/http/errors';
import { queueReading } from '../reading/readings';
import { writeRegister } from '../sync/register-writer';
import { claimRoom, firstArrival } from './quota';

/** Makes a draft its document's file. Publishing can be slow, so it happens between two short transactions. */
export async function fileDraft(
  ctx: Context,
  ownerId: string,
  id: string,
  draft: Draft,
  file: OwnFile,
): Promise<void> {
  const key = `${ownerId}/${id}`;
  const room = { ownerId, documentId: id, bytes: file.sizeBytes };
  const digest = ctx.keys.digest(`file/${ownerId}`, file.sha256 ?? '');

  const isFiled = await writeRegister(ctx, ctx.db, ownerId, async ({ trx, find }) => {
    const record = await find('document', id);
    if (!record || record.deleted) throw notFound('document');
    if (!record.file) await claimRoom(ctx, trx, room);
    if ((await firstArrival(trx, ownerId, id, digest)) !== digest)
      throw new ApiError(
        409,
        'already_uploaded',
        'This document already has a file. Add the new one as another document.',
      );
    return Boolean(record.file);
  });
  if (isFiled) return;

  await draft.publish(key);

  const wasDeleted = await writeRegister(ctx, ctx.db, ownerId, async ({ trx, find, put }) => {
    const record = await find('document', id);
    if (!record || record.deleted) return true;
    // The same bytes were sent twice at once.
    if (record.file) return false;
    await claimRoom(ctx, trx, { ...room, digest });
    const refusal = await put({ ...record, file });
    if (refusal) throw new ApiError(409, refusal.code, refusal.message);
    await queueReading(ctx, trx, ownerId, id);
    return false;
  });
  if (!wasDeleted) return;
  await ctx.files.remove(key);
  throw notFound('document');
}
