import { setTimeout as sleep } from 'node:timers/promises';
import { type Db, transact } from '../db/database';
import { lockState } from '../db/server-state';
import { addMasterKey, currentKeyVersion, readMasterKeys } from './master-key';

const BATCH = 500;
/** SQLite has no queue for its lock, so a running server gets its turn only if there are gaps. */
const PAUSE = 20;

const behind = (db: Db, version: number) =>
  db.selectFrom('data_keys').selectAll().where('master_version', '!=', version);

export const isRotationCut = async (db: Db, file: string): Promise<boolean> =>
  Boolean(await behind(db, currentKeyVersion(file)).limit(1).executeTakeFirst());

/** The new key is on disk before any row uses it, so every row opens at any moment. Run again, it finishes a cut rotation. */
export async function rotateMasterKey(db: Db, file: string): Promise<{ version: number; rewrapped: number }> {
  // Under a lock, or two rotations at once could each write a different key under one number.
  const version = await transact(db, async (trx) => {
    await lockState(trx, 'key_rotation', '');
    return (await isRotationCut(trx, file)) ? currentKeyVersion(file) : addMasterKey(file);
  });
  const master = readMasterKeys(file);
  // Downwards, so that the server's own key is first: from then on, an outdated key file stops the start.
  const batch = behind(db, version).orderBy('id', 'desc').limit(BATCH);
  for (let [rewrapped, next] = [0, batch]; ; await sleep(PAUSE)) {
    const rows = (await next.execute()).map(({ id, ...key }) => ({
      id,
      ...master.wrap(id, master.unwrap(id, key)),
    }));
    const last = rows.at(-1);
    if (!last) return { version, rewrapped };
    await transact(db, async (trx) => {
      for (const { id, ...key } of rows)
        await trx.updateTable('data_keys').set(key).where('id', '=', id).execute();
    });
    [rewrapped, next] = [rewrapped + rows.length, batch.where('id', '<', last.id)];
  }
}
