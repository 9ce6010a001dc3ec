import { HOUR } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { formatFileSize } from '@organizer/core/text/file-size';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { ApiError } from '../platform/http/errors';

/** An upload that has not finished by then gives its room back. It can still claim it again. */
const RESERVATION_LIFETIME = HOUR;

/** Takes room for a file, or for good once it has a `digest`. Call it with the owner's register locked. */
export async function claimRoom(
  ctx: Context,
  trx: Db,
  file: { ownerId: string; documentId: string; bytes: number; digest?: string },
): Promise<void> {
  const now = ctx.clock.now();
  const { used } = await trx
    .selectFrom('files')
    .select(({ fn }) => fn.sum('bytes').as('used'))
    .where('owner_id', '=', file.ownerId)
    .where('document_id', '!=', file.documentId)
    .where((row) => row('digest', 'is not', null).or('reserved_at', '>', now - RESERVATION_LIFETIME))
    .executeTakeFirstOrThrow();
  if (Number(used) + file.bytes > limits.storageBytes) {
    const message = `Your documents can take up ${formatFileSize(limits.storageBytes)}. Delete some to make room for this one.`;
    throw new ApiError(413, 'storage_full', message);
  }
  const claim = { bytes: file.bytes, digest: file.digest ?? null, reserved_at: now };
  await trx
    .insertInto('files')
    .values({ owner_id: file.ownerId, document_id: file.documentId, ...claim })
    .onConflict((conflict) => conflict.columns(['owner_id', 'document_id']).doUpdateSet(claim))
    .execute();
}

/** Gives the digest of the file that was first to arrive for a reservation, which may be this one. */
export const firstArrival = async (trx: Db, ownerId: string, documentId: string, digest: string) =>
  (
    await trx
      .updateTable('files')
      .set(({ fn, val }) => ({ arriving_digest: fn.coalesce('digest', 'arriving_digest', val(digest)) }))
      .where('owner_id', '=', ownerId)
      .where('document_id', '=', documentId)
      .returning('arriving_digest')
      .executeTakeFirst()
  )?.arriving_digest;

/** After a failed upload. Each attempt reserves its room again. */
export const giveRoomBack = (db: Db, ownerId: string, documentId: string): Promise<unknown> =>
  db
    .deleteFrom('files')
    .where('owner_id', '=', ownerId)
    .where('document_id', '=', documentId)
    .where('digest', 'is', null)
    .execute();

const reservations = (db: Db) => db.deleteFrom('files').where('digest', 'is', null);

export const dropExpiredReservations = ({ db, clock }: Context): Promise<unknown> =>
  reservations(db)
    .where('reserved_at', '<=', clock.now() - RESERVATION_LIFETIME)
    .execute();

/** At the start, for uploads that a crash cut. Where another process may have one in hand, they are left to expire. */
export async function dropCutReservations({ db, config }: Context): Promise<void> {
  if (!config.mayHaveOtherProcesses) await reservations(db).execute();
}
