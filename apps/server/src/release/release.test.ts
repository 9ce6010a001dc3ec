import { DAY } from '@organizer/core/dates/instant';
import { assetEdit, newAsset } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { codeIn } from '../../../../tests/support/client';
import { NoSuchMailbox } from '../platform/mail/mailer';
import { markRestored, settleRestore } from '../platform/restored';
import { PDF, pathIn, startHousehold, upload } from '../testing/household';

async function release({ server, owner, anna }) {
  await server.admin('POST', '/admin/test/force-deadline', { email: owner.email });
  await server.runJob();
  return (await anna.releases()).at(-1);
}

test.each([
  [false, false],
  [true, false],
  [false, true],
  [true, true],
])(
  'with values %s and notes %s, the preview and the page hold what was chosen and no more',
  async (includeValues, includeNotes) => {
    const household = await startHousehold();
    const { server, owner, anna, open } = household;
    const policy = newAsset({
      kind: 'insurance',
      name: '<b>Policy</b>',
      amount: '717',
      insured: { amount: '919', currency: 'EUR' },
      notes: 'NOTE',
      beneficiaryNote: 'HEIR',
      locationText: 'PLACE',
      whoToCall: 'BROKER',
      instructions: 'STEPS',
      sharePercent: '37.5',
    });
    const excluded = newAsset({ kind: 'insurance', name: 'EXCLUDED' });
    await owner.call('PUT', '/assets', {
      changes: [
        policy,
        excluded,
        newAsset({ kind: 'insurance', name: 'LOAN', isLiability: true, securedOn: policy.id }),
        newAsset({ kind: 'insurance', name: 'CLOSED', closedOn: '2027-01-05' }),
      ],
    });
    await upload(owner, PDF, { title: 'ATTACHED', assetId: policy.id });
    await anna.choose({
      groups: ['insurance'],
      excludedAssetIds: [excluded.id],
      includeValues,
      includeNotes,
    });

    const preview = (await owner.call('GET', `/contacts/${anna.id}/preview`)).body.replace(policy.id, '');
    const { body } = await (await open(await release(household))).get();
    // The random id in a link can hold any three digits.
    const page = body.split('<main>')[1].replace(/href="[^"]*"/g, '');
    expect(page).toContain('&#60;b&#62;Policy');
    for (const shown of [preview, page]) {
      expect(shown).not.toMatch(/EXCLUDED|LOAN|CLOSED|ATTACHED|Savings/);
      for (const amount of ['717', '919', '37.5']) expect(shown.includes(amount)).toBe(includeValues);
      for (const note of ['NOTE', 'HEIR', 'PLACE', 'BROKER', 'STEPS'])
        expect(shown.includes(note)).toBe(includeNotes);
    }
    expect(server.mailer.sent.map(({ html }) => html).join()).not.toMatch(/Policy|NOTE/);
  },
);

test('only shared documents download, and only after the code', async () => {
  const household = await startHousehold();
  const { server, owner, documentId, open } = household;
  const secret = await upload(owner);
  const mail = await release(household);
  expect((await server.call('GET', `${pathIn(mail)}/documents/${documentId}`)).statusCode).toBe(403);
  const browser = await open(mail);
  expect((await browser.get(`/documents/${documentId}`)).rawPayload).toEqual(PDF);
  expect((await browser.get(`/documents/${secret.id}`)).statusCode).toBe(404);
});

test('after release the package can only shrink', async () => {
  const household = await startHousehold();
  const { owner, anna, savings, documentId, open } = household;
  const browser = await open(await release(household));
  await owner.call('PUT', '/assets', {
    changes: [newAsset({ name: 'Added later' }), assetEdit(savings.id, { notes: 'NOTE' })],
  });
  await anna.choose({ groups: ['bank'], includeValues: true, includeNotes: true, message: 'NEW WORDS' });

  const page = (await browser.get()).body;
  expect(page).toContain('Savings');
  expect(page).not.toMatch(/Added later|5,000|NOTE|NEW WORDS|Terms/);
  expect((await browser.get(`/documents/${documentId}`)).statusCode).toBe(404);
});

test('release, revoke, go idle again: the new code works and the old one does not', async () => {
  const household = await startHousehold();
  const { owner, anna, documentId, open } = household;
  const first = await release(household);
  const browser = await open(first);
  await owner.call('DELETE', `/contacts/${anna.id}/grant`);
  expect((await browser.get(`/documents/${documentId}`)).statusCode).toBe(410);

  const second = await release(household);
  expect((await open(first)).entered.statusCode).toBe(410);
  expect((await open(second, codeIn(first))).entered.statusCode).toBe(403);
  expect((await (await open(second)).get()).body).toContain('Savings');
});

test.each([new Error('Try later'), new NoSuchMailbox()])(
  'a release refused for ten days (%s) goes out afterwards, and its 7 days start then',
  async (refusal) => {
    const household = await startHousehold();
    const { server, anna, open, passDays } = household;
    server.mailer.refuse = () => refusal;
    await release(household);
    await passDays(10);
    server.mailer.refuse = undefined;
    await passDays(7);
    const browser = await open((await anna.releases())[0]);
    expect((await browser.get()).body).toContain('Savings');
    await passDays(1);
    expect((await browser.get()).body).toContain('Your code has expired');
  },
);

test('a release that was refused for over a year is still tried after a restore', async () => {
  const household = await startHousehold();
  const { server, anna, passDays } = household;
  server.mailer.refuse = ({ to }) => (to === anna.email ? new NoSuchMailbox() : undefined);
  await release(household);
  server.clock.advance(400 * DAY);
  await markRestored(server.ctx.db, server.ctx.config);
  await settleRestore(server.ctx);
  server.mailer.refuse = undefined;
  await passDays(8);
  expect(await anna.releases()).toHaveLength(1);
});

test('a slow reader, or one who guessed too often, gets a fresh code, until the owner returns', async () => {
  const household = await startHousehold();
  const { server, owner, anna, open, passDays } = household;
  const mail = await release(household);
  const renew = () => server.call('POST', `${pathIn(mail)}/new-code`);
  for (let guess = 0; guess < 10; guess++) await open(mail, 'wrong');
  expect((await open(mail)).entered.body).toContain('tried too often');

  await passDays(40);
  await renew();
  expect((await (await open((await anna.releases()).at(-1))).get()).body).toContain('Savings');
  await owner.call('POST', '/activity');
  expect((await renew()).statusCode).toBe(410);
});

test('a new code can be typed where it was asked for, and a form’s address leads back to its page', async () => {
  const household = await startHousehold();
  const { server } = household;
  const path = pathIn(await release(household));
  expect((await server.submit(`${path}/new-code`)).body).toContain('name="code"');
  expect((await server.call('GET', `${path}/new-code`)).headers.location).toBe(path);
  expect((await server.call('GET', '/ask/code')).headers.location).toBe('/ask');
});

test('fresh codes end twelve months after the release', async () => {
  const household = await startHousehold();
  const mail = await release(household);
  household.server.clock.set(Date.parse('2028-03-10T09:00:00Z'));
  expect((await household.server.call('POST', `${pathIn(mail)}/new-code`)).statusCode).toBe(410);
});

test('a server that was down for the whole year of fresh codes still reminds someone who never looked', async () => {
  const { server, anna, open, passUntil } = await startHousehold();
  await passUntil('released');
  server.clock.advance(400 * DAY);
  await server.runJob();
  const releases = await anna.releases();
  expect([releases.length, (await open(releases.at(-1))).entered.statusCode]).toEqual([2, 303]);
});
