import { createHash } from 'node:crypto';
import pg from 'pg';

/** Under `npm run test:cluster`: settings for a PostgreSQL database and an S3 prefix that belong to this folder. Otherwise none. */
export async function sharedStorageFor(folder: string): Promise<{ DATABASE_URL?: string; S3_URL?: string }> {
  const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;
  if (!TEST_DATABASE_URL) return {};
  const name = `test_${createHash('sha256').update(folder).digest('hex').slice(0, 16)}`;
  const exists = await administer('select 1 from pg_database where datname = $1', [name]);
  if (exists.rowCount === 0) await administer(`create database ${name}`);
  return { DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href, S3_URL: `${TEST_S3_URL}/${name}` };
}

export async function administer(statement: string, values?: unknown[]) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}
