import { deletionOf, newDocument } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { addToCatalog, documentsWith } from './catalog';

test('several volumes find what reading each text would, and keep no word of a deleted document', async () => {
  const server = await startTestServer();
  const [{ ctx }, owner, texts] = [server, await server.addOwner(), new Map()];
  async function add(number) {
    const document = newDocument({ title: 'Paper' });
    const text = `deed serial${number}. plot${number % 7} lane${number % 5}`;
    await owner.call('PUT', '/assets', { changes: [document] });
    await addToCatalog(ctx, ctx.db, owner.id, document, 'a first reading');
    await addToCatalog(ctx, ctx.db, owner.id, document, text);
    texts.set(document.id, `paper ${text}`);
  }
  for (let number = 0; number < 70; number++) await add(number);
  const deleted = [...texts.keys()].filter((_, number) => number % 3 === 0);
  await owner.call('PUT', '/assets', { changes: deleted.map((id) => deletionOf({ type: 'document', id })) });
  for (const id of deleted) texts.delete(id);
  // These take over the marks of deleted ones.
  for (let number = 70; number < 75; number++) await add(number);

  for (const words of [['deed'], ['serial6'], ['plot3', 'lane1', 'aper'], ['first'], ['bc'], ['78'], ['3']])
    expect((await documentsWith(ctx, owner.id, words)).sort(), words.join()).toEqual(
      [...texts.keys()].filter((id) => words.every((word) => texts.get(id).includes(word))).sort(),
    );

  const sealer = await ctx.keys.forOwner(ctx.db, owner.id);
  const rows = await ctx.db.selectFrom('catalog_volumes').selectAll().orderBy('number').execute();
  const serials = rows.map(({ number, sealed }) =>
    String(sealer.openBytes(`catalog/${number}`, sealed)).match(/serial/g),
  );
  expect([serials.length, serials.flat().length]).toEqual([2, texts.size]);
});

test('a reading hides no other document’s title, and the last deletion leaves no volume', async () => {
  const server = await startTestServer();
  const [{ ctx }, owner] = [server, await server.addOwner()];
  const [deed, lease] = [newDocument({ title: 'Deed' }), newDocument({ title: 'Lease' })];
  await owner.call('PUT', '/assets', { changes: [deed, lease] });
  // As when a full register has refused to note the reading in the document's record.
  await addToCatalog(ctx, ctx.db, owner.id, deed, 'cottage');
  expect(await documentsWith(ctx, owner.id, ['lease'])).toEqual([lease.id]);

  await owner.call('PUT', '/assets', { changes: [deletionOf(deed)] });
  expect(await ctx.db.selectFrom('catalog_volumes').selectAll().execute()).toEqual([]);
});
