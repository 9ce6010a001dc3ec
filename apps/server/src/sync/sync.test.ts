import { gunzipSync } from 'node:zlib';
import { DAY } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { readRegister } from '@organizer/core/register/register';
import { assetEdit, deletionOf, newAsset, newDocument, pointChange } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

async function setUp() {
  const server = await startTestServer();
  const owner = await server.addOwner();
  const push = async (...changes) => (await owner.call('PUT', '/assets', { changes })).json();
  const pull = async (after = 0) => (await owner.call('GET', `/assets?after=${after}`)).json();
  const register = async () => readRegister((await pull()).records);
  return { server, owner, push, pull, register };
}

test('a pushed asset is pulled once, and a repeated push changes nothing', async () => {
  const { push, pull } = await setUp();
  const savings = newAsset();
  expect(await push(savings)).toEqual({ refused: [] });
  const page = await pull();
  expect(page).toMatchObject({ records: [savings], more: false });

  await push(savings);
  expect(await pull(page.cursor)).toMatchObject({ records: [], cursor: page.cursor });
});

test('edits to different fields both survive, whichever arrives first', async () => {
  const { push, register } = await setUp();
  const savings = newAsset();
  await push(savings, assetEdit(savings.id, { name: 'Rainy day' }, 30));
  await push(assetEdit(savings.id, { name: 'Older name', institution: 'Harbor Bank' }, 20));
  expect((await register()).assets.get(savings.id)).toMatchObject({
    name: 'Rainy day',
    institution: 'Harbor Bank',
  });
});

test('a stamp from the future does not beat a later edit', async () => {
  const { server, push, register } = await setUp();
  const savings = newAsset();
  await push(savings, assetEdit(savings.id, { name: 'Fast clock' }, server.clock.now() + 365 * DAY));
  server.clock.advance(1000);
  await push(assetEdit(savings.id, { name: 'Later' }, server.clock.now()));
  expect((await register()).assets.get(savings.id)?.name).toBe('Later');
});

test('a deletion wins, leaves none of the details, and unlinks documents', async () => {
  const { server, push, pull, register } = await setUp();
  const savings = newAsset();
  const contract = newDocument({ assetId: savings.id });
  await push(
    savings,
    contract,
    deletionOf(savings),
    assetEdit(savings.id, { name: 'Back' }, server.clock.now()),
  );
  expect((await pull()).records).toContainEqual(deletionOf(savings));
  expect((await register()).documents.get(contract.id)).toMatchObject({ title: 'Contract', assetId: null });
});

test('a bad change is refused at its field, and the rest of the batch is stored', async () => {
  const { push, register } = await setUp();
  const { refused } = await push(
    newAsset({ amount: '-200' }),
    newAsset({ name: 'x'.repeat(81) }),
    newAsset({ currency: 'GBp' }),
    assetEdit(crypto.randomUUID(), { notes: 'Of no asset' }),
    { ...newDocument(), file: { mimeType: 'application/pdf', sizeBytes: 1 } },
    'nonsense',
    newAsset({ name: 'Good' }),
  );
  expect(refused).toMatchObject([
    { index: 0, fields: { 'points.0.amount': expect.stringContaining('cannot be negative') } },
    { index: 1, fields: { 'fields.name': 'Use at most 80 characters.' } },
    { index: 2, fields: { 'points.0.currency': expect.stringContaining('in capitals') } },
    { index: 3, code: 'incomplete' },
    { index: 4, code: 'invalid' },
    { index: 5, code: 'invalid' },
  ]);
  expect([...(await register()).assets.values()].map(({ name }) => name)).toEqual(['Good']);
});

test('a long register arrives whole, in pages', async () => {
  const { push, pull, owner } = await setUp();
  for (let batch = 0; batch < 3; batch++) await push(...Array.from({ length: 400 }, () => newAsset()));
  const first = await pull();
  const second = await pull(first.cursor);
  expect([first.records.length, first.more, second.records.length, second.more]).toEqual([
    1000,
    true,
    200,
    false,
  ]);

  const compressed = await owner.call('GET', '/assets', undefined, { 'accept-encoding': 'gzip' });
  expect(JSON.parse(gunzipSync(compressed.rawPayload).toString())).toEqual(first);
});

test('past a limit the change is refused, and deleting makes room', async () => {
  const { server, owner, push } = await setUp();
  const savings = newAsset();
  await push(savings);
  await server.ctx.db.updateTable('registers').set({ assets: limits.assets }).execute();
  expect((await push(newAsset())).refused).toMatchObject([{ code: 'too_many_assets' }]);

  const points = Array.from({ length: limits.valuePointsPerAsset }, () => pointChange());
  expect((await push({ ...savings, points })).refused).toMatchObject([{ code: 'too_many_values' }]);
  expect((await push(deletionOf(savings), newAsset())).refused).toEqual([]);

  const tooMany = await owner.call('PUT', '/assets', {
    changes: Array(limits.changesPerPush + 1).fill(savings),
  });
  expect(tooMany.json()).toMatchObject({
    code: 'invalid',
    fields: { changes: expect.stringContaining('500') },
  });
});

test('the same id in two accounts is two records', async () => {
  const { server, push, register } = await setUp();
  const savings = newAsset();
  await push(savings);
  const stranger = await server.addOwner();
  expect((await stranger.call('GET', '/assets')).json().records).toEqual([]);
  await stranger.call('PUT', '/assets', { changes: [deletionOf(savings)] });
  expect((await register()).assets.has(savings.id)).toBe(true);
});
