import { once } from 'node:events';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { deletionOf } from '@organizer/core/testing/changes';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../apps/server/src/testing/scratch-folder';
import { clientOf } from '../support/client';
import { runCommand, startLiveServer } from '../support/live-server';
import { expectAllThere, startLoad } from './load';

const PDF = Buffer.from('%PDF-1.4 Zqmarker');

async function start(settings = {}) {
  const server = await startLiveServer({ LOG_LEVEL: 'debug', ...settings });
  onTestFinished(() => server.stop());
  return { server, client: clientOf(server.url), run: (...words) => runCommand(server.env, ...words) };
}

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());

test('a backup taken under load holds no secret, adds only what is new, and restores with its safeguards', async () => {
  const { server, client, run } = await start();
  const owner = await client.signUp('zqmarker@example.com', 'Zqmarker');
  await owner.addContact(
    { name: 'Zqmarker', email: 'zqmarker.heir@example.com' },
    { disclosure: { message: 'Zqmarker' } },
  );
  const [deleted, epoch] = [
    await owner.upload({ title: 'Zqmarker' }, PDF),
    (await owner.call('GET', '/assets')).epoch,
  ];
  const load = startLoad(owner, 'Zqmarker');
  await expect.poll(() => load.acknowledged.files.size).toBeGreaterThan(2);
  const before = load.soFar();
  const first = await run('backup');
  await load.stop();
  await owner.push(deletionOf({ type: 'document', id: deleted }));
  await run('backup');
  expect([first.status, (await run('backup')).output]).toEqual([0, expect.stringContaining('(0 new)')]);

  await expect(client.signIn('zqmarker.heir@example.com')).rejects.toThrow();
  await expect
    .poll(server.log)
    .toMatch(/"signed in".*"POST \/contacts".*"allowed".*"wrong_password".*"refused"/s);

  const { DATA_DIR, MASTER_KEY_FILE } = server.env;
  const stored = filesUnder(DATA_DIR).filter((path) => !path.endsWith('mail.log'));
  expect([
    ...stored.filter((path) => /zqmarker/i.test(readFileSync(path, 'latin1'))),
    ...(server.log().match(/zqmarker/gi) ?? []),
  ]).toEqual([]);

  const backup = first.output.trim().split(' to ').at(-1);
  const elsewhere = { DATA_DIR: join(scratchFolder(), 'data'), MASTER_KEY_FILE };
  expect((await run('restore', backup)).output).toContain('already holds data');
  expect(
    (await runCommand({ ...elsewhere, MASTER_KEY_FILE: join(scratchFolder(), 'key') }, 'restore', backup))
      .output,
  ).toContain('no master key');
  expect((await runCommand(elsewhere, 'restore', backup)).status).toBe(0);

  const restored = await start({ ...elsewhere, BACKUP_DIR: join(DATA_DIR, 'backups') });
  await expect(restored.client.ownerWith(owner.email, owner).pull()).rejects.toThrow('signed_out');
  const again = await restored.client.signIn(owner.email);
  await expectAllThere(again, { ...before, files: new Map([...before.files, [deleted, PDF]]) });
  expect((await again.call('GET', '/assets')).epoch).not.toBe(epoch);
  expect(await restored.client.mailTo(owner.email, 'restored')).toHaveLength(1);
  expect((await restored.run('doctor')).output).toMatch(/ok +Backup.*ok +Files/s);
});

test('a backup that a wrong clock dated in the future does not pass for the newest', async () => {
  const { server, run } = await start();
  const backups = join(server.env.DATA_DIR, 'backups');
  renameSync(
    (await run('backup')).output.trim().split(' to ').at(-1),
    join(backups, '2199-01-01T00-00-00-000Z'),
  );
  expect((await run('doctor')).output).toMatch(/FAIL +Backup/);
  await run('backup');
  expect(
    (await runCommand({ ...server.env, DATA_DIR: scratchFolder() }, 'restore', backups)).output,
  ).toContain('dated in the future');
});

test('a stop finishes the request in hand, and does not wait for a connection that says nothing', async () => {
  const { server } = await start();
  const [silent, slow] = [1, 2].map(() => connect(server.env.PORT, '127.0.0.1'));
  slow.write(
    'POST /auth/sign-out HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(slow, 'data');
  const stopped = server.halt();
  await once(silent, 'close');
  slow.write('{}');
  expect([String((await once(slow, 'data'))[0]), await stopped]).toEqual([
    expect.stringContaining('200 OK'),
    0,
  ]);
});

test('the doctor names what is missing, and a damaged file fails both it and the backup', async () => {
  const { server, client, run } = await start();
  await (await client.signUp('ruth@example.com')).upload({ title: 'Deed' }, PDF);
  expect(await run('doctor')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/FAIL +Key saved.*FAIL +Backup.*ok +Job/s),
  });
  const rates = join(server.folder, 'rates.csv');
  writeFileSync(rates, `Date,USD\n${new Date().toISOString().slice(0, 10)},1.25`);
  for (const words of [
    ['key', 'export', join(server.folder, 'saved')],
    ['backup'],
    ['rates', 'load', rates],
    ['job'],
  ])
    expect((await run(...words)).status, words[0]).toBe(0);
  expect((await run('doctor')).output).toMatch(/ok +Key saved.*ok +Backup.*ok +Rates.*ok +Files/s);

  const [file] = filesUnder(join(server.env.DATA_DIR, 'storage'));
  writeFileSync(file, readFileSync(file).subarray(0, -1));
  expect((await run('doctor')).output).toMatch(/FAIL +Files +1 file is/);
  expect(await run('backup', join(server.folder, 'second'))).toMatchObject({
    status: 1,
    output: expect.stringContaining('1 file is damaged'),
  });
  expect(
    (await runCommand({ ...server.env, DATA_DIR: join(server.folder, 'typo') }, 'doctor')).output,
  ).toContain('There is no data');
  expect(existsSync(join(server.folder, 'typo'))).toBe(false);
});

test('the key rotates beside a running server, a cut rotation is finished, and the old key then opens nothing', async () => {
  const { server, client, run } = await start();
  const { DATA_DIR, MASTER_KEY_FILE } = server.env;
  const id = await (await client.signUp('ruth@example.com')).upload({ title: 'Deed' }, PDF);
  const oldKey = readFileSync(MASTER_KEY_FILE);
  const db = new Sqlite(join(DATA_DIR, 'organizer.db'));
  onTestFinished(() => void db.close());
  const notYetRewrapped = db.prepare('select * from data_keys where owner_id is not null').get();

  const link = join(server.folder, 'link-to-key');
  symlinkSync(MASTER_KEY_FILE, link);
  await runCommand({ ...server.env, MASTER_KEY_FILE: link }, 'key', 'rotate');
  db.prepare('update data_keys set master_version = :master_version, wrapped = :wrapped where id = :id').run(
    notYetRewrapped,
  );
  await client.signUp('new@example.com');
  expect((await run('doctor')).output).toContain('A rotation was cut short');
  expect((await run('key', 'export', join(DATA_DIR, 'key'))).output).toContain('outside DATA_DIR');
  expect((await run('key', 'rotate')).output).toContain(
    'Master key 2 now wraps everything (1 key rewrapped)',
  );

  await server.halt();
  await server.resume();
  expect(await (await client.signIn('ruth@example.com')).download(id)).toEqual(PDF);
  rmSync(MASTER_KEY_FILE);
  writeFileSync(MASTER_KEY_FILE, `\ufeff${oldKey}`);
  expect((await run('job')).output).toContain('not the one that this data was sealed with');
  db.prepare("insert into kysely_migration values ('999-future', '')").run();
  expect((await run('job')).output).toContain('written by a newer version');
});

test('a server refuses to start without the data, the mail or the address that it had', async () => {
  const { server, client, run } = await start();
  await (await client.signUp('ruth@example.com')).upload({ title: 'Deed' }, PDF);
  const BACKUP_DIR = join(server.folder, 'backups');
  await run('backup', BACKUP_DIR);
  await server.halt();
  const outputWith = async (settings, command = 'serve') =>
    (await runCommand({ ...server.env, ...settings }, command)).output;

  expect(await outputWith({ DATA_DIR: join(server.folder, 'lost'), BACKUP_DIR })).toContain(
    'There is no database',
  );
  expect(await outputWith({ S3_URL: 'http://127.0.0.1:1/bucket' })).toContain('the files are on the disk');
  const SMTP_URL = `smtp://127.0.0.1:${server.env.PORT}`;
  await outputWith(
    { SMTP_URL, PUBLIC_URL: 'https://example.com', ALLOWED_SIGN_UPS: '*', TEST_HOOKS: '0' },
    'job',
  );
  expect(await outputWith({})).toContain('Set SMTP_URL');
  expect(await outputWith({ SMTP_URL }, 'job')).toContain('Set PUBLIC_URL');
});

test('preview-import prints the assets, or fails with the question', async () => {
  const file = join(scratchFolder(), 'assets.csv');
  writeFileSync(file, 'Name;Value\nMortgage;1.234');
  expect(await runCommand({}, 'preview-import', file)).toMatchObject({
    status: 1,
    output: expect.stringMatching(/1\.234.*--locale/),
  });
  const { output } = await runCommand(
    {},
    'preview-import',
    file,
    '--json',
    '--locale',
    'de-DE',
    '--currency',
    'eur',
  );
  expect(JSON.parse(output)).toMatchObject({
    assets: [{ name: 'Mortgage', isLiability: true, value: '1234.00', currency: 'EUR' }],
    problems: [],
  });
});
