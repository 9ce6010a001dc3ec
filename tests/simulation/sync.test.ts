import { DAY, SECOND } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { databaseOn } from '../../apps/mobile/src/data/database';
import { editsOn } from '../../apps/mobile/src/data/edits';
import { pull } from '../../apps/mobile/src/data/pull';
import { pushBatch } from '../../apps/mobile/src/data/push';
import { openStore } from '../../apps/mobile/src/data/store';
import { asExpoDatabase } from '../../apps/mobile/src/testing/sqlite';
import { startSession } from '../../apps/server/src/auth/sessions';
import { markRestored } from '../../apps/server/src/platform/restored';
import { startTestServer } from '../../apps/server/src/testing/test-server';

// The devices' real store, queue and sync run against the real server. Only the wire between them is ours.
const world = vi.hoisted(() => ({ api: null }));
vi.mock('../../apps/mobile/src/data/session', () => ({ api: (...call) => world.api(...call) }));

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const FIELDS = ['name', 'notes', 'institution'];
const actions = [
  'create',
  'edit',
  'edit',
  'edit',
  'value',
  'value',
  'delete',
  'sync',
  'sync',
  'sync',
  'lose-push-reply',
  'lose-pull-reply',
  'restart',
];
const steps = fc.array(
  fc.record({ device: fc.nat(2), action: fc.constantFrom(...actions), pick: fc.nat() }),
  { minLength: 80, maxLength: 80 },
);

async function live(server, life) {
  const owner = await server.addOwner();
  const devices = [0, 365 * DAY, -40 * DAY].map((skew) => ({
    skew,
    disk: asExpoDatabase(new Sqlite(':memory:')),
    store: null,
  }));
  const expected = new Map();
  let [current, lostReply] = [devices[0], null];
  vi.spyOn(Date, 'now').mockImplementation(() => server.clock.now() + current.skew);

  world.api = async ({ method, url }, { querystring, body }) => {
    const answer = (await owner.call(method, `${url}?${new URLSearchParams(querystring)}`, body)).json();
    if (method === lostReply) throw new Error('The reply was lost');
    return answer;
  };
  async function sync(device, lose = null) {
    [current, lostReply] = [device, lose];
    try {
      do await pull(device.store);
      while (await pushBatch(device.store));
    } catch (error) {
      expect(error.message).toBe('The reply was lost');
    }
  }
  const restart = async (device) => {
    device.store = await openStore(await databaseOn(device.disk));
  };
  for (const device of devices) await restart(device).then(() => sync(device));

  for (const [turn, { device, action, pick }] of life.entries()) {
    server.clock.advance(10 * SECOND);
    current = devices[device];
    const edits = editsOn(current.store, () => {});
    const ids = [...current.store.snapshot.get().register.assets.keys()];
    const [id, field, text] = [ids[pick % ids.length], FIELDS[pick % 3], String(turn)];
    const value = { amount: text, currency: 'USD', date: '2027-01-01' };

    if (action === 'restart') await restart(current);
    else if (action === 'sync') await sync(current);
    else if (action.startsWith('lose')) await sync(current, action === 'lose-push-reply' ? 'PUT' : 'GET');
    else if (action === 'create' || !id) {
      expected.set(await edits.saveAsset({ kind: 'bank', name: text }, value), {
        name: text,
        notes: '',
        institution: '',
        amounts: [text],
      });
    } else if (action === 'delete') await edits.remove('asset', id).then(() => expected.delete(id));
    else if (action === 'value')
      await edits.saveAsset({}, value, id).then(() => expected.get(id)?.amounts.push(text));
    else
      await edits
        .saveAsset({ [field]: text }, undefined, id)
        .then(() => Object.assign(expected.get(id) ?? {}, { [field]: text }));
  }

  for (const device of [...devices, ...devices]) await sync(device);
  const onServer = (await owner.call('GET', '/assets')).json().records;
  for (const device of devices) {
    await restart(device);
    const { records, changes, register } = device.store.snapshot.get();
    expect(changes.size).toBe(0);
    expect(new Set(records.values())).toEqual(new Set(onServer));
    const held = [...register.assets].map(([id, { name, notes, institution, history }]) => {
      const amounts = history.map(({ amount }) => amount).sort((a, b) => a - b);
      return [id, { name, notes, institution, amounts }];
    });
    expect(new Map(held)).toEqual(expected);
  }
}

test('three devices with wrong clocks, lost replies and restarts end alike, each field at its last edit in real time', async () => {
  const server = await startTestServer();
  await fc.assert(
    fc.asyncProperty(steps, (life) => live(server, life)),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
});

test('after a restore, a device pushes back what the backup lacks, and takes what it never saw', async () => {
  const before = await startTestServer();
  const owner = await before.addOwner();
  const store = await openStore(await databaseOn(asExpoDatabase(new Sqlite(':memory:'))));
  const syncWith = async ({ call, ctx }) => {
    const authorization = `Bearer ${(await startSession(ctx, ctx.db, owner.id, 'A test')).accessToken}`;
    world.api = async ({ method, url }, { querystring, body }) =>
      (await call(method, `${url}?${new URLSearchParams(querystring)}`, body, { authorization })).json();
    do await pull(store);
    while (await pushBatch(store));
  };
  const later = await editsOn(store, () => {}).saveAsset(
    { kind: 'cash', name: 'After the backup' },
    { amount: '1', currency: 'USD', date: '2027-01-01' },
  );
  await syncWith(before);

  // The backup has another record under the sequence number that this device has already passed.
  await before.ctx.db.deleteFrom('registers').execute();
  await before.ctx.db.deleteFrom('records').execute();
  await owner.call('PUT', '/assets', { changes: [newAsset({ name: 'In the backup' })] });
  await markRestored(before.ctx.db);
  await before.close();
  const after = await startTestServer(before);
  await syncWith(after);
  expect([...store.snapshot.get().register.assets.values()].map(({ name }) => name).sort()).toEqual([
    'After the backup',
    'In the backup',
  ]);
  expect(await after.ctx.db.selectFrom('records').select('id').execute()).toContainEqual({ id: later });
});
