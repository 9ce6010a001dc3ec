import { createReadStream, existsSync, statSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../../config';
import { checkIsNotNewer } from '../db/database';
import { writeState } from '../db/server-state';
import { DATABASE_FILE, openSqlite } from '../db/sqlite';
import { flushFile, makeFolder, moveDurably } from '../files/durable';
import { openFileStore } from '../files/file-store';
import { openKeys } from '../keys/keys';
import { OperatorError } from '../operator-error';
import { markRestored } from '../restored';
import { hashOfFile, listBackups, MANIFEST, newestBackup, pooledPath, readManifest } from './layout';
import { endLease } from './lease';

async function newestIn(folder: string): Promise<string> {
  const [newest, newestSoFar = newest] = [
    (await listBackups(folder)).at(-1),
    await newestBackup(folder, Date.now()),
  ];
  if (!newest) throw new OperatorError(`There is no backup in ${folder}.`);
  if (newest !== newestSoFar)
    throw new OperatorError(
      `${newest} is dated in the future, so a clock was wrong. Name the backup that you want.`,
    );
  return newest;
}

/** `source` is one backup, or a folder of them, of which the newest is taken. The database arrives last, so a cut restore can be run again. */
export async function restore(config: Config, source: string) {
  const target = join(config.DATA_DIR, DATABASE_FILE);
  if (statSync(target, { throwIfNoEntry: false })?.size)
    throw new OperatorError(
      `${config.DATA_DIR} already holds data. Stop the server and move that folder aside, or set DATA_DIR to an empty one.`,
    );
  const backup = existsSync(join(source, MANIFEST)) ? source : await newestIn(source);
  const manifest = await readManifest(backup);
  const pool = pooledPath(dirname(backup), '');
  if (Object.keys(manifest.files).length > 0 && !existsSync(pool))
    throw new OperatorError(
      `The documents of this backup belong in ${pool}, which is missing. Copy the whole folder of backups.`,
    );

  const draft = join(config.DATA_DIR, 'restoring');
  await rm(draft, { recursive: true, force: true });
  await makeFolder(draft);
  const database = join(draft, DATABASE_FILE);
  await copyFile(join(backup, DATABASE_FILE), database).catch(() => {});
  if ((await hashOfFile(database)) !== manifest.database)
    throw new OperatorError(`The database in ${backup} is damaged. Name an earlier backup.`);
  const db = openSqlite(database);
  try {
    // It is not migrated here, so that the version which made the backup can start on it too.
    await checkIsNotNewer(db);
    await openKeys(db, config.MASTER_KEY_FILE);
    await endLease(db);
    await writeState(db, 'backup_tried_at', '0');
    await markRestored(db, config);
  } finally {
    await db.destroy();
  }

  const [store, lacking] = [await openFileStore(config), [...manifest.lacking]];
  for (const [key, { sha256 }] of Object.entries(manifest.files)) {
    const pooled = pooledPath(dirname(backup), sha256);
    if ((await hashOfFile(pooled)) !== sha256) {
      lacking.push(key);
      continue;
    }
    const file = await store.draft(createReadStream(pooled));
    await file.publish(key).finally(file.discard);
  }
  await flushFile(database);
  for (const leftOver of ['-wal', '-shm']) await rm(target + leftOver, { force: true });
  await moveDurably(database, target);
  await rm(draft, { recursive: true });
  return { backup, manifest, lacking };
}
