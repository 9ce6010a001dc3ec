import { SECOND } from '@organizer/core/dates/instant';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './database';

export function openPostgres(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  // Every bigint here is an instant or a count, far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    // Frees the locks of a process whose machine vanished without closing its connections.
    idle_in_transaction_session_timeout: 300 * SECOND,
  });
  // A broken connection is dropped from the pool, and the query that meets one reports it.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
