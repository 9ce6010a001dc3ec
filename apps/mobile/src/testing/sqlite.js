/** expo-sqlite's async calls, answered by a real better-sqlite3 database. */
export function asExpoDatabase(db) {
  return {
    execAsync: async (sql) => void db.exec(sql),
    async prepareAsync(sql) {
      const statement = db.prepare(sql);
      return { executeAsync: async (...values) => statement.run(...values) };
    },
    getFirstAsync: async (sql) => db.prepare(sql).get() ?? null,
    getAllAsync: async (sql) => db.prepare(sql).all(),
    async withTransactionAsync(work) {
      db.exec('begin');
      try {
        await work();
        db.exec('commit');
      } catch (error) {
        db.exec('rollback');
        throw error;
      }
    },
  };
}
