import { isBackupRunning } from '../platform/backup/lease';
import type { Context } from '../platform/context';
import { afterCommit, type Db } from '../platform/db/database';

export async function removeDeletedFiles({ db, files }: Context): Promise<void> {
  const removals = await db.selectFrom('file_removals').select('key').execute();
  // Asked second: a backup that starts after this cannot hold any of these.
  if (removals.length === 0 || (await isBackupRunning(db))) return;
  for (const { key } of removals) {
    await files.remove(key);
    await db.deleteFrom('file_removals').where('key', '=', key).execute();
  }
}

/** Removes the files once `trx` commits. If that fails, the job tries again. */
export async function queueRemoval(ctx: Context, trx: Db, keys: string[]): Promise<void> {
  await trx
    .insertInto('file_removals')
    .values(keys.map((key) => ({ key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await afterCommit(trx, () => removeDeletedFiles(ctx).catch((error) => ctx.report(error, 'removing files')));
}
