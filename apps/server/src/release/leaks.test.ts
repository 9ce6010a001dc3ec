import { assetGroups, assetKinds } from '@organizer/core/register/kinds';
import { newAsset, pointChange } from '@organizer/core/testing/changes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesIn, readPdf, xmlIn } from '../../../../tests/support/archives';
import { startHousehold, upload } from '../testing/household';

const NOTES = ['notes', 'beneficiaryNote', 'locationText', 'whoToCall', 'instructions'];
const MARKER = /zq[a-z]+\dx|(?<![\d.])8[0-4]7[1-3]5\d(?!\d)/g;

/** Words are `zq<field><index>x`, and amounts `8<index>7<field>59`. */
const word = (field, index) => `zq${field.toLowerCase()}${index}x`;
const amount = (index, field) => `8${index}7${{ current: 1, insured: 2, past: 3 }[field]}59`;
const markersIn = (text) => [...new Set(text.replace(/(\d),(\d)/g, '$1$2').match(MARKER))].sort();

const choice = fc.record({
  assets: fc.array(
    fc.record({
      kind: fc.constantFrom(...assetKinds),
      isLiability: fc.boolean(),
      isClosed: fc.integer({ min: 0, max: 5 }).map((n) => n === 3),
      isChosen: fc.boolean(),
      isExcluded: fc.integer({ min: 0, max: 3 }).map((n) => n === 1),
      hasSharedDocument: fc.boolean(),
    }),
    { minLength: 5, maxLength: 5 },
  ),
  groups: fc.subarray([...assetGroups]),
  includeValues: fc.boolean(),
  includeNotes: fc.boolean(),
  hasMessage: fc.boolean(),
});

function markedAsset({ kind, isLiability, isClosed }, index) {
  const asset = newAsset({
    ...Object.fromEntries(['name', 'institution', ...NOTES].map((field) => [field, word(field, index)])),
    ...{ kind, isLiability, closedOn: isClosed ? '2027-02-01' : null, referenceLast4: `R${index}ZQ` },
    ...{
      amount: amount(index, 'current'),
      currency: 'USD',
      insured: { amount: amount(index, 'insured'), currency: 'USD' },
    },
  });
  asset.points.push(pointChange({ amount: amount(index, 'past'), currency: 'USD', date: '2026-01-01' }));
  return asset;
}

const isShared = ({ groups }, { kind, isLiability, isClosed, isChosen, isExcluded }) =>
  !isClosed && !isExcluded && (isChosen || groups.includes(isLiability ? 'liability' : kind));

const authorised = (drawn) =>
  [
    ...(drawn.hasMessage ? [word('message', 0)] : []),
    ...drawn.assets.flatMap((asset, index) => [
      ...(asset.hasSharedDocument ? [word('title', index)] : []),
      ...(isShared(drawn, asset)
        ? [
            ...['name', 'institution', ...(drawn.includeNotes ? NOTES : [])].map((field) =>
              word(field, index),
            ),
            ...(drawn.includeValues ? [amount(index, 'current'), amount(index, 'insured')] : []),
          ]
        : []),
    ]),
  ].sort();

test('whatever the rules, each form of the package holds every authorised marker and no other', async () => {
  const property = fc.asyncProperty(choice, async (drawn) => {
    const { server, owner, anna, addContact, open } = await startHousehold();
    const assets = drawn.assets.map(markedAsset);
    await owner.call('PUT', '/assets', { changes: assets });
    const documents = [];
    for (const [index, { id }] of assets.entries())
      documents.push(
        await upload(owner, Buffer.from(`%PDF-1.4 ${word('file', index)}`), {
          title: word('title', index),
          assetId: id,
        }),
      );
    const idsOf = (items, flag) => items.filter((_, index) => drawn.assets[index][flag]).map(({ id }) => id);
    const { groups, includeValues, includeNotes } = drawn;
    await anna.choose({
      ...{ groups, includeValues, includeNotes, message: drawn.hasMessage ? word('message', 0) : '' },
      ...{
        assetIds: idsOf(assets, 'isChosen'),
        excludedAssetIds: idsOf(assets, 'isExcluded'),
        documentIds: idsOf(documents, 'hasSharedDocument'),
      },
    });
    await (await addContact('Ben')).choose({
      groups: assetGroups,
      includeValues: true,
      message: word('othermessage', 0),
    });

    const preview = (await owner.call('GET', `/contacts/${anna.id}/preview`)).body;
    await server.admin('POST', '/admin/test/force-deadline', { email: owner.email });
    await server.runJob();
    const browser = await open((await anna.releases())[0]);
    const {
      'Summary.pdf': pdf,
      'Assets and loans.xlsx': sheet,
      ...files
    } = filesIn((await browser.get('/everything')).rawPayload);

    for (const text of [preview, (await browser.get()).body, (await readPdf(pdf)).text, xmlIn(sheet)]) {
      expect(markersIn(text)).toEqual(authorised(drawn));
      expect(drawn.assets.map((_, index) => text.includes(`R${index}ZQ`))).toEqual(
        drawn.assets.map((asset) => isShared(drawn, asset)),
      );
    }
    const sharedFiles = drawn.assets.flatMap(({ hasSharedDocument }, index) =>
      hasSharedDocument ? [word('title', index), word('file', index)] : [],
    );
    expect(markersIn(Object.entries(files).join())).toEqual(sharedFiles.sort());
    for (const [index, { id }] of documents.entries())
      expect((await browser.get(`/documents/${id}`)).statusCode).toBe(
        drawn.assets[index].hasSharedDocument ? 200 : 404,
      );
    expect(markersIn(JSON.stringify(server.mailer.sent).replace(/http[^"\\]+/g, ''))).toEqual([]);
    await server.close();
  });
  await fc.assert(property, { seed: 2027, numRuns: 12 });
});
