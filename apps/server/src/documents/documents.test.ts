import { randomBytes } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { MINUTE } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { deletionOf } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { PDF, upload } from '../testing/household';
import { startTestServer } from '../testing/test-server';

const CHUNK = 2 ** 18;
const pdfOf = (bytes) => Buffer.concat([PDF, randomBytes(bytes - PDF.length)]);

async function setUp() {
  const server = await startTestServer();
  const owner = await server.addOwner();
  const link = async (id) => new URL((await owner.call('GET', `/documents/${id}/link`)).json().url).pathname;
  const announce = (sizeBytes, id = crypto.randomUUID()) =>
    owner.call('POST', '/documents', { id, title: 'T', folder: 'other', sizeBytes });
  const download = async (id) => server.call('GET', await link(id));
  const { DATA_DIR } = server.ctx.config;
  return {
    server,
    owner,
    link,
    announce,
    download,
    drafts: () => readdirSync(join(DATA_DIR, 'uploading')),
    pathOf: (id) => join(DATA_DIR, 'storage', owner.id, id),
  };
}

test.each([100, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK, limits.fileBytes])(
  'a file of %i bytes comes back whole, and is unreadable on disk',
  async (size) => {
    const { owner, download, pathOf } = await setUp();
    const bytes = pdfOf(size);
    const { id } = await upload(owner, bytes);
    expect((await download(id)).rawPayload.equals(bytes)).toBe(true);
    expect(readFileSync(pathOf(id)).includes('The terms')).toBe(false);
  },
);

test('the type comes from the bytes', async () => {
  const { owner } = await setUp();
  const typeOf = async (text) =>
    (await upload(owner, Buffer.from(text, 'latin1'), { mimeType: 'application/pdf' })).response.json();
  expect(await typeOf('\xef\xbb\xbf%PDF-1.7\n')).toMatchObject({ mimeType: 'application/pdf' });
  expect(await typeOf('\0\0\0\x18ftypheic\0\0\0\0mif1heic')).toMatchObject({ mimeType: 'image/heic' });
  // A scanner's TIFF has its directory at the end, far past the first chunk.
  expect(await typeOf(`II*\0\0\0\x08\0${'\0'.repeat(2 * CHUNK + 99)}`)).toMatchObject({
    mimeType: 'image/tiff',
  });
  for (const text of [
    '<html>%PDF-1.4</html>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'PK\x03\x04',
    'x',
  ]) {
    expect(await typeOf(text)).toMatchObject({ code: 'unsupported_file' });
  }
});

test('size is refused when announced, and counted again while streaming', async () => {
  const { owner, announce, drafts } = await setUp();
  expect((await announce(30 * 2 ** 20)).json().message).toContain(
    'This file is 30 MB, and the limit is 25 MB.',
  );
  const { id } = (await announce(100)).json();
  const response = await owner.call(
    'PUT',
    `/documents/${id}/file`,
    Readable.from([pdfOf(limits.fileBytes), Buffer.of(0)]),
  );
  expect([response.statusCode, drafts()]).toEqual([413, []]);
});

test('parallel reservations cannot pass 2 GB, and deleting gives room back', async () => {
  const { owner, announce } = await setUp();
  const answers = await Promise.all(Array.from({ length: 90 }, () => announce(limits.fileBytes)));
  const accepted = answers.filter(({ statusCode }) => statusCode === 200);
  expect(accepted).toHaveLength(81);
  await owner.call('PUT', '/assets', {
    changes: [deletionOf({ type: 'document', id: accepted[0].json().id })],
  });
  expect((await announce(limits.fileBytes)).statusCode).toBe(200);
});

test('an upload may be repeated but not replaced, and goes with its document', async () => {
  const { owner, pathOf, drafts } = await setUp();
  const { id } = await upload(owner);
  expect((await owner.call('PUT', `/documents/${id}/file`, PDF)).statusCode).toBe(200);
  expect((await owner.call('PUT', `/documents/${id}/file`, pdfOf(99))).statusCode).toBe(409);
  await owner.call('PUT', '/assets', { changes: [deletionOf({ type: 'document', id })] });
  expect([existsSync(pathOf(id)), drafts()]).toEqual([false, []]);
});

test('a link lasts 15 minutes and cannot be altered', async () => {
  const { server, owner, link } = await setUp();
  const [first, second] = [await upload(owner), await upload(owner)];
  const path = await link(first.id);
  expect((await server.call('GET', path.replace(first.id, second.id))).statusCode).toBe(403);
  server.clock.advance(15 * MINUTE);
  expect((await server.call('GET', path)).statusCode).toBe(403);
});

test('no part of a flipped, cut or swapped file is served', async () => {
  const { server, owner, download, pathOf } = await setUp();
  const [{ id }, other] = [await upload(owner, pdfOf(3 * CHUNK)), await upload(owner)];
  const sealed = readFileSync(pathOf(id));
  const flipped = Buffer.from(sealed);
  flipped[flipped.length - 99] ^= 1;
  for (const damage of [
    () => writeFileSync(pathOf(id), flipped),
    () => writeFileSync(pathOf(id), sealed.subarray(0, 16 + CHUNK + 29)),
    () => writeFileSync(pathOf(id), ''),
    () => copyFileSync(pathOf(other.id), pathOf(id)),
  ]) {
    damage();
    expect((await download(id)).json()).toMatchObject({ code: 'server_error' });
  }
  expect(server.reported.splice(0)).toHaveLength(4);
});
