import { type Kysely, Migrator } from 'kysely';
import { migrations } from './migrations/all';
import type { Tables } from './tables/all';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

type FollowUp = () => unknown;
const followUpsOf = new WeakMap<Db, FollowUp[]>();

/** Runs `work` in a transaction, or as part of `db` if that already is one. */
export async function transact<T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> {
  if (db.isTransaction) return work(db);
  const followUps: FollowUp[] = [];
  const result = await db.transaction().execute((trx) => {
    followUpsOf.set(trx, followUps);
    return work(trx);
  });
  for (const followUp of followUps) await followUp();
  return result;
}

/** For effects outside the database, which must not happen if the transaction is rolled back. */
export async function afterCommit(db: Db, followUp: FollowUp): Promise<void> {
  const followUps = followUpsOf.get(db);
  if (followUps) followUps.push(followUp);
  else if (db.isTransaction) throw new Error('Open the transaction with transact()');
  else await followUp();
}
