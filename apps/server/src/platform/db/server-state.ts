import type { Db } from './database';

/** Small facts about the server as a whole, such as when the job last ran. Never anything private. */
export async function readState(db: Db, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('server_state').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

export async function writeState(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Reads a value and holds it until `trx` ends, so that two processes never both act on the old one. */
export async function lockState(trx: Db, name: string, initial: string): Promise<string> {
  const row = await trx
    .insertInto('server_state')
    .values({ name, value: initial })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}

/** Zero if it was never written. */
export const readInstant = async (db: Db, name: string): Promise<number> =>
  Number((await readState(db, name)) ?? 0);
