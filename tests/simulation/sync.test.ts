import { DAY, SECOND } from '@organizer/core/dates/instant';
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
const wire = vi.hoisted(() => ({ api: null }));
vi.mock('../../apps/mobile/src/data/session', () => ({ api: (...call) => wire.api(...call) }));
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const SYNCED_TABLES = ['registers', 'records'];
const worth = (amount) => ({ amount, currency: 'USD', date: '2027-01-01' });

/** One owner, whose three devices have synced once: one on time, one a year fast and one 40 days slow. */
async function householdOn(site) {
  const owner = await site.server.addOwner();
  let [inHand, lostReply, backup] = [{ skew: 0 }, null, []];
  vi.spyOn(Date, 'now').mockImplementation(() => site.server.clock.now() + inHand.skew);

  wire.api = async ({ method, url }, { querystring, body }) => {
    const { accessToken } = await startSession(site.server.ctx, site.server.ctx.db, owner.id, 'A test');
    const answer = await site.server.call(method, `${url}?${new URLSearchParams(querystring)}`, body, {
      authorization: `Bearer ${accessToken}`,
    });
    if (method === lostReply) throw new Error('The reply was lost');
    return answer.json();
  };

  async function addDevice(skew) {
    const disk = asExpoDatabase(new Sqlite(':memory:'));
    let store;
    const device = {
      skew,
      snapshot: () => store.snapshot.get(),
      async restart() {
        store = await openStore(await databaseOn(disk));
      },
      edits() {
        inHand = device;
        return editsOn(store, () => {});
      },
      async sync({ losing = null } = {}) {
        [inHand, lostReply] = [device, losing];
        try {
          do await pull(store);
          while (await pushBatch(store));
        } catch (error) {
          expect(error.message).toBe('The reply was lost');
        }
      },
    };
    await device.restart();
    await device.sync();
    return device;
  }

  return {
    devices: [await addDevice(0), await addDevice(365 * DAY), await addDevice(-40 * DAY)],
    onServer: async () => (await wire.api({ method: 'GET', url: '/assets' }, {})).records,
    async backUp() {
      const rowsOf = (table) =>
        site.server.ctx.db.selectFrom(table).selectAll().where('owner_id', '=', owner.id).execute();
      backup = await Promise.all(SYNCED_TABLES.map(rowsOf));
    },
    async restore() {
      const { db, config } = site.server.ctx;
      for (const [index, table] of SYNCED_TABLES.entries()) {
        await db.deleteFrom(table).execute();
        for (const row of backup[index] ?? []) await db.insertInto(table).values(row).execute();
      }
      await markRestored(db, config);
      await site.server.close();
      site.server = await startTestServer(site.server);
    },
  };
}

const weights = {
  create: 4,
  edit: 14,
  value: 6,
  delete: 2,
  sync: 12,
  'lose a push’s reply': 4,
  'lose a pull’s reply': 3,
  restart: 3,
  'set the clock forward': 2,
  'back up': 1,
  restore: 1,
};
const actions = Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill(action));
const lives = fc.array(fc.record({ by: fc.nat(2), action: fc.constantFrom(...actions), pick: fc.nat() }), {
  minLength: 80,
  maxLength: 80,
});

async function live(site, life) {
  const { devices, onServer, backUp, restore } = await householdOn(site);
  /** What one device that is never offline would hold. */
  const expected = new Map();

  for (const [turn, { by, action, pick }] of life.entries()) {
    site.server.clock.advance(10 * SECOND);
    const device = devices[by];
    // In the order of their making, and not of their random ids, so that a seed always tells the same story.
    const known = [...device.snapshot().register.assets.values()].sort(
      (a, b) => a.locationText - b.locationText,
    );
    // The oldest or the newest, so that edits often meet.
    const id = known.at(-(pick % 2))?.id;
    const [field, text] = [['name', 'notes', 'institution'][turn % 3], String(turn)];

    await {
      async create() {
        const made = await device
          .edits()
          .saveAsset({ kind: 'bank', name: text, locationText: text }, worth(text));
        expected.set(made, { name: text, notes: '', institution: '', amounts: [text] });
      },
      async edit() {
        await device.edits().saveAsset({ [field]: text }, undefined, id);
        Object.assign(expected.get(id) ?? {}, { [field]: text });
      },
      async value() {
        await device.edits().saveAsset({}, worth(text), id);
        expected.get(id)?.amounts.push(text);
      },
      async delete() {
        await device.edits().remove('asset', id);
        expected.delete(id);
      },
      sync: device.sync,
      'lose a push’s reply': () => device.sync({ losing: 'PUT' }),
      'lose a pull’s reply': () => device.sync({ losing: 'GET' }),
      restart: device.restart,
      // Once between two syncs: of several such jumps, nothing can tell which edit came after which.
      async 'set the clock forward'() {
        await device.sync();
        device.skew += 30 * DAY;
      },
      'back up': backUp,
      restore,
    }[id ? action : 'create']();
  }

  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) {
    await device.restart();
    const { records, changes, register } = device.snapshot();
    expect([...changes.values()]).toEqual([]);
    expect(new Set(records.values())).toEqual(new Set(await onServer()));
    const held = [...register.assets].map(([id, { name, notes, institution, history }]) => {
      const amounts = history.map(({ amount }) => amount).sort((a, b) => a - b);
      return [id, { name, notes, institution, amounts }];
    });
    expect(new Map(held)).toEqual(expected);
  }
}

test('three devices with wrong clocks, lost replies, restarts and restores end alike, each field at its last edit in real time', async () => {
  const site = { server: await startTestServer() };
  await fc.assert(
    fc.asyncProperty(lives, (life) => live(site, life)),
    { seed: 1, numRuns: 15, endOnFailure: true, unbiased: true },
  );
});

test('an edit that waits through a restore is kept, though the backup lacks its asset', async () => {
  const { devices, onServer, restore } = await householdOn({ server: await startTestServer() });
  const [phone] = devices;
  const id = await phone.edits().saveAsset({ kind: 'cash', name: 'Safe' }, worth('1'));
  await phone.sync();
  await phone.edits().saveAsset({ notes: 'Behind the clock' }, worth('2'), id);

  await restore();
  await phone.sync();
  expect(await onServer()).toMatchObject([
    { fields: { name: 'Safe', notes: 'Behind the clock' }, points: [{ amount: '1' }, { amount: '2' }] },
  ]);
});

test('a refused change is set aside with its reason, and holds up nothing', async () => {
  const { devices, onServer } = await householdOn({ server: await startTestServer() });
  const [phone] = devices;
  await phone.edits().saveAsset({ kind: 'cash', name: 'No value' });
  await phone.edits().saveAsset({ kind: 'cash', name: 'Safe' }, worth('1'));
  await phone.sync();
  await phone.restart();

  expect(await onServer()).toMatchObject([{ fields: { name: 'Safe' } }]);
  expect(phone.snapshot().register.assets.size).toBe(1);
  expect([...phone.snapshot().changes.values()]).toMatchObject([
    { refusal: 'A new asset needs a name, a kind and a value.' },
  ]);
});
