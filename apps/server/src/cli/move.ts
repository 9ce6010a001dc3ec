import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { countOf } from '@organizer/core/text/count';
import { sql } from 'kysely';
import type { Config } from '../config';
import { hashOf } from '../platform/backup/layout';
import { MOVED_FILE } from '../platform/db/data-folder';
import { type Db, migrate, transact } from '../platform/db/database';
import { openDatabase } from '../platform/db/open';
import { openPostgres } from '../platform/db/postgres';
import { DATABASE_FILE } from '../platform/db/sqlite';
import type { Tables } from '../platform/db/tables/all';
import { createDiskStore } from '../platform/files/disk-store';
import { openFileStore } from '../platform/files/file-store';
import { noteStore, storeKindOf, storeTrouble } from '../platform/files/right-store';
import { OperatorError } from '../platform/operator-error';

const BATCH = 200;
/** Other tables refer to these. */
const PARENTS = ['owners', 'contacts', 'files'];

type Row = Record<string, unknown>;

/** Both engines number their rows, which pages any table without knowing its key. */
async function* batchesOf(db: Db, table: string, rowNumber: 'rowid' | 'ctid'): AsyncGenerator<Row[]> {
  for (let after: unknown = rowNumber === 'rowid' ? 0 : '(0,0)'; ; ) {
    const place = sql.ref(rowNumber);
    const { rows } =
      await sql<Row>`select ${place} as place, * from ${sql.table(table)} where ${place} > ${after} order by ${place} limit ${BATCH}`.execute(
        db,
      );
    if (rows.length === 0) return;
    after = rows.at(-1)?.place;
    yield rows.map(({ place, ...row }) => row);
  }
}

/** The same for the same rows in any order. */
async function fingerprintOf(batches: AsyncIterable<Row[]>): Promise<bigint> {
  let sum = 0n;
  for await (const rows of batches) {
    for (const row of rows) {
      const hash = createHash('sha256');
      for (const [name, value] of Object.entries(row))
        hash.update(`\0${name}\0`).update(Buffer.isBuffer(value) ? value : JSON.stringify(value));
      sum += BigInt(`0x${hash.digest('hex')}`);
    }
  }
  return sum;
}

async function moveFiles(source: Db, config: Config): Promise<void> {
  const [from, to] = [createDiskStore(config.DATA_DIR), await openFileStore(config)];
  const trouble = await storeTrouble(to);
  if (trouble) throw new OperatorError(trouble);
  const files = await source
    .selectFrom('files')
    .select(['owner_id', 'document_id'])
    .where('digest', 'is not', null)
    .execute();
  for (const key of files.map(({ owner_id, document_id }) => `${owner_id}/${document_id}`)) {
    const hash = await hashOf(from.read(key)).catch(() =>
      Promise.reject(new OperatorError(`The file ${key} cannot be read. Run "asset-organizer doctor".`)),
    );
    const draft = await to.draft(from.read(key));
    await draft.publish(key).finally(draft.discard);
    if ((await hashOf(to.read(key))) !== hash)
      throw new OperatorError(`The copy of ${key} differs from the file. Nothing was switched over.`);
  }
  console.log(`Copied and verified ${countOf(files.length, 'file')}.`);
}

const moveRows = (source: Db, target: Db) =>
  transact(target, async (trx) => {
    if (await trx.selectFrom('data_keys').select('id').executeTakeFirst())
      throw new OperatorError('The PostgreSQL database is already in use. Give an empty one.');
    await trx.deleteFrom('server_state').execute();
    const tables = new Set([...PARENTS, ...(await source.introspection.getTables()).map(({ name }) => name)]);
    for (const table of tables) {
      for await (const rows of batchesOf(source, table, 'rowid'))
        await trx
          .insertInto(table as keyof Tables)
          .values(rows)
          .execute();
      if (
        (await fingerprintOf(batchesOf(source, table, 'rowid'))) !==
        (await fingerprintOf(batchesOf(trx, table, 'ctid')))
      )
        throw new OperatorError(`The copy of the table ${table} differs from it. Nothing was switched over.`);
    }
    console.log(`Copied and verified ${countOf(tables.size, 'table')}.`);
  });

/** Fails while a server has the database open, and keeps one from opening it meanwhile. */
async function lockSqlite(db: Db): Promise<void> {
  await sql`pragma locking_mode = exclusive`.execute(db);
  await transact(db, async () => {}).catch(() => Promise.reject(new OperatorError('Stop the server first.')));
}

export async function move(config: Config): Promise<void> {
  const { DATA_DIR, DATABASE_URL, S3_URL } = config;
  const isOnSqlite = existsSync(join(DATA_DIR, DATABASE_FILE));
  const source = await openDatabase(isOnSqlite ? { ...config, DATABASE_URL: undefined } : config, {
    mayCreate: false,
  });
  const target = isOnSqlite && DATABASE_URL ? openPostgres(DATABASE_URL) : undefined;
  const movesFiles = Boolean(S3_URL) && (await storeKindOf(source)) === 'disk';
  try {
    if (!target && !movesFiles)
      throw new OperatorError(
        'There is nothing to move. Set DATABASE_URL, S3_URL or both to where the data in DATA_DIR should go.',
      );
    if (isOnSqlite) await lockSqlite(source);
    if (movesFiles) await moveFiles(source, config);
    if (target) await migrate(target).then(() => moveRows(source, target));
    if (movesFiles) await noteStore(target ?? source, config);
  } finally {
    await Promise.all([source.destroy(), target?.destroy()]);
  }
  // Renamed, so that nobody starts a second server on it by mistake, which would release on its own.
  if (target) await rename(join(DATA_DIR, DATABASE_FILE), join(DATA_DIR, MOVED_FILE));
  const unused = [target && MOVED_FILE, movesFiles && 'storage/'].filter(Boolean).join(' and ');
  console.log(
    `Start the server with these settings. Once all is well, you can delete ${unused} in ${DATA_DIR}. Keep the rest.`,
  );
}
