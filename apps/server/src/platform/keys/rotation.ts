import { type Db, transact } from '../db/database';
import { addMasterKey, currentKeyVersion, readMasterKeys } from './master-key';

const BATCH = 500;

/** The new key is on disk before any row uses it, so every row opens at any moment. Run again, it finishes a cut rotation. */
export async function rotateMasterKey(db: Db, file: string): Promise<{ version: number; rewrapped: number }> {
  const behind = (db: Db, version: number) =>
    db.selectFrom('data_keys').selectAll().where('master_version', '!=', version).limit(BATCH).execute();
  const current = currentKeyVersion(file);
  const version = (await behind(db, current)).length > 0 ? current : await addMasterKey(file);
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
