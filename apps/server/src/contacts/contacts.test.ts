import { MINUTE } from '@organizer/core/dates/instant';
import { deletionOf, newAsset } from '@organizer/core/testing/changes';
import { expect, test } from 'vitest';
import { NoSuchMailbox } from '../platform/mail/mailer';
import { pathIn, startHousehold } from '../testing/household';

async function passVisitedDays({ owner, passDays }, days) {
  for (let left = days; left > 0; left -= 100) {
    await passDays(Math.min(left, 100));
    await owner.call('POST', '/activity');
  }
}

test('a declined invitation is passed on once, and can still be accepted', async () => {
  const { server, owner, addContact, mails, contacts } = await startHousehold();
  const ben = await addContact('Ben', { confirmed: false });
  for (const _twice of [1, 2]) await server.submit(ben.invitation, { answer: 'decline' });
  expect(await mails(owner.email, /Ben would rather not/)).toHaveLength(1);
  expect((await contacts())[1]).toMatchObject({ verifiedAt: null, doubt: 'declined' });
  await server.submit(ben.invitation, { answer: 'confirm' });
  expect((await contacts())[1]).toMatchObject({ verifiedAt: expect.any(String), doubt: null });
});

test('contacts are asked yearly; the owner hears of silence, a bounce or a refusal, and nobody is dropped', async () => {
  const home = await startHousehold();
  const [ben, cara, dan] = [
    await home.addContact('Ben'),
    await home.addContact('Cara'),
    await home.addContact('Dan'),
  ];
  home.server.mailer.refuse = ({ to }) => (to === dan.email ? new NoSuchMailbox() : undefined);
  await passVisitedDays(home, 368);
  const linkFor = async ({ email }) => pathIn((await home.mails(email, /still your address/))[0]);
  await home.server.submit(await linkFor(home.anna), { answer: 'confirm' });
  await home.server.submit(await linkFor(ben), { answer: 'decline' });
  await home.server.call('GET', await linkFor(cara));
  expect((await home.contacts()).map(({ doubt }) => doubt)).toEqual([null, 'declined', null, 'silent']);

  await passVisitedDays(home, 30);
  expect(
    (await home.mails(home.owner.email, /rather not|not answered/)).map(
      ({ subject }) => subject.split(' ')[0],
    ),
  ).toEqual(['Dan', 'Ben', 'Cara']);
  await home.passUntil('released');
  for (const contact of [home.anna, ben, cara]) expect(await contact.releases()).toHaveLength(1);
});

test('a new address clears the confirmation and the grant, and the old links die', async () => {
  const { server, owner, anna, mails, open, contacts, passUntil } = await startHousehold();
  await owner.call('PUT', `/contacts/${anna.id}`, { name: 'Anna\nEllis', email: anna.email });
  expect((await contacts())[0]).toMatchObject({ name: 'Anna Ellis', verifiedAt: expect.any(String) });
  await passUntil('released');
  const browser = await open((await anna.releases())[0]);

  await owner.call('PUT', `/contacts/${anna.id}`, { name: 'Anna', email: 'new@example.com' });
  expect((await browser.get()).statusCode).toBe(410);
  expect((await anna.confirm()).statusCode).toBe(410);
  expect((await contacts())[0]).toMatchObject({ verifiedAt: null, grant: null });
  await server.submit(pathIn((await mails('new@example.com', /has named you/))[0]));
  expect((await contacts())[0].verifiedAt).not.toBeNull();
});

test('an old invitation to the same address cannot confirm a changed one, even within its 30 days', async () => {
  const { owner, addContact, contacts } = await startHousehold();
  const ben = await addContact('Ben', { confirmed: false });
  await owner.call('PUT', `/contacts/${ben.id}`, { name: 'Ben', email: 'other@example.com' });
  await ben.confirm();
  expect((await contacts())[1].verifiedAt).toBeNull();
});

test('a form left open cannot bring back what another device withdrew', async () => {
  const { anna, contacts } = await startHousehold();
  const [stale] = await contacts();
  await anna.choose({ revision: stale.revision });
  expect((await anna.choose({ ...stale.disclosure, revision: stale.revision })).json().code).toBe(
    'changed_elsewhere',
  );
  expect((await contacts())[0].disclosure.groups).toEqual([]);
});

test('giving a contact more needs a recent sign-in, and giving them less never does', async () => {
  const { server, owner, anna, savings, documentId, contacts } = await startHousehold();
  const sold = newAsset({ closedOn: '2027-03-01' });
  await owner.call('PUT', '/assets', { changes: [sold] });

  async function needsSignIn(path, before, after) {
    const url = `/contacts/${anna.id}${path}`;
    expect((await owner.call('PUT', url, before)).statusCode).toBe(200);
    const [{ refreshToken }, stored] = [await owner.signIn(), await contacts()];
    server.clock.advance(16 * MINUTE);
    const { accessToken } = (await server.call('POST', '/auth/refresh', { refreshToken })).json();
    const answer = await server.call('PUT', url, after, { authorization: `Bearer ${accessToken}` });
    if (answer.statusCode === 200) return false;
    expect([answer.json().code, await contacts()]).toEqual(['confirm_identity', stored]);
    return true;
  }

  const bank = { groups: ['bank'] };
  for (const [path, less, more] of [
    ['/disclosure', {}, { assetIds: [savings.id] }],
    ['/disclosure', {}, { assetIds: [sold.id] }],
    ['/disclosure', {}, { assetIds: [crypto.randomUUID()] }],
    ['/disclosure', { assetIds: [savings.id] }, bank],
    ['/disclosure', { ...bank, excludedAssetIds: [savings.id] }, bank],
    ['/disclosure', { ...bank, excludedAssetIds: [crypto.randomUUID()] }, bank],
    ['/disclosure', {}, { ...bank, excludedAssetIds: [savings.id] }],
    ['/disclosure', {}, { documentIds: [documentId] }],
    ['/disclosure', {}, { includeValues: true }],
    ['/disclosure', {}, { includeNotes: true }],
    ['/disclosure', {}, { message: 'Call Ben.' }],
    ['/access', { requestWaitDays: null }, { requestWaitDays: 30 }],
    ['/access', { requestWaitDays: 14 }, { requestWaitDays: 7 }],
    ['/access', { passphrase: 'Harbor lights' }, { passphrase: null }],
  ]) {
    const asked = [await needsSignIn(path, less, more), await needsSignIn(path, more, less)];
    expect(asked, JSON.stringify([less, more])).toEqual([true, false]);
  }
  expect([
    await needsSignIn('/access', { passphrase: 'Harbor lights' }, { passphrase: 'Winter garden' }),
    await needsSignIn('', { name: 'Anna', email: anna.email }, { name: 'Anna', email: 'else@example.com' }),
  ]).toEqual([true, true]);
});

test('choices about assets that have yet to arrive outlast the next save, and those about deleted ones do not', async () => {
  const { owner, anna, contacts } = await startHousehold();
  const [secret, piano, gone] = [{ name: 'Secret' }, { name: 'Piano', kind: 'other' }, {}].map((fields) =>
    newAsset(fields),
  );
  const push = (...changes) => owner.call('PUT', '/assets', { changes });
  await push(gone);
  await push(deletionOf(gone));

  await anna.choose({
    groups: ['bank'],
    assetIds: [piano.id],
    excludedAssetIds: [secret.id, gone.id],
  });
  const [{ disclosure: shown }] = await contacts();
  expect(shown.excludedAssetIds).toEqual([secret.id]);
  await anna.choose({ ...shown, message: 'Call Ben.' });
  await push(secret, piano);
  const { body } = await owner.call('GET', `/contacts/${anna.id}/preview`);
  expect(body).toContain('Piano');
  expect(body).not.toContain('Secret');
});
