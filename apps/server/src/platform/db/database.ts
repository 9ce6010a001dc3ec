import { DEFAULT_MIGRATION_TABLE, type Kysely, Migrator, sql } from 'kysely';
import { OperatorError } from '../operator-error';
import { migrations } from './migrations/all';
import type { Tables } from './tables/all';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** Gives the number of migrations that the data has had. */
export async function checkIsNotNewer(db: Db): Promise<number> {
  const hasHistory = (await db.introspection.getTables({ withInternalKyselyTables: true })).some(
    ({ name }) => name === DEFAULT_MIGRATION_TABLE,
  );
  const { rows: done } = hasHistory
    ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db)
    : { rows: [] };
  if (done.some(({ name }) => !(name in migrations)))
    throw new OperatorError(
      'This data was written by a newer version. Install that version, or restore a backup from before it.',
    );
  return done.length;
}

/** `beforeChanging` runs first if there is data that a migration is about to change. */
export async function migrate(db: Db, beforeChanging?: () => Promise<unknown>): Promise<void> {
  const done = await checkIsNotNewer(db);
  if (done === Object.keys(migrations).length) return;
  if (done > 0) await beforeChanging?.();
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}

/** PostgreSQL ends one of two transactions that wait for each other. SQLite has one writer, and never does. */
const DEADLOCK = '40P01';
const MAX_TRIES = 5;

type FollowUp = () => unknown;
const followUpsOf = new WeakMap<Db, FollowUp[]>();

/** Runs `work` in a transaction, or as part of `db` if that already is one. It may be run again after a rollback. */
export async function transact<T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> {
  if (db.isTransaction) return work(db);
  for (let tries = 1; ; tries++) {
    const followUps: FollowUp[] = [];
    const outcome = await db
      .transaction()
      .execute(async (trx) => {
        followUpsOf.set(trx, followUps);
        return { result: await work(trx) };
      })
      .catch((error) => (error?.code === DEADLOCK && tries < MAX_TRIES ? null : Promise.reject(error)));
    if (!outcome) continue;
    for (const followUp of followUps) await followUp();
    return outcome.result;
  }
}

/** For effects outside the database, which must not happen if the transaction is rolled back. */
export async function afterCommit(db: Db, followUp: FollowUp): Promise<void> {
  const followUps = followUpsOf.get(db);
  if (followUps) followUps.push(followUp);
  else if (db.isTransaction) throw new Error('Open the transaction with transact()');
  else await followUp();
}
