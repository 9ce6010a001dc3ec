import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../../config';
import { listBackups } from '../backup/layout';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { DATABASE_FILE } from './sqlite';

export const MOVED_FILE = `${DATABASE_FILE}.moved`;

async function troubleOf(
  { DATA_DIR, DATABASE_URL, BACKUP_DIR, MASTER_KEY_FILE }: Config,
  mayCreate: boolean,
): Promise<string | undefined> {
  const has = (name: string) => existsSync(join(DATA_DIR, name));
  const database = statSync(join(DATA_DIR, DATABASE_FILE), { throwIfNoEntry: false });
  // What root wrote, the server's own user could no longer read.
  if (process.getuid?.() === 0 && database?.uid)
    return `The data belongs to the user with id ${database.uid}. Run this as that user, and not as root.`;
  if (DATABASE_URL)
    return (
      database && `DATABASE_URL is set, but the data is in ${DATA_DIR}. Run "asset-organizer move" first.`
    );
  if (database?.size) return undefined;
  if (has(MOVED_FILE)) return 'This data was moved to PostgreSQL. Set DATABASE_URL.';
  if (has('storage') || (await listBackups(BACKUP_DIR)).length > 0)
    return `There is no database in ${DATA_DIR}, but there are files or backups of one. Correct DATA_DIR, or run "asset-organizer restore ${BACKUP_DIR}" with the key at ${MASTER_KEY_FILE}. To start anew, use empty folders.`;
  if (!mayCreate) return `There is no data in ${DATA_DIR}. Use the same settings as the server.`;
}

/** An empty database where data is expected would look healthy, hand nothing over, and in time push out the backups. */
export async function checkDataFolder(config: Config, mayCreate: boolean): Promise<void> {
  const trouble = await troubleOf(config, mayCreate);
  if (trouble) throw new OperatorError(trouble);
}

/** The same for PostgreSQL, where a mistyped name leads to another database. */
export async function checkIsNotNew(db: Db, { DATA_DIR }: Config, mayCreate: boolean): Promise<void> {
  if ((await db.introspection.getTables()).some(({ name }) => name === 'data_keys')) return;
  if (!mayCreate)
    throw new OperatorError('DATABASE_URL names an empty database. Use the same settings as the server.');
  if ([MOVED_FILE, 'storage'].some((name) => existsSync(join(DATA_DIR, name))))
    throw new OperatorError(
      `DATABASE_URL names an empty database, but ${DATA_DIR} shows that there was data. Correct it, or use an empty folder to start anew.`,
    );
}
