import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

export async function findSecondAddress(ctx: Context, db: Db, ownerId: string) {
  const row = await db
    .selectFrom('second_addresses')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  if (!row) return undefined;
  const email = (await ctx.keys.forOwner(db, ownerId)).open<string>(`second-address/${row.id}`, row.sealed);
  return { id: row.id, email, isVerified: row.verified_at !== null };
}

export const deleteSecondAddress = (db: Db, ownerId: string): Promise<unknown> =>
  db.deleteFrom('second_addresses').where('owner_id', '=', ownerId).execute();

/** Under a new id, so that a link to an earlier address cannot confirm this one. */
export async function storeSecondAddress(
  ctx: Context,
  trx: Db,
  ownerId: string,
  email: string,
): Promise<void> {
  const id = randomUUID();
  const sealed = (await ctx.keys.forOwner(trx, ownerId)).seal(`second-address/${id}`, email);
  await deleteSecondAddress(trx, ownerId);
  await trx.insertInto('second_addresses').values({ id, owner_id: ownerId, sealed }).execute();
}
