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
  onDamaged?: (error: unknown) => void,
): Promise<RecordOf<Type>[]> {
  if (only?.ids?.length === 0) return [];
  let query = db.selectFrom('records').select(['type', 'id', 'sealed']).where('owner_id', '=', ownerId);
  if (only) query = query.where('type', '=', only.type as RecordType);
  if (only?.ids) query = query.where('id', 'in', only.ids);
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const sealer = await ctx.keys.forOwner(db, ownerId);
  return rows.flatMap((row) => {
    try {
      return [sealer.open<RecordOf<Type>>(bindingOf(row), row.sealed)];
    } catch (error) {
      if (!onDamaged) throw error;
      onDamaged(error);
      return [];
    }
  });
}

export const loadRegister = async (ctx: Context, db: Db, ownerId: string): Promise<Register> =>
  readRegister((await loadRecords(ctx, db, ownerId)) satisfies SyncRecord[]);

/** For a handover, where one damaged record must not cost the heir all the others. */
export async function salvageRegister(
  ctx: Context,
  db: Db,
  ownerId: string,
): Promise<{ register: Register; isIncomplete: boolean }> {
  const errors: unknown[] = [];
  const register = readRegister(
    await loadRecords(ctx, db, ownerId, undefined, (error) => errors.push(error)),
  );
  if (errors.length > 0) ctx.report(errors[0], 'reading a record');
  return { register, isIncomplete: errors.length > 0 };
}
