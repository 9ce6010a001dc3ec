import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { DATABASE_FILE } from '../../../apps/server/src/platform/db/sqlite';
import { markRestored, settleRestore } from '../../../apps/server/src/platform/restored';
import { startTestServer, type TestServer } from '../../../apps/server/src/testing/test-server';

export class Crash extends Error {}

/** A server that can die at any statement, be backed up, and be restored. */
export async function startWorld() {
  let statementsLeft = Infinity;

  async function start(previous?: TestServer): Promise<TestServer> {
    const server = await startTestServer(previous);
    // A dead process's commits are all that outlive it, so waiting for the disk would only slow the run.
    await sql`pragma synchronous = off`.execute(server.ctx.db);
    server.ctx.db = server.ctx.db.withPlugin({
      transformQuery({ node }) {
        if (statementsLeft-- <= 0) throw new Crash();
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    return server;
  }

  const world = {
    server: await start(),
    /** After that many statements, every one fails, until the run is over. */
    async runJobAndCrash(statements: number) {
      statementsLeft = statements;
      await world.server.runJob().catch(() => {});
      await world.server.ctx.courier.idle();
      statementsLeft = Infinity;
      world.server.reported.push(
        ...world.server.reported.splice(0).filter((error) => !(error instanceof Crash)),
      );
    },
    async backUp() {
      const backup = join(world.server.folder, 'backup.db');
      rmSync(backup, { force: true });
      await sql`vacuum into ${backup}`.execute(world.server.ctx.db);
    },
    async restore() {
      await world.server.close();
      copyFileSync(
        join(world.server.folder, 'backup.db'),
        join(world.server.ctx.config.DATA_DIR, DATABASE_FILE),
      );
      world.server = await start(world.server);
      await markRestored(world.server.ctx.db);
      await settleRestore(world.server.ctx);
    },
  };
  return world;
}
