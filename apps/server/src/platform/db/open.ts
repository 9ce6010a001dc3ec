import { join } from 'node:path';
import type { Config } from '../../config';
import { OperatorError } from '../operator-error';
import { checkDataFolder, checkIsNotNew } from './data-folder';
import { type Db, migrate } from './database';
import { DATABASE_FILE, openSqlite } from './sqlite';

export async function openDatabase(config: Config, { mayCreate }: { mayCreate: boolean }): Promise<Db> {
  await checkDataFolder(config, mayCreate);
  const { DATABASE_URL, DATA_DIR } = config;
  const db = DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : openSqlite(join(DATA_DIR, DATABASE_FILE));
  try {
    if (DATABASE_URL) await checkIsNotNew(db, config, mayCreate);
    await migrate(
      db,
      DATABASE_URL
        ? undefined
        : async () => (await import('../backup/back-up')).backUp(db, config, Date.now()),
    );
    return db;
  } catch (error) {
    await db.destroy();
    const { code, message } = error as NodeJS.ErrnoException;
    throw code && !(error instanceof OperatorError)
      ? new OperatorError(`The database could not be opened or brought up to date: ${message || code}`)
      : error;
  }
}
