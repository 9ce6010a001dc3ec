import { MINUTE } from '@organizer/core/dates/instant';
import { type Db, transact } from '../db/database';
import { lockState, readInstant, writeState } from '../db/server-state';
import { OperatorError } from '../operator-error';

const LEASE = 3 * MINUTE;
const NAME = 'backup_runs_until';

/** While it does, deleted files stay, as its copy of the database may still name them. */
export const isBackupRunning = async (db: Db): Promise<boolean> => (await readInstant(db, NAME)) > Date.now();

export const endLease = (db: Db): Promise<void> => writeState(db, NAME, '0');

/** One backup at a time. The lease of one that was killed runs out. */
export async function underLease<T>(db: Db, work: () => Promise<T>): Promise<T> {
  const renew = (db: Db) => writeState(db, NAME, String(Date.now() + LEASE));
  await transact(db, async (trx) => {
    if (Number(await lockState(trx, NAME, '0')) > Date.now())
      throw new OperatorError(
        'Another backup is running, or was cut short just now. Try again in three minutes.',
      );
    await renew(trx);
  });
  const timer = setInterval(() => renew(db).catch(() => {}), MINUTE);
  return work().finally(() => {
    clearInterval(timer);
    return endLease(db);
  });
}
