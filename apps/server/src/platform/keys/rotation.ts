import { type Db, transact } from '../db/database';
import { lockState } from '../db/server-state';
import { addMasterKey, currentKeyVersion, readMasterKeys } from './master-key';

const BATCH = 500;

/** The new key is on disk before any row uses it, so every row opens at any moment. Run again, it finishes a cut rotation. */
export async function rotateMasterKey(db: Db, file: string): Promise<{ version: number; rewrapped: number }> {
  const behind = (db: Db, version: number) =>
    db.selectFrom('data_keys').selectAll().where('master_version', '!=', version).limit(BATCH).execute();
  // Under a lock, or two rotations at once could each write a different key under one number.
  const version = await transact(db, async (trx) => {
    await lockState(trx, 'key_rotation', '');
    const current = currentKeyVersion(file);
    return (await behind(trx, current)).length > 0 ? current : addMasterKey(file);
  });
  const master = readMasterKeys(file);
  for (let rewrapped = 0; ; ) {
    const count = await transact(db, async (trx) => {
      const rows = await behind(trx, version);
      for (const row of rows)
        await trx
          .updateTable('data_keys')
          .set(master.wrap(row.id, master.unwrap(row.id, row)))
          .where('id', '=', row.id)
          .execute();
      return rows.length;
    });
    if (count === 0) return { version, rewrapped };
    rewrapped += count;
  }
}
