import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { documents } from '../../../apps/server/src/documents/feature';
import { features } from '../../../apps/server/src/features';
import { health } from '../../../apps/server/src/health/feature';
import { DATABASE_FILE } from '../../../apps/server/src/platform/db/sqlite';
import { markRestored, settleRestore } from '../../../apps/server/src/platform/restored';
import { rates } from '../../../apps/server/src/rates/feature';
import { startTestServer, type TestServer } from '../../../apps/server/src/testing/test-server';
import { administer } from '../../support/shared-storage';

class Crash extends Error {}

/** Copies the database of a stopped server to its backup, or back. */
async function copyDatabase(
  { folder, ctx: { config } }: TestServer,
  direction: 'out' | 'back',
): Promise<void> {
  const live = config.DATABASE_URL
    ? new URL(config.DATABASE_URL).pathname.slice(1)
    : join(config.DATA_DIR, DATABASE_FILE);
  const backup = config.DATABASE_URL ? `${live}_backup` : join(folder, 'backup.db');
  const [from, to] = direction === 'out' ? [live, backup] : [backup, live];
  if (!config.DATABASE_URL) return copyFileSync(from, to);
  await administer(`drop database if exists ${to}`);
  await administer(`create database ${to} template ${from}`);
}

/** A server that can die at any statement, be backed up, and be restored. */
export async function startWorld() {
  let statementsLeft = Infinity;

  async function start(previous?: TestServer): Promise<TestServer> {
    const server = await startTestServer(previous);
    // A dead process's commits are all that outlive it, so waiting for the disk would only slow the run.
    if (!server.ctx.config.DATABASE_URL) await sql`pragma synchronous = off`.execute(server.ctx.db);
    // Their chores wait for the disk, in real time, and so no seed would replay. None of them touches a handover.
    server.ctx.features = features.filter((feature) => ![documents, rates, health].includes(feature));
    server.ctx.report = (error) => error instanceof Crash || server.reported.push(error);
    server.ctx.db = server.ctx.db.withPlugin({
      transformQuery({ node }) {
        if (statementsLeft-- <= 0) throw new Crash();
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    return server;
  }

  async function restartAfterCopy(direction: 'out' | 'back'): Promise<void> {
    await world.server.close();
    await copyDatabase(world.server, direction);
    world.server = await start(world.server);
  }

  const world = {
    server: await start(),
    /** After that many statements, every one fails, until the run is over. */
    async runJobAndCrash(statements: number) {
      statementsLeft = statements;
      await world.server.runJob().catch(() => {});
      await world.server.ctx.courier.idle();
      statementsLeft = Infinity;
    },
    backUp: () => restartAfterCopy('out'),
    async restore() {
      await restartAfterCopy('back');
      await markRestored(world.server.ctx.db, world.server.ctx.config);
      await settleRestore(world.server.ctx);
    },
  };
  return world;
}
