import { type Register, readRegister } from '@organizer/core/register/register';
import { keyOf, type RecordOf, type RecordType, type SyncRecord } from '@organizer/core/sync/record';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

export const bindingOf = (record: { type: string; id: string }): string => `record/${keyOf(record)}`;

/** Deleted records are included, as the marks that they left. */
export async function loadRecords<Type extends RecordType>(
  ctx: Context,
  db: Db,
  ownerId: string,
  only?: { type: Type; ids?: readonly string[] },
): Promise<RecordOf<Type>[]> {
  if (only?.ids?.length === 0) return [];
  let query = db.selectFrom('records').select(['type', 'id', 'sealed']).where('owner_id', '=', ownerId);
  if (only) query = query.where('type', '=', only.type as RecordType);
  if (only?.ids) query = query.where('id', 'in', only.ids);
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const sealer = await ctx.keys.forOwner(db, ownerId);
  return rows.map((row) => sealer.open(bindingOf(row), row.sealed));
}

export const loadRegister = async (ctx: Context, db: Db, ownerId: string): Promise<Register> =>
  readRegister((await loadRecords(ctx, db, ownerId)) satisfies SyncRecord[]);
