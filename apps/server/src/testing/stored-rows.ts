import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/db/tables/all';

/** Every row and every file of the data folder, as text to search. */
export async function everythingStored({ db, config }: Context): Promise<string> {
  const parts = readdirSync(config.DATA_DIR, { recursive: true, encoding: 'utf8' })
    .map((name) => join(config.DATA_DIR, name))
    .filter((path) => statSync(path).isFile())
    .map((path) => readFileSync(path, 'latin1'));
  for (const { name } of await db.introspection.getTables())
    for (const row of await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute())
      parts.push(Object.values(row).join());
  return parts.join();
}
