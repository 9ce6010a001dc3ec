import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';

export const DATABASE_FILE = 'organizer.db';

// SQLite can roll back a schema change, which Kysely does not assume. A crash then leaves no half migration.
class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

export function openSqlite(file: string): Db {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // A deleted owner's wrapped key must not linger in a free page.
  sqlite.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // Taking the write lock at once makes a second process wait its turn, not fail halfway.
    memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return new Kysely({ dialect: new AtomicMigrationsDialect({ database }) });
}
