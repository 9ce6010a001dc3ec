import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { limits } from '@organizer/core/limits';
import { newAsset } from '@organizer/core/testing/changes';
import { simpleParser } from 'mailparser';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../apps/server/src/testing/scratch-folder';
import { expectAllThere, startLoad } from '../operations/load';
import { clientOf, codeIn, linkIn, PASSWORD } from '../support/client';
import { runCommand, startLiveServer } from '../support/live-server';
import { makePdf } from '../support/pdf';
import { sharedStorageFor } from '../support/shared-storage';

async function sharedSettings() {
  const folder = scratchFolder();
  const { AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY, AWS_EC2_METADATA_DISABLED } = process.env;
  return {
    ...(await sharedStorageFor(folder)),
    AWS_ACCESS_KEY_ID,
    AWS_SECRET_ACCESS_KEY,
    AWS_EC2_METADATA_DISABLED,
    MASTER_KEY_FILE: join(folder, 'master-key.json'),
  };
}

async function startNode(settings) {
  const server = await startLiveServer(settings);
  onTestFinished(() => server.stop());
  return { server, client: clientOf(server.url) };
}

async function startPair(more = {}) {
  const settings = { ...(await sharedSettings()), ...more };
  const nodes = await Promise.all([startNode(settings), startNode(settings)]);
  const db = new pg.Client(settings.DATABASE_URL);
  await db.connect();
  onTestFinished(() => db.end());
  return { nodes, settings, query: async (sql) => (await db.query(sql)).rows };
}

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('two processes agree on pulls, quotas, refreshes and throttles, and read each document once', async () => {
  const { nodes, query } = await startPair();
  const owner = await nodes[0].client.signUp('ruth@example.com');
  const at = (index) => nodes[index % 2].client.ownerWith(owner.email, owner);
  const post = (index, path, body) =>
    fetch(nodes[index % 2].server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  let isWriting = true;
  const writing = many(8, async (writer) => {
    for (let count = 0; count < 25; count++) await at(writer).push(newAsset());
  }).then(() => {
    isWriting = false;
  });
  const pulled = new Set();
  for (let cursor = 0, isLast = false; !isLast; ) {
    isLast = !isWriting;
    const page = await at(cursor).call('GET', `/assets?after=${cursor}`);
    for (const { id, type } of page.records) if (type === 'asset') pulled.add(id);
    cursor = page.cursor;
  }
  await writing;
  expect(pulled.size).toBe(200);

  const pdf = await makePdf('A line that is long enough to count as this page’s text layer');
  const ids = await many(6, (index) => at(index).upload({ title: 'Deed' }, pdf));
  expect(await at(1).download(ids[0])).toEqual(pdf);
  await expect
    .poll(() => query('select distinct attempts, due_at from readings'), { timeout: 60_000 })
    .toEqual([{ attempts: 1, due_at: null }]);

  const announce = (index) =>
    at(index)
      .call('POST', '/documents', {
        id: crypto.randomUUID(),
        title: 'Big',
        folder: 'other',
        sizeBytes: limits.fileBytes,
      })
      .then(
        () => 1,
        () => 0,
      );
  expect((await many(100, announce)).filter(Boolean)).toHaveLength(
    Math.floor(limits.storageBytes / limits.fileBytes),
  );

  const { refreshToken } = await (
    await post(0, '/auth/sign-in', { email: owner.email, password: PASSWORD })
  ).json();
  const successors = await many(
    10,
    async (index) => (await (await post(index, '/auth/refresh', { refreshToken })).json()).refreshToken,
  );
  expect([...new Set(successors)]).toEqual([expect.any(String)]);
  const guesses = await many(
    30,
    async (index) => (await post(index, '/auth/sign-in', { email: owner.email, password: 'wrong' })).status,
  );
  expect(guesses.filter((status) => status === 401)).toHaveLength(10);
});

test('a process killed in the middle of a release leaves one grant for each contact, and loses no mail', async () => {
  const inbox = [];
  let onRelease = async () => true;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const mail = { ...(await simpleParser(await text(stream))), to: envelope.rcptTo[0].address };
      const isTaken = !mail.subject.includes('share something') || (await onRelease());
      if (isTaken) inbox.push(mail);
      done(isTaken ? null : new Error('Gone'));
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const {
    nodes: [doomed, survivor],
    query,
  } = await startPair({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  const mailTo = async (address, subject) => {
    const find = () => inbox.findLast((mail) => mail.to === address && subject.test(mail.subject));
    await expect.poll(find, { timeout: 60_000 }).toBeDefined();
    return find();
  };
  const post = (path, body) =>
    fetch(survivor.server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }).then((answer) => answer.json());

  const heirs = (
    await many(6, async (index) => {
      const email = `owner${index}@example.com`;
      await post('/auth/sign-up', { email, name: 'Ruth', password: PASSWORD });
      const owner = [doomed, survivor][index % 2].client.ownerWith(
        email,
        await post('/auth/code/verify', { email, code: codeIn(await mailTo(email, /Confirm/)) }),
      );
      const addresses = [`first${index}@example.com`, `second${index}@example.com`];
      for (const address of addresses) {
        await owner.call('POST', '/contacts', { name: 'Heir', email: address });
        await fetch(linkIn(await mailTo(address, /has named you/)), { method: 'POST' });
      }
      await owner.call('PUT', '/plan', { status: 'active' });
      await survivor.client.admin('POST', '/admin/test/force-deadline', { email });
      return addresses;
    })
  ).flat();
  await expect
    .poll(() => query("select id from outbox where state = 'queued'"), { timeout: 60_000 })
    .toEqual([]);

  // One plan is held, so that the kill finds the job halfway and a mail in flight.
  await query(
    'begin; select 1 from plans where owner_id = (select owner_id from plans where due_at is not null offset 3 limit 1) for update',
  );
  onRelease = async () => {
    onRelease = async () => true;
    await doomed.server.halt('SIGKILL');
    return false;
  };
  await expect(doomed.client.runJob()).rejects.toThrow();
  await query('commit');
  expect((await query('select id from grants')).length).toBeLessThan(heirs.length);

  await Promise.all([survivor.client.runJob(), runCommand(survivor.server.env, 'job')]);
  expect(await query("select kind from outbox where state = 'queued'")).toEqual([{ kind: 'release' }]);
  // In place of waiting five minutes for the dead process's claim to run out.
  await query("update outbox set claimed_until = claimed_until - 300000 where state = 'queued'");
  await survivor.client.runJob();

  expect(
    await query('select count(*)::int as grants, count(distinct contact_id)::int as contacts from grants'),
  ).toEqual([{ grants: 12, contacts: 12 }]);
  for (const address of heirs) {
    const [mail, ...repeats] = inbox.filter(
      ({ to, subject }) => to === address && subject.includes('share something'),
    );
    const entered = await fetch(survivor.server.url + new URL(linkIn(mail)).pathname, {
      method: 'POST',
      body: new URLSearchParams({ code: codeIn(mail) }),
      redirect: 'manual',
    });
    expect([entered.status, repeats]).toEqual([303, []]);
  }
});

test('an installation moves across whole, and the doctor and key rotation work there', async () => {
  const shared = await sharedSettings();
  const { server, client } = await startNode({ MASTER_KEY_FILE: shared.MASTER_KEY_FILE });
  const owner = await client.signUp('ruth@example.com');
  await owner.addContact({ name: 'Nora', email: 'nora@example.com' });
  const load = startLoad(owner);
  await expect.poll(() => load.acknowledged.assets.length, { timeout: 60_000 }).toBeGreaterThan(250);
  const acknowledged = await load.stop();

  const run = (...words) => runCommand({ ...server.env, ...shared }, ...words);
  expect((await run('job')).output).toContain('Run "asset-organizer move" first');
  expect((await run('move')).output).toContain('Stop the server first');
  await server.halt();
  expect(await run('move')).toMatchObject({ status: 0 });
  expect((await runCommand(server.env, 'serve')).output).toContain('moved to PostgreSQL');
  expect((await run('key', 'rotate')).output).toContain('2 keys rewrapped');

  const moved = (await startNode(shared)).client.ownerWith(owner.email, owner);
  await expectAllThere(moved, acknowledged);
  expect((await moved.call('GET', '/contacts')).contacts).toMatchObject([
    { name: 'Nora', verifiedAt: expect.any(String) },
  ]);
  expect((await run('doctor')).output).toMatch(/ok +Job.*ok +Files/s);
  expect((await run('restored')).status).toBe(0);
  await run('job');
  await expect(moved.pull()).rejects.toThrow('signed_out');
});

test('the files can follow the database later, and a mistyped place for either is refused', async () => {
  const { S3_URL, ...shared } = await sharedSettings();
  const { server, client } = await startNode({ MASTER_KEY_FILE: shared.MASTER_KEY_FILE });
  await (await client.signUp('ruth@example.com')).upload({ title: 'Deed' }, Buffer.from('%PDF-1.4'));
  await server.halt();
  const outputOf = async (command, settings = {}) =>
    (await runCommand({ ...server.env, ...shared, ...settings }, command)).output;

  expect(await outputOf('restored', { DATA_DIR: scratchFolder() })).toContain('names an empty database');
  expect(await outputOf('move')).toContain('you can delete organizer.db.moved in');
  expect(await outputOf('job', { DATA_DIR: scratchFolder() })).toContain('The stored files are not in');
  expect(await outputOf('move', { S3_URL })).toContain('you can delete storage/ in');
  expect(await outputOf('job', { S3_URL: `${S3_URL}-typo` })).toContain('The stored files are not in');
  expect(await outputOf('doctor', { S3_URL, AWS_SECRET_ACCESS_KEY: 'wrong' })).toContain('signature');
  expect(await outputOf('doctor', { S3_URL })).toMatch(/ok +Files/);
});
