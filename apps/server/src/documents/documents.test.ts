import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { MINUTE } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { deletionOf } from '@organizer/core/testing/changes';
import { expect, test, vi } from 'vitest';
import { makeLockedPdf } from '../../../../tests/support/pdf';
import { PDF, upload } from '../testing/household';
import { storedFilesOf } from '../testing/stored-files';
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
    stored: storedFilesOf(server.ctx, owner.id),
  };
}

test.each([100, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK, limits.fileBytes])(
  'a file of %i bytes comes back whole, and is unreadable on disk',
  async (size) => {
    const { owner, download, stored } = await setUp();
    const bytes = pdfOf(size);
    const { id } = await upload(owner, bytes);
    expect((await download(id)).rawPayload.equals(bytes)).toBe(true);
    expect((await stored.read(id)).includes('The terms')).toBe(false);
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

test('a locked PDF, a PDF after a byte-order mark and a HEIC of no declared type come back byte for byte', async () => {
  const { owner, download } = await setUp();
  for (const [bytes, type] of [
    [await makeLockedPdf('sesame'), 'application/pdf'],
    [Buffer.concat([Buffer.from('\ufeff'), PDF]), 'application/pdf'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'image/heic'],
  ]) {
    const { id } = await upload(owner, bytes, { mimeType: 'application/octet-stream' });
    const { rawPayload, headers } = await download(id);
    expect([rawPayload, headers['content-type']]).toEqual([bytes, type]);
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
  const { owner, stored, drafts } = await setUp();
  const { id } = await upload(owner);
  expect((await owner.call('PUT', `/documents/${id}/file`, PDF)).statusCode).toBe(200);
  expect((await owner.call('PUT', `/documents/${id}/file`, pdfOf(99))).statusCode).toBe(409);
  await owner.call('PUT', '/assets', { changes: [deletionOf({ type: 'document', id })] });
  expect([await stored.read(id), drafts()]).toEqual([null, []]);
});

test('a slow store holds nobody up, and neither a rival upload nor a deletion meanwhile leaves a wrong file', async () => {
  const { server, owner, announce, download, stored } = await setUp();
  const { draft } = server.ctx.files;
  let meanwhile;
  server.ctx.files.draft = async (content) => {
    const made = await draft(content);
    return { ...made, publish: (key) => meanwhile().then(() => made.publish(key)) };
  };
  const send = async (id, bytes) => (await owner.call('PUT', `/documents/${id}/file`, bytes)).statusCode;
  const [{ id }, deleted] = [(await announce(99)).json(), (await announce(99)).json()];

  meanwhile = async () => expect(await send(id, pdfOf(99))).toBe(409);
  expect([await send(id, PDF), (await download(id)).rawPayload]).toEqual([200, PDF]);
  meanwhile = () =>
    owner.call('PUT', '/assets', { changes: [deletionOf({ type: 'document', id: deleted.id })] });
  expect([await send(deleted.id, PDF), await stored.read(deleted.id)]).toEqual([404, null]);
});

test('a process that starts leaves the room that another may be filling, until it expires', async () => {
  const { server, announce } = await setUp();
  const reserved = () => server.ctx.db.selectFrom('files').selectAll().execute();
  await announce(99);
  await (await startTestServer(server)).runJob();
  expect(await reserved()).toHaveLength(server.ctx.config.DATABASE_URL ? 1 : 0);
  server.clock.advance(30 * MINUTE);
  const { id } = (await announce(99)).json();
  server.clock.advance(30 * MINUTE);
  await server.runJob();
  expect(await reserved()).toMatchObject([{ document_id: id }]);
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
  const { server, owner, download, stored } = await setUp();
  const [{ id }, other] = [await upload(owner, pdfOf(3 * CHUNK)), await upload(owner)];
  const sealed = await stored.read(id);
  const flipped = Buffer.from(sealed);
  flipped[flipped.length - 99] ^= 1;
  for (const damaged of [
    flipped,
    sealed.subarray(0, 16 + CHUNK + 29),
    Buffer.of(0),
    await stored.read(other.id),
  ]) {
    await stored.replace(id, damaged);
    expect((await download(id)).json()).toMatchObject({ code: 'server_error' });
  }
  expect(server.reported.splice(0)).toHaveLength(4);
});

test('a cut connection leaves no half file and no reserved room', async () => {
  const { server, owner, announce, drafts } = await setUp();
  const { id } = (await announce(limits.fileBytes)).json();
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const sending = request(`${url}/documents/${id}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${owner.tokens.accessToken}` },
  }).on('error', () => {});
  sending.write(pdfOf(3 * CHUNK));
  await vi.waitFor(() => expect(drafts()).toHaveLength(1), 20_000);
  sending.destroy();
  await vi.waitFor(
    async () =>
      expect([drafts(), await server.ctx.db.selectFrom('files').selectAll().execute()]).toEqual([[], []]),
    20_000,
  );
});

test('a full disk says so, and leaves no half file and no reserved room', async () => {
  const { server, owner, announce, drafts, stored } = await setUp();
  const { id } = (await announce(limits.fileBytes)).json();
  const { draft } = server.ctx.files;
  server.ctx.files.draft = (content) =>
    draft(
      (async function* () {
        let room = CHUNK;
        for await (const piece of content) {
          yield piece;
          room -= piece.length;
          if (room < 0) throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
        }
      })(),
    );
  const response = await owner.call('PUT', `/documents/${id}/file`, pdfOf(3 * CHUNK));
  expect([response.statusCode, server.reported.splice(0).length]).toEqual([507, 1]);
  expect([
    drafts(),
    await stored.read(id),
    await server.ctx.db.selectFrom('files').selectAll().execute(),
  ]).toEqual([[], null, []]);
});
