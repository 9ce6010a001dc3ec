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
