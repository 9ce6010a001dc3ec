import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { createCanvas } from '@napi-rs/canvas';
import { HOUR } from '@organizer/core/dates/instant';
import { deletionOf, newDocument } from '@organizer/core/testing/changes';
import { PDFDocument } from 'pdf-lib';
import PdfKit from 'pdfkit';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { makeLockedPdf, makeScan } from '../../../../tests/support/pdf';
import { printoutOf } from '../platform/archive/printout';
import { PDF, upload } from '../testing/household';
import { storedFilesOf } from '../testing/stored-files';
import { everythingStored } from '../testing/stored-rows';
import { startTestServer } from '../testing/test-server';
import { CannotRead, createReader } from './reader-process';
import { readWaitingDocuments, startReading, stopReading } from './readings';

async function startVault(options?) {
  const server = await startTestServer(options);
  const owner = await server.addOwner();
  onTestFinished(() => stopReading(server.ctx));
  return {
    server,
    owner,
    add: async (title, bytes) => (await upload(owner, bytes, { title })).id,
    read: () => readWaitingDocuments(server.ctx),
    search: async (query, who = owner) =>
      (await who.call('POST', '/documents/search', { query })).json().matches,
    readingOf: async (id) =>
      (await owner.call('GET', '/assets')).json().records.find((record) => record.id === id).file.reading,
    draw: (id, body = {}) => owner.call('POST', `/documents/${id}/page`, body),
  };
}

const idsOf = (matches) => matches.map(({ id }) => id).sort();

test('words are found in titles, text layers, scans and photos, sealed, and go with their document', async () => {
  const { server, owner, add, read, search, readingOf } = await startVault();
  const policy = await add(
    'Life policy',
    await printoutOf([
      [
        'paragraph',
        'It is agreed between both parties that the named Bénéficiaire is Zoë, daughter of the insured, in all events and at all times.',
      ],
    ]),
  );
  const photo = await add(
    'Photo',
    await sharp(await makeScan('Harbor cottage deed'))
      .rotate(180)
      .toBuffer(),
  );
  const scanned = await PDFDocument.create();
  scanned.addPage();
  scanned.addPage().drawImage(await scanned.embedPng(await makeScan('Lighthouse cottage lease')), {
    x: 20,
    y: 600,
    width: 500,
    height: 100,
  });
  const scan = await add('Scan', Buffer.from(await scanned.save()));
  await read();

  expect(idsOf(await search('COTTAGE'))).toEqual([photo, scan].sort());
  expect(idsOf(await search('“life zøe”'))).toEqual([policy]);
  const [{ snippet }] = await search('beneficiaire');
  expect(snippet.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    '…parties that the named [Bénéficiaire] is Zoë, daughter of the insured, in all events…',
  );
  expect(await search('cottage', await server.addOwner())).toEqual([]);
  expect(await readingOf(scan)).toEqual({ pages: 2 });
  expect((await owner.call('GET', `/documents/${scan}/thumbnail`)).json()).toMatchObject({ height: 160 });

  expect(await everythingStored(server.ctx)).not.toMatch(/cottage|image\/jpeg/i);
  await owner.call('PUT', '/assets', {
    changes: [policy, photo, scan].map((id) => deletionOf({ type: 'document', id })),
  });
  expect(await server.ctx.db.selectFrom('readings').selectAll().execute()).toEqual([]);
});

test.each(['a search', 'a deletion', 'a new document'])(
  'a damaged index does not stop %s, and is made again',
  async (first) => {
    const reports = [];
    const { server, owner, add, read, search } = await startVault();
    server.ctx.report = (_, during) => reports.push(during);
    const paper = await printoutOf([['paragraph', 'Harbor cottage. '.repeat(30)]]);
    const [kept, deleted] = [await add('Deed', paper), await add('Draft', paper)];
    await read();
    await server.ctx.db
      .updateTable('catalog_volumes')
      .set({ sealed: Buffer.alloc(40, 1) })
      .execute();

    if (first === 'a search') expect(idsOf(await search('deed'))).toEqual([kept]);
    if (first === 'a new document') await add('Lease', PDF).then(read);
    const changes = [deletionOf({ type: 'document', id: deleted })];
    expect((await owner.call('PUT', '/assets', { changes })).statusCode).toBe(200);
    await read();
    expect(idsOf(await search('cottage'))).toEqual([kept]);
    expect(reports).toEqual(['opening the search index']);
  },
);

test('a word is found however it was typeset, also far down a till receipt', async () => {
  const { add, read, search } = await startVault();
  const text = `The benefi-\nciary of AB\u2011123 has 80 m² under ΑΣΦΑΛΕΙΑ. ${'More terms. '.repeat(30)}`;
  const policy = await add('Policy', await printoutOf([['paragraph', text]]));
  const strip = sharp(await makeScan('Dishwasher warranty'))
    .resize(600)
    .extend({ top: 11_000, background: 'white' });
  const receipt = await add('Receipt', await strip.toBuffer());
  await read();
  for (const query of ['beneficiary', 'ab-123', 'AB123', '80 m²', 'ΑΣ'])
    expect(idsOf(await search(query)), query).toEqual([policy]);
  expect(idsOf(await search('dishwasher'))).toEqual([receipt]);
});

test('Arabic is found, whether its letters were printed from the left or even set backwards', async () => {
  const { add, read, search } = await startVault();
  // As a browser prints it: each letter by itself, and here with the Persian yeh.
  function printed(letters) {
    const pdf = new PdfKit().text('More terms. '.repeat(30));
    pdf.font('node_modules/dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
    let left = 72;
    for (const [place, letter] of letters.entries()) {
      pdf.fontSize(12 + (place % 2) / 10).text(letter, left, 300, { lineBreak: false });
      left += pdf.widthOfString(letter);
    }
    pdf.end();
    return buffer(pdf);
  }
  const letters = [...'وثیقة سكن'];
  await add('Printed', await printed([...letters].reverse()));
  await add('Backwards', await printed(letters));
  await read();
  const endings = (await search('وثيقة سكن')).map(({ snippet }) => snippet.slice(-3).map(({ text }) => text));
  expect(endings).toEqual(Array(2).fill(['وثیقة', ' ', 'سكن']));
});

test('a search follows each reading, renaming and deletion, and every match of a long list has a snippet', async () => {
  const { owner, add, read, search } = await startVault();
  const push = (...changes) => owner.call('PUT', '/assets', { changes });
  await push(...Array.from({ length: 300 }, () => newDocument({ title: 'Mooring fee' })));
  const id = await add('Lease', await printoutOf([['paragraph', 'One mooring. '.repeat(30)]]));
  expect([idsOf(await search('lease')), await search('lease mooring')]).toEqual([[id], []]);
  await read();
  expect(idsOf(await search('lease mooring'))).toEqual([id]);
  expect(await search('mooring')).toHaveLength(301);
  const { snippet } = (await owner.call('POST', `/documents/${id}/snippet`, { query: 'mooring' })).json();
  expect(snippet).toContainEqual({ text: 'mooring.', isMatch: true });

  await push({ type: 'document', id, fields: { title: 'Berth' }, stamps: { title: 1 } });
  expect([await search('lease'), idsOf(await search('berth mooring'))]).toEqual([[], [id]]);
  await push(deletionOf({ type: 'document', id }));
  expect([await search('berth'), (await search('mooring')).length]).toEqual([[], 300]);
});

test('a file that is damaged on the disk does not hold up the next', async () => {
  const { server, owner, add, read, readingOf } = await startVault();
  await storedFilesOf(server.ctx, owner.id).replace(await add('Damaged', PDF), Buffer.of(0));
  server.clock.advance(1);
  const next = await add('Next', PDF);
  await read();
  expect([server.reported.splice(0).length, (await readingOf(next)).pages]).toEqual([1, 0]);
});

test('a turned photo is shown upright, and a locked PDF asks for its password each time', async () => {
  const { add, draw } = await startVault();
  const sideways = await sharp(createCanvas(300, 100).toBuffer('image/png'))
    .jpeg()
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect((await draw(await add('Photo', sideways))).json()).toMatchObject({
    width: 100,
    height: 300,
    pages: 1,
  });

  const locked = await add('Locked', await makeLockedPdf('open sesame'));
  expect((await draw(locked, { password: 'open sesame', page: 2 })).json()).toMatchObject({
    pages: 2,
    height: 2000,
  });
  expect((await draw(locked, { password: 'open sesame', page: 3 })).statusCode).toBe(404);
  for (const body of [{}, { password: 'wrong' }])
    expect((await draw(locked, body)).json().code).toBe('password');
});

// Drawn 128 by 64, red on the left and blue on the right, and encoded by libheif with a quarter turn, as phones do.
test('a HEIC is decoded, and turned upright', async () => {
  const { add, draw } = await startVault();
  const { uri, width, height } = (
    await draw(await add('Photo', readFileSync(new URL('turned.heic', import.meta.url))))
  ).json();
  const pixels = await sharp(Buffer.from(uri.split(',')[1], 'base64'))
    .raw()
    .toBuffer();
  const colorOf = (pixel) => [...pixel].map((level) => Math.round(level / 255));
  expect({
    width,
    height,
    top: colorOf(pixels.subarray(0, 3)),
    bottom: colorOf(pixels.subarray(-3)),
  }).toEqual({
    width: 64,
    height: 128,
    top: [1, 0, 0],
    bottom: [0, 0, 1],
  });
});

test('a file that cannot be read says why, stays stored, and does not hold up the next', async () => {
  const { owner, add, read, readingOf, draw } = await startVault();
  const vast = await sharp({ create: { width: 11_000, height: 11_000, channels: 3, background: 'white' } })
    .toColorspace('b-w')
    .png()
    .toBuffer();
  const ids = [
    await add('Broken', PDF),
    await add('Vast', vast),
    await add('Locked', await makeLockedPdf('x')),
    await add('Fine', await printoutOf([['paragraph', 'word '.repeat(20)]])),
  ];
  await read();
  expect(await Promise.all(ids.map(async (id) => (await readingOf(id)).problem))).toEqual([
    'unreadable',
    'unreadable',
    'password',
    undefined,
  ]);
  expect((await draw(ids[0])).json().message).toContain('you can still download it');
  expect((await owner.call('GET', `/documents/${ids[0]}/link`)).statusCode).toBe(200);
});

test('a reader that takes too long is ended', async () => {
  const reader = createReader(1);
  await expect(reader.ask('open', { bytes: PDF, mimeType: 'application/pdf' })).rejects.toBeInstanceOf(
    CannotRead,
  );
  expect(reader.isRunning()).toBe(false);
});

test('reading resumes after a stop, and after a crash', async () => {
  const { server, add } = await startVault();
  const text = await printoutOf([['paragraph', 'word '.repeat(20)]]);
  const [, crashed] = [await add('Stopped', text), await add('Crashed', text)];
  const waiting = ({ db }) =>
    db.selectFrom('readings').select('attempts').where('due_at', 'is not', null).execute();
  const stop = startReading(server.ctx);
  await expect.poll(() => waiting(server.ctx), { interval: 1 }).toContainEqual({ attempts: 1 });
  await stop();
  expect(await waiting(server.ctx)).toEqual([{ attempts: 0 }, { attempts: 0 }]);
  await server.ctx.db
    .updateTable('readings')
    .set({ attempts: 1, due_at: server.clock.now() + HOUR / 2 })
    .where('document_id', '=', crashed)
    .execute();
  await server.close();

  const restarted = await startVault(server);
  await restarted.read();
  expect(await waiting(restarted.server.ctx)).toHaveLength(1);
  server.clock.advance(HOUR);
  await restarted.read();
  expect(await waiting(restarted.server.ctx)).toEqual([]);
});

test('a language that is not installed stops the start, and says what to install', async () => {
  await expect(startTestServer({ env: { OCR_LANGUAGES: 'eng, deu' } })).rejects.toThrow(
    'npm install @tesseract.js-data/deu',
  );
});
