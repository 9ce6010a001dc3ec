// Stores a small household as a release writes it: `tsx tests/operations/make-fixture.ts VERSION [path of that release's main.js]`.
// releases.test.ts then opens it in every later version.
import { cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { keyOf } from '@organizer/core/sync/record';
import { assetEdit, newAsset } from '@organizer/core/testing/changes';
import Sqlite from 'better-sqlite3';
import { clientOf } from '../support/client';
import { runCommand, startLiveServer } from '../support/live-server';
import { makePdf } from '../support/pdf';

// To Node the app is CommonJS.
const fromApp = (path: string) => createRequire(import.meta.url)(`../../apps/mobile/src/${path}`);
const [{ databaseOn }, { openStore, queueing }, { asExpoDatabase }] = [
  'data/database',
  'data/store',
  'testing/sqlite',
].map(fromApp);

const [version = '', earlierProgram] = process.argv.slice(2);
const folder = join('tests/fixtures', version);
if (existsSync(folder)) throw new Error('Name a version that has no fixture yet. A fixture never changes.');
mkdirSync(folder, { recursive: true });

const server = await startLiveServer({}, earlierProgram ? [process.execPath, earlierProgram] : undefined);
const { DATA_DIR, MASTER_KEY_FILE } = server.env;
writeFileSync(
  join(DATA_DIR, 'rates.json'),
  JSON.stringify({ timestamp: 1717200000, base: 'USD', rates: { EUR: 0.92 } }),
);
const client = clientOf(server.url);
const owner = await client.signUp('ruth@example.com', 'Ruth Calder');
const savings = newAsset({ notes: 'For the roof' });
await owner.push(savings);
const deed = await owner.upload(
  { title: 'Deed', assetId: savings.id },
  await makePdf('The orchard and the mill pond, with all their rights'),
);
await owner.addContact(
  { name: 'Nora', email: 'nora@example.com' },
  { disclosure: { groups: ['bank'], documentIds: [deed], includeValues: true, message: 'Take your time.' } },
);
await owner.call('PUT', '/plan', { status: 'active', periodMonths: 8 });
await client.admin('POST', '/admin/test/force-deadline', { email: owner.email });
await client.runJob();
writeFileSync(
  join(folder, 'release-mail.txt'),
  (await client.mailTo('nora@example.com', 'release'))[0]?.text ?? '',
);

if (!earlierProgram) {
  const device = new Sqlite(join(folder, 'device.db'));
  const [store, records] = [await openStore(await databaseOn(asExpoDatabase(device))), await owner.pull()];
  await store.update((stored) => ({
    records: [...records.values()].map((record) => [keyOf(record), record]),
    changes: queueing(stored, [assetEdit(savings.id, { name: 'Roof fund' })]),
  }));
  device.close();
  writeFileSync(
    join(folder, 'export.zip'),
    Buffer.from(await (await fetch((await owner.call('GET', '/export')).url)).arrayBuffer()),
  );
  await runCommand(server.env, 'backup', join(folder, 'backups'));
}

await server.halt();
for (const name of ['mail.log', 'rates.json', 'uploading'])
  rmSync(join(DATA_DIR, name), { recursive: true, force: true });
cpSync(DATA_DIR, join(folder, 'data'), { recursive: true });
cpSync(MASTER_KEY_FILE, join(folder, 'master-key.json'));
await server.stop();
