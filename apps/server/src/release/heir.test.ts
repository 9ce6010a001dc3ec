import { newAsset } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { filesIn, readPdf, readSheets, xmlIn } from '../../../../tests/support/archives';
import { codeIn } from '../../../../tests/support/client';
import { printoutOf } from '../platform/archive/printout';
import { PDF, startHousehold, upload } from '../testing/household';
import { storedFilesOf } from '../testing/stored-files';

test('a contact who does not open the package is reminded at growing intervals, until they do', async () => {
  const { anna, open, passDays, passUntil } = await startHousehold();
  await passUntil('released');
  await passDays(28);
  expect(await anna.releases()).toHaveLength(4);
  expect((await open((await anna.releases())[3])).entered.statusCode).toBe(303);
  await passDays(60);
  expect(await anna.releases()).toHaveLength(4);
});

test('with a passphrase the mailbox is not enough, and it may be typed loosely', async () => {
  const { server, owner, anna, open, passUntil } = await startHousehold();
  expect(
    (await owner.call('PUT', `/contacts/${anna.id}/access`, { passphrase: '?!?!-#@&*' })).statusCode,
  ).toBe(400);
  await owner.call('PUT', `/contacts/${anna.id}/access`, { passphrase: 'Café on the Pier' });
  await passUntil('released');
  const [mail] = await anna.releases();
  expect(JSON.stringify(server.mailer.sent)).not.toContain('Pier');

  const without = await open(mail);
  expect([without.entered.statusCode, (await without.get('/everything')).statusCode]).toEqual([403, 403]);
  expect((await (await open(mail, codeIn(mail), ' cafe on the pier. ')).get()).body).toContain('Savings');
  for (let guess = 0; guess < 10; guess++) await open(mail, codeIn(mail), `guess ${guess}`);
  expect((await open(mail, codeIn(mail), 'Café on the Pier')).entered.body).toContain('tried too often');
});

test('the ZIP holds a summary, a spreadsheet and the originals, with every name and amount intact', async () => {
  const { server, owner, anna, open, passUntil } = await startHousehold();
  const changes = [
    newAsset({ name: '=1+1', institution: 'Łódź Банк', amount: '463.872', currency: 'LYD' }),
    newAsset({ name: '<b>x</b> 保险', institution: 'łódź банк', amount: '1200.50', currency: 'HUF' }),
    newAsset({ name: 'Loan', isLiability: true, amount: '500000', currency: 'KRW' }),
  ];
  await owner.call('PUT', '/assets', { changes });
  const documentIds = [];
  for (const title of ['Contract', 'contract', '../x', 'Police – Müller 保险.pdf', 'Ruined'])
    documentIds.push((await upload(owner, PDF, { title })).id);
  await anna.choose({
    groups: ['bank', 'liability'],
    documentIds,
    includeValues: true,
    message: 'Take your time.',
  });
  await passUntil('released');
  await storedFilesOf(server.ctx, owner.id).replace(documentIds[4], Buffer.from('ruined'));

  const browser = await open((await anna.releases())[0]);
  expect((await browser.get()).body).toMatch(/HUF\s1,200\.50.*LYD\s463\.872.*−₩500,000</s);
  const { rawPayload, headers } = await browser.get('/everything');
  expect(server.reported.splice(0)).toHaveLength(1);
  expect(Number(headers['content-length'])).toBe(rawPayload.length);
  const { 'Summary.pdf': summary, 'Assets and loans.xlsx': spreadsheet, ...documents } = filesIn(rawPayload);
  expect(documents).toEqual({
    'Documents/x.pdf': PDF,
    'Documents/contract.pdf': PDF,
    'Documents/Contract (2).pdf': PDF,
    'Documents/Police – Müller 保险.pdf': PDF,
    'Documents/Ruined.pdf (damaged).txt': expect.any(Buffer),
  });

  const { text } = await readPdf(summary);
  expect(text).toMatch(/cannot be printed.*not proof of death.*not a will.*Take your time.*First steps/);
  expect(text).toMatch(
    /łódź банк <b>x<\/b> □□ HUF 1,200\.50.*Jan 4, 2027 =1\+1 LYD 463\.872.*no institution.*Loan \(a loan\) −₩500,000 \(KRW\)/,
  );
  const [head, ...rows] = (await readSheets(spreadsheet))['Assets and loans'];
  expect(rows.map((row) => [row[0], row[head.indexOf('Whole value')]])).toEqual([
    ['<b>x</b> 保险', 1200.5],
    ['=1+1', 463.872],
    ['Savings', 5000],
    ['Loan', -500000],
  ]);
  expect(xmlIn(spreadsheet)).not.toContain('<f>');
});

test('the owner can print the summary of everything, and a one-page letter that holds no secret', async () => {
  const { server, owner, anna } = await startHousehold();
  await owner.call('PUT', `/contacts/${anna.id}/access`, {
    requestWaitDays: 14,
    passphrase: 'harbor lights',
  });
  const print = async (path) =>
    readPdf(
      (await server.call('GET', new URL((await owner.call('GET', path)).json().url).pathname)).rawPayload,
    );

  expect((await print('/plan/summary')).text).toMatch(/Savings €5,000\.00.*Terms/);
  const letter = await print(`/contacts/${anna.id}/letter`);
  expect(letter).toEqual({ pages: 1, text: expect.stringMatching(/6 months.*passphrase.*\/ask.*14 days/) });
  expect(letter.text).not.toMatch(/harbor|Savings/);
});

test('numbers beside right-to-left words are printed the right way round', async () => {
  const { text } = await readPdf(
    await printoutOf([
      ['paragraph', 'חשבון ב-50,000'],
      ['paragraph', 'حساب ١٢٣٤'],
    ]),
  );
  expect(text).toMatch(/50,000.*1234/);
});
