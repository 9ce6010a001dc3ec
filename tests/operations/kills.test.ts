import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../support/client';
import { runCommand, startLiveServer } from '../support/live-server';
import { expectAllThere, startLoad } from './load';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `${KILLS} kills under load lose no acknowledged write or upload, and leave no half file or reserved room`,
  async () => {
    const server = await startLiveServer();
    onTestFinished(() => server.stop());
    const client = clientOf(server.url);
    const seen = { assets: 0, files: 0 };

    for (let round = 0; round < KILLS; round++) {
      const owner = await client.signUp(`owner${round}@example.com`);
      const load = startLoad(owner);
      await sleep(100 + ((round * 7919) % 400));
      await server.halt('SIGKILL');
      const acknowledged = await load.stop();
      await server.resume();
      await expectAllThere(owner, acknowledged);
      seen.assets += acknowledged.assets.length;
      seen.files += acknowledged.files.size;
    }
    expect(Math.min(seen.assets, seen.files)).toBeGreaterThan(0);
    if (process.env.KILLS) console.log(seen);

    await client.runJob();
    expect(readdirSync(join(server.env.DATA_DIR, 'uploading'))).toEqual([]);
    expect((await runCommand(server.env, 'doctor')).output).toMatch(/ok +Files/);
    expect(await server.halt()).toBe(0);
    const db = new Sqlite(join(server.env.DATA_DIR, 'organizer.db'));
    expect([
      db.pragma('integrity_check', { simple: true }),
      db.prepare('select * from files where digest is null').all(),
    ]).toEqual(['ok', []]);
    db.close();
  },
  60_000 + KILLS * 10_000,
);
