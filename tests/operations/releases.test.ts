import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@organizer/core/dates/instant';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseOn } from '../../apps/mobile/src/data/database';
import { openStore } from '../../apps/mobile/src/data/store';
import { asExpoDatabase } from '../../apps/mobile/src/testing/sqlite';
import { readWaitingDocuments, stopReading } from '../../apps/server/src/reading/readings';
import { pathIn } from '../../apps/server/src/testing/household';
import { scratchFolder } from '../../apps/server/src/testing/scratch-folder';
import { createTestClock } from '../../apps/server/src/testing/test-clock';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { codeIn, PASSWORD } from '../support/client';
import { runCommand } from '../support/live-server';

// What each release stored, made by make-fixture.ts. Every later version must pass this unchanged.
const FIXTURES = 'tests/fixtures';

function copyOf(version) {
  const folder = scratchFolder();
  cpSync(join(FIXTURES, version), folder, { recursive: true });
  return folder;
}

function schemaIn(folder) {
  const db = new Sqlite(join(folder, 'data/organizer.db'));
  onTestFinished(() => void db.close());
  return db.prepare('select sql from sqlite_schema').pluck().all();
}

/** Starts an hour after the fixture was made, whatever today is. */
async function startOn(folder) {
  const db = new Sqlite(join(folder, 'data/organizer.db'));
  const clock = createTestClock(db.prepare('select released_at from grants').pluck().get() + HOUR);
  db.close();
  const server = await startTestServer({ folder, clock });
  onTestFinished(() => stopReading(server.ctx));
  return server;
}

async function expectHousehold(server, email = 'ruth@example.com', call?) {
  const { accessToken } = call
    ? {}
    : (await server.call('POST', '/auth/sign-in', { email, password: PASSWORD })).json();
  const ask = async (method, url, body?) =>
    (
      await (call ?? server.call)(
        method,
        url,
        body,
        accessToken && { authorization: `Bearer ${accessToken}` },
      )
    ).json();
  const [nora] = (await ask('GET', '/contacts')).contacts;
  const { assets, documents, message } = await ask('GET', `/contacts/${nora.id}/preview`);
  expect([
    assets[0].name,
    assets[0].values.current.amount,
    message,
    (await ask('GET', '/plan')).periodMonths,
  ]).toEqual(['Savings', '5000', 'Take your time.', 8]);
  await readWaitingDocuments(server.ctx);
  expect((await ask('POST', '/documents/search', { query: 'orchard' })).matches).toMatchObject([
    { id: documents[0].id },
  ]);
}

describe.each(readdirSync(FIXTURES))('what %s stored', (version) => {
  const has = (name) => readdirSync(join(FIXTURES, version)).includes(name);

  test('opens whole on the server, and its release still works', async () => {
    const folder = copyOf(version);
    const server = await startOn(folder);
    await server.runJob();
    const mail = { text: readFileSync(join(folder, 'release-mail.txt'), 'utf8') };
    expect((await server.submit(pathIn(mail), { code: codeIn(mail) })).statusCode).toBe(303);
    await server.submit('/ask', { email: 'nora@example.com' });
    expect(await server.mailTo('nora@example.com')).toHaveLength(1);
    expect((await server.call('GET', '/rates')).json()).toMatchObject({
      rates: { EUR: 0.92 },
      dates: { EUR: '2024-06-01' },
    });
    await expectHousehold(server);
  });

  test('on a device opens with its queue', async () => {
    const { register, changes } = (
      await openStore(await databaseOn(asExpoDatabase(new Sqlite(join(copyOf(version), 'device.db')))))
    ).snapshot.get();
    expect([...register.assets.values()]).toMatchObject([
      { name: 'Roof fund', notes: 'For the roof', current: { amount: '5000' } },
    ]);
    expect([register.documents.size, changes.size]).toEqual([1, 1]);
  });

  if (!has('backups')) {
    test('is backed up before it is migrated, and that backup restores as its own version knows it', async () => {
      const folder = copyOf(version);
      await (await startOn(folder)).close();
      const elsewhere = scratchFolder();
      cpSync(join(folder, 'master-key.json'), join(elsewhere, 'master-key.json'));
      await runCommand(
        { DATA_DIR: join(elsewhere, 'data'), MASTER_KEY_FILE: join(elsewhere, 'master-key.json') },
        'restore',
        join(folder, 'data/backups'),
      );
      expect(schemaIn(elsewhere)).toEqual(schemaIn(copyOf(version)));
      await expectHousehold(await startOn(elsewhere));
    });
    return;
  }

  test('as a backup and as an export restores', async () => {
    const folder = copyOf(version);
    const elsewhere = scratchFolder();
    cpSync(join(folder, 'master-key.json'), join(elsewhere, 'master-key.json'));
    await runCommand(
      { DATA_DIR: join(elsewhere, 'data'), MASTER_KEY_FILE: join(elsewhere, 'master-key.json') },
      'restore',
      join(folder, 'backups'),
    );
    const server = await startOn(elsewhere);
    await expectHousehold(server);

    const newcomer = await server.addOwner();
    await server.call(
      'PUT',
      new URL((await newcomer.call('POST', '/export/restore')).json().url).pathname,
      readFileSync(join(folder, 'export.zip')),
    );
    await expectHousehold(server, newcomer.email, newcomer.call);
  });
});
