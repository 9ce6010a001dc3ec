import { openImport, readImport } from '@organizer/core/import/read';
import { deletionOf, newAsset, pointChange } from '@organizer/core/testing/changes';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { filesIn, xmlIn } from '../../../../tests/support/archives';
import { PDF, startHousehold, upload } from '../testing/household';
import { startTestServer } from '../testing/test-server';

const pathOf = (response) => new URL(response.json().url).pathname;
const exportOf = async (server, owner) =>
  (await server.call('GET', pathOf(await owner.call('GET', '/export')))).rawPayload;
const restore = async (server, owner, zip) =>
  server.call('PUT', pathOf(await owner.call('POST', '/export/restore')), Buffer.from(zip));
const dataIn = (zip) => JSON.parse(String(filesIn(zip)['data.json']));
const byId = (items) => items.sort((a, b) => a.id.localeCompare(b.id));

async function startExported() {
  const home = await startHousehold();
  const { server, owner, anna, savings } = home;
  const loan = newAsset({
    name: '=1+1',
    isLiability: true,
    securedOn: savings.id,
    sharePercent: '50',
    amount: '463.872',
    currency: 'LYD',
    notes: 'Two\nlines',
  });
  loan.points.push(
    pointChange({ amount: '999999999999999.125', currency: 'LYD', date: '2026-01-01' }),
    pointChange({ amount: '7', currency: 'LYD', rank: 1 }),
  );
  const fields = {
    baseCurrency: 'EUR',
    ownRates: { UYW: { price: '0.25', quotedIn: 'EUR', date: '2027-01-01' } },
  };
  await owner.call('PUT', '/assets', {
    changes: [
      loan,
      { type: 'preferences', id: 'preferences', fields, stamps: { baseCurrency: 5, ownRates: 5 } },
    ],
  });
  await upload(owner, Buffer.concat([PDF, Buffer.alloc(700_000, 'abc')]), {
    title: 'Police – Müller 保险',
    folder: 'insurance',
    assetId: loan.id,
  });
  await owner.call('PUT', `/contacts/${anna.id}/access`, {
    requestWaitDays: 14,
    passphrase: 'harbor lights',
  });
  const elsewhere = await startTestServer();
  return { ...home, zip: await exportOf(server, owner), elsewhere, newcomer: await elsewhere.addOwner() };
}

test('an export restored on another server exports the same, with contacts unconfirmed and the plan off', async () => {
  const { zip, elsewhere, newcomer } = await startExported();
  // Packed again, as by someone who unzipped it first.
  expect((await restore(elsewhere, newcomer, zipSync(unzipSync(zip)))).json()).toEqual({
    assets: 2,
    documents: 2,
    contacts: 1,
    missingFiles: 0,
  });
  expect((await restore(elsewhere, newcomer, zip)).json()).toMatchObject({ assets: 2, contacts: 1 });

  const again = await exportOf(elsewhere, newcomer);
  const contentOf = (zip) => {
    const { assets, documents, contacts, preferences } = dataIn(zip);
    const { 'data.json': _data, 'Assets.xlsx': _sheet, ...files } = filesIn(zip);
    return {
      assets: byId(assets),
      documents: byId(documents),
      contacts,
      preferences,
      files: Object.entries(files)
        .map(([path, bytes]) => path + bytes.toString('hex'))
        .sort(),
    };
  };
  expect(contentOf(again)).toEqual(contentOf(zip));
  expect(Object.keys(filesIn(again))).toContain('Documents/Insurance/Police – Müller 保险.pdf');
  expect([
    (await newcomer.call('GET', '/contacts')).json().contacts[0].verifiedAt,
    dataIn(again).plan.status,
  ]).toEqual([null, 'off']);
  expect(await elsewhere.mailTo('anna@example.com')).toEqual([]);
});

test('its spreadsheet keeps text as text and every digit, and can be imported', async () => {
  const sheet = filesIn((await startExported()).zip)['Assets.xlsx'];
  expect(xmlIn(sheet)).not.toContain('<f>');
  expect(xmlIn(sheet)).toContain('999999999999999.125');
  const { assets } = await readImport(await openImport(sheet, '2027-03-10'), {
    currency: 'USD',
    today: '2027-03-10',
  });
  expect(assets.find(({ stated }) => stated.name === '=1+1')).toMatchObject({
    stated: { isLiability: true, sharePercent: '50' },
    history: [{ amount: '7.000', currency: 'LYD' }],
  });
});

test('an account with things in it is refused, and one that was emptied is not', async () => {
  const { zip, savings, elsewhere, newcomer } = await startExported();
  const own = newAsset();
  await newcomer.call('PUT', '/assets', { changes: [own, deletionOf(savings)] });
  expect((await restore(elsewhere, newcomer, zip)).json().code).toBe('account_not_empty');
  await newcomer.call('PUT', '/assets', { changes: [deletionOf(own)] });
  await restore(elsewhere, newcomer, zip);
  const { assets, contacts, documents } = dataIn(await exportOf(elsewhere, newcomer));
  expect(assets.find(({ isLiability }) => isLiability).securedOn).toBe(
    assets.find(({ name }) => name === 'Savings').id,
  );
  expect(contacts[0].disclosure.documentIds).toEqual([documents.find(({ title }) => title === 'Terms').id]);
});

test('what is no export, or a newer one, is refused with its cause, and a damaged file is counted', async () => {
  const { zip, elsewhere, newcomer } = await startExported();
  const files = filesIn(zip);
  const changed = (data) =>
    zipSync({ ...files, 'data.json': Buffer.from(JSON.stringify({ ...dataIn(zip), ...data })) });
  for (const [bytes, cause] of [
    [zip.subarray(0, 5000), 'only part'],
    [zipSync({ a: PDF }), 'no data.json'],
    [changed({ version: 2 }), 'newer version'],
    [changed({ assets: [{}] }), 'assets.0'],
  ])
    expect((await restore(elsewhere, newcomer, bytes)).json().message).toContain(cause);
  expect((await newcomer.call('GET', '/assets')).json().records).toEqual([]);
  expect(
    (
      await restore(
        elsewhere,
        newcomer,
        zipSync({ ...files, 'Documents/Contracts/Terms.pdf': Buffer.from('%PDF-1.4 other') }),
      )
    ).json().missingFiles,
  ).toBe(1);
});

test('amounts with no, two and three decimals are exported as they were entered', async () => {
  const server = await startTestServer();
  const owner = await server.addOwner();
  const amounts = { KRW: '500000', HUF: '1200.50', LYD: '463.872' };
  await owner.call('PUT', '/assets', {
    changes: Object.entries(amounts).map(([currency, amount]) => newAsset({ currency, amount })),
  });
  const exported = JSON.stringify(dataIn(await exportOf(server, owner)).assets);
  for (const amount of Object.values(amounts)) expect(exported).toContain(`"amount":"${amount}"`);
});
