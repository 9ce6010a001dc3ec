import { createReadStream, existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@organizer/core/dates/instant';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Config } from '../../config';
import type { Db } from '../db/database';
import { writeState } from '../db/server-state';
import { DATABASE_FILE, openSqlite } from '../db/sqlite';
import { flushFile, makeFolder, moveDurably } from '../files/durable';
import { type FileStore, openFileStore } from '../files/file-store';
import { openChunks } from '../files/sealed-stream';
import { type Keys, openKeys } from '../keys/keys';
import { OperatorError } from '../operator-error';
import {
  hashOf,
  hashOfFile,
  listBackups,
  MANIFEST,
  type Manifest,
  nameOfBackup,
  newestManifest,
  pooledPath,
  readManifest,
} from './layout';
import { underLease } from './lease';

/** Each day one in this many of the files copied earlier is checked again, so that a rotting disk shows within a month. */
const RECHECK_EVERY = 30;

async function copyDatabase(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { readonly: true });
  try {
    // An open read keeps the copy on one moment. Without it, every write would make it start over.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to, { progress: () => 10_000 });
  } finally {
    source.close();
  }
}

/** Gives the hash of the copy, or null if the stored file is missing or does not open. */
async function copyFile(
  files: FileStore,
  keys: Keys,
  copy: Db,
  { owner_id, document_id }: { owner_id: string; document_id: string },
  draft: string,
  backupDir: string,
) {
  const scratch = join(draft, 'file');
  const source = files.read(`${owner_id}/${document_id}`);
  let isUnreadable = false;
  source.on('error', () => {
    isUnreadable = true;
  });
  await writeFile(scratch, source, { mode: 0o600 }).catch((error) =>
    isUnreadable ? undefined : Promise.reject(error),
  );
  const opens = () =>
    keys
      .forOwner(copy, owner_id)
      .then((sealer) => hashOf(openChunks(sealer, document_id, createReadStream(scratch))))
      .catch(() => null);
  const hash = !isUnreadable && (await opens()) && (await hashOfFile(scratch));
  if (!hash) return rm(scratch, { force: true }).then(() => null);
  await flushFile(scratch);
  await moveDurably(scratch, pooledPath(backupDir, hash));
  return hash;
}

async function copyFiles(copy: Db, config: Config, draft: string, now: number) {
  const { BACKUP_DIR } = config;
  const [keys, store] = [await openKeys(copy, config.MASTER_KEY_FILE), await openFileStore(config)];
  const earlier = (await newestManifest(BACKUP_DIR, now))?.files;
  const isStillGood = async (hash: string) =>
    Number.parseInt(hash.slice(0, 6), 16) % RECHECK_EVERY === Math.floor(now / DAY) % RECHECK_EVERY
      ? (await hashOfFile(pooledPath(BACKUP_DIR, hash))) === hash
      : existsSync(pooledPath(BACKUP_DIR, hash));

  const result = { files: {} as Manifest['files'], lacking: [] as string[], copied: 0 };
  for (const file of await copy.selectFrom('files').selectAll().where('digest', 'is not', null).execute()) {
    const key = `${file.owner_id}/${file.document_id}`;
    const known = earlier?.[key];
    // A stored file never changes. Only after a restore can its key be used again, and then with a new time.
    const isKept = known?.reservedAt === file.reserved_at && (await isStillGood(known.sha256));
    const sha256 = isKept ? known.sha256 : await copyFile(store, keys, copy, file, draft, BACKUP_DIR);
    if (sha256) result.files[key] = { sha256, reservedAt: file.reserved_at };
    else result.lacking.push(key);
    if (sha256 && !isKept) result.copied++;
  }
  return result;
}

/** The newest three always stay, so that a server that was off for long does not drop all that it had. */
async function prune({ BACKUP_DIR, BACKUP_DAYS }: Config, now: number): Promise<void> {
  const oldest = join(BACKUP_DIR, nameOfBackup(now - BACKUP_DAYS * DAY));
  for (const backup of (await listBackups(BACKUP_DIR)).slice(0, -3))
    if (BACKUP_DAYS > 0 && backup < oldest) await rm(backup, { recursive: true });
  const needed = new Set<string>();
  for (const backup of await listBackups(BACKUP_DIR)) {
    const manifest = await readManifest(backup).catch(() => null);
    // Nobody can tell which files that one needs.
    if (!manifest) return;
    for (const { sha256 } of Object.values(manifest.files)) needed.add(sha256);
  }
  for (const hash of await readdir(pooledPath(BACKUP_DIR, '')).catch(() => []))
    if (/^[0-9a-f]{64}$/.test(hash) && !needed.has(hash)) await rm(pooledPath(BACKUP_DIR, hash));
}

/** Works beside a running server, and on the schema of any earlier version. */
export const backUp = (db: Db, config: Config, now: number) =>
  underLease(db, async () => {
    await writeState(db, 'backup_tried_at', String(now));
    const [draft, folder] = [
      join(config.BACKUP_DIR, 'unfinished'),
      join(config.BACKUP_DIR, nameOfBackup(now)),
    ];
    const database = join(draft, DATABASE_FILE);
    await rm(draft, { recursive: true, force: true });
    await makeFolder(draft);
    await copyDatabase(join(config.DATA_DIR, DATABASE_FILE), database);

    const copy = openSqlite(database);
    const { copied, ...files } = await (async () => {
      const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(copy);
      if (rows[0]?.integrity_check !== 'ok')
        throw new OperatorError(
          `The database is damaged, so no backup was made: ${rows[0]?.integrity_check}`,
        );
      return copyFiles(copy, config, draft, now);
    })().finally(() => copy.destroy());

    const manifest: Manifest = {
      format: 1,
      createdAt: now,
      database: await hashOf(createReadStream(database)),
      ...files,
    };
    await writeFile(join(draft, MANIFEST), JSON.stringify(manifest));
    await Promise.all([database, join(draft, MANIFEST)].map((path) => flushFile(path)));
    await moveDurably(draft, folder);
    await prune(config, now);
    return { folder, copied, manifest };
  });
