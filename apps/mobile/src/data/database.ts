import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Run in order. A released step never changes. */
const migrations = [
  `create table records (key text primary key, json text not null);
   create table changes (key text primary key, json text not null);
   create table uploads (key text primary key, json text not null);
   create table settings (key text primary key, json text not null);`,
  // The server's remembered answers, which lack newer fields. They are fetched again.
  `delete from settings where key like '/%';`,
];

const tables = ['records', 'changes', 'uploads', 'settings'] as const;
export type Table = (typeof tables)[number];

/** Rows to store by key. Undefined deletes one. */
export type Writes = Partial<Record<Table, [key: string, value: unknown][]>>;

export interface Database {
  readAll<T>(table: Table): Promise<Map<string, T>>;
  /** All or nothing. Calls must not overlap. */
  write(writes: Writes): Promise<void>;
  wipe(): Promise<void>;
}

/** One statement for any number of rows: on the web each statement is a round trip to a worker. */
const statementsFor = (table: Table, rows: [string, unknown][]) =>
  [
    {
      sql: `delete from ${table} where key in (select value from json_each(?))`,
      rows: rows.flatMap(([key, value]) => (value === undefined ? [key] : [])),
    },
    {
      sql: `insert or replace into ${table} select value ->> 0, value -> 1 from json_each(?)`,
      rows: rows.filter(([, value]) => value !== undefined),
    },
  ].filter((statement) => statement.rows.length > 0);

/** Brings an opened SQLite file up to date. */
export async function databaseOn(db: SQLiteDatabase): Promise<Database> {
  await db.execAsync('pragma secure_delete = on');

  const version =
    (await db.getFirstAsync<{ user_version: number }>('pragma user_version'))?.user_version ?? 0;
  for (const [index, migration] of migrations.entries()) {
    if (index >= version)
      await db.withTransactionAsync(() => db.execAsync(`${migration} pragma user_version = ${index + 1}`));
  }

  // Preparing and finishing a statement are round trips too. One that has failed is not used again.
  const prepared = new Map<string, SQLiteStatement>();
  async function run(sql: string, json: string): Promise<void> {
    const statement = prepared.get(sql) ?? (await db.prepareAsync(sql));
    prepared.delete(sql);
    await statement.executeAsync(json);
    prepared.set(sql, statement);
  }

  return {
    async readAll(table) {
      const rows = await db.getAllAsync<{ key: string; json: string }>(
        `select key, json from ${table} order by key`,
      );
      return new Map(rows.map(({ key, json }) => [key, JSON.parse(json)]));
    },
    write(writes) {
      const statements = tables.flatMap((table) => statementsFor(table, writes[table] ?? []));
      const runAll = async () => {
        for (const { sql, rows } of statements) await run(sql, JSON.stringify(rows));
      };
      // A lone statement is a transaction already.
      return statements.length > 1 ? db.withTransactionAsync(runAll) : runAll();
    },
    wipe: () => db.execAsync(`${tables.map((table) => `delete from ${table};`).join('')} vacuum;`),
  };
}
