import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../../config';
import { OperatorError } from '../operator-error';
import { type Db, migrate } from './database';
import { DATABASE_FILE, openSqlite } from './sqlite';

export const MOVED_FILE = `${DATABASE_FILE}.moved`;

/** An empty database where data is expected would look healthy, and hand nothing over. */
function checkEngine({ DATA_DIR, DATABASE_URL }: Config): void {
  const has = (name: string) => existsSync(join(DATA_DIR, name));
  if (DATABASE_URL && has(DATABASE_FILE))
    throw new OperatorError(
      `DATABASE_URL is set, but the data is in ${DATA_DIR}. Run "asset-organizer move" first.`,
    );
  if (!DATABASE_URL && has(MOVED_FILE) && !has(DATABASE_FILE))
    throw new OperatorError('This data was moved to PostgreSQL. Set DATABASE_URL.');
}

export async function openDatabase(config: Config): Promise<Db> {
  checkEngine(config);
  const { DATABASE_URL, DATA_DIR } = config;
  const db = DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : openSqlite(join(DATA_DIR, DATABASE_FILE));
  try {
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
