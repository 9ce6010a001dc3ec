import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { lockRegister } from '../sync/register-rows';
import { bytesOf, emptyVolume, type Volume, volumeIn } from './volume';

/** The documents that it still held are read again. */
const discard = (ctx: Context, db: Db, ownerId: string, number: number) =>
  transact(db, async (trx) => {
    await lockRegister(ctx, trx, { ownerId });
    await trx
      .deleteFrom('catalog_volumes')
      .where('owner_id', '=', ownerId)
      .where('number', '=', number)
      .execute();
    const entries = await trx
      .deleteFrom('catalog_entries')
      .where('owner_id', '=', ownerId)
      .where('volume', '=', number)
      .returning('document_id')
      .execute();
    const requeue = trx
      .updateTable('readings')
      .set({ due_at: ctx.clock.now(), attempts: 0 })
      .where('owner_id', '=', ownerId);
    for (const { document_id } of entries) await requeue.where('document_id', '=', document_id).execute();
  });

/** An owner's volumes, which are stored only sealed. They are changed only while the owner's register is locked. */
export async function shelfOf(ctx: Context, db: Db, ownerId: string) {
  const sealer = await ctx.keys.forOwner(db, ownerId);
  const volumes = db.selectFrom('catalog_volumes').where('owner_id', '=', ownerId);
  return {
    numbers: (await volumes.select('number').orderBy('number').execute()).map(({ number }) => number),
    async open(number: number): Promise<Volume> {
      const row = await volumes.select('sealed').where('number', '=', number).executeTakeFirst();
      try {
        if (row) return volumeIn(sealer.openBytes(`catalog/${number}`, row.sealed));
      } catch (error) {
        // Or it would fail every push that deletes one of its documents, and so all edits that wait behind.
        ctx.report(error, 'opening the search index');
        await discard(ctx, db, ownerId, number);
      }
      return emptyVolume;
    },
    async store(number: number, volume: Volume): Promise<void> {
      if (volume.documents.length === 0) return discard(ctx, db, ownerId, number);
      const sealed = sealer.sealBytes(`catalog/${number}`, bytesOf(volume));
      await db
        .insertInto('catalog_volumes')
        .values({ owner_id: ownerId, number, sealed })
        .onConflict((conflict) => conflict.columns(['owner_id', 'number']).doUpdateSet({ sealed }))
        .execute();
    },
  };
}
