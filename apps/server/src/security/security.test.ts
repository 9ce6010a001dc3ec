import { MINUTE, SECOND } from '@organizer/core/dates/instant';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { codeIn, PASSWORD } from '../../../../tests/support/client';
import { startTestServer } from '../testing/test-server';

const email = 'margaret@example.com';
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

async function start() {
  const server = await startTestServer();
  const post = (url, body, headers?) => server.call('POST', url, body, headers);
  const lastCode = async (to = email) => codeIn((await server.mailTo(to)).findLast(codeIn));
  const as = (response) => (method, url, body?) =>
    server.call(method, url, body, { authorization: `Bearer ${response.json().accessToken}` });
  await post('/auth/sign-up', { email, name: 'Margaret Ellis', password: PASSWORD });
  const first = await post('/auth/code/verify', { email, code: await lastCode() });
  const signIn = (more = {}, headers?) =>
    post('/auth/sign-in', { email, password: PASSWORD, ...more }, headers);
  const subjects = async (to = email) => (await server.mailTo(to)).map(({ subject }) => subject);

  async function turnOnAuthenticator() {
    const { secret } = (await as(first)('POST', '/security/authenticator')).json();
    const nextCode = () => {
      server.clock.advance(30 * SECOND);
      return new TOTP({ secret }).generate({ timestamp: server.clock.now() });
    };
    return { nextCode, ...(await as(first)('PUT', '/security/authenticator', { code: nextCode() })).json() };
  }
  return { server, post, lastCode, as, first, call: as(first), signIn, subjects, turnOnAuthenticator };
}

test('the second factor guards the password, the mailed code and the reset, and each of its codes works once', async () => {
  const { post, lastCode, signIn, turnOnAuthenticator } = await start();
  const { nextCode, recoveryCodes } = await turnOnAuthenticator();
  const secondFactor = nextCode();
  const answers = [
    await signIn({ password: 'wrong', secondFactor }),
    await signIn(),
    await signIn({ secondFactor }),
    await signIn({ secondFactor }),
  ];
  expect(answers.map((answer) => answer.json().code)).toEqual([
    'wrong_password',
    'second_factor',
    undefined,
    'second_factor',
  ]);

  for (const [ask, answer] of [
    ['/auth/code', '/auth/code/verify'],
    ['/auth/reset', '/auth/reset/confirm'],
  ]) {
    await post(ask, { email });
    const proof = { email, code: await lastCode(), password: PASSWORD };
    expect((await post(answer, proof)).json().code).toBe('second_factor');
    expect((await post(answer, { ...proof, secondFactor: nextCode() })).statusCode).toBe(200);
  }

  for (let guess = 0; guess < 10; guess++) await signIn({ secondFactor: '000000' });
  expect((await signIn({ secondFactor: nextCode() })).statusCode).toBe(429);
  expect((await signIn({ secondFactor: recoveryCodes[0].toUpperCase() })).statusCode).toBe(200);
  expect((await signIn({ secondFactor: recoveryCodes[0] })).statusCode).not.toBe(200);
});

test('a secret that was never confirmed locks nobody out, and one that was cannot be replaced', async () => {
  const { call, signIn, turnOnAuthenticator } = await start();
  await call('POST', '/security/authenticator');
  expect([
    (await call('PUT', '/security/authenticator', { code: '000000' })).statusCode,
    (await signIn()).statusCode,
  ]).toEqual([400, 200]);
  await turnOnAuthenticator();
  expect((await call('POST', '/security/authenticator')).statusCode).toBe(409);
  await call('DELETE', '/security/authenticator');
  expect((await signIn()).statusCode).toBe(200);
});

test('a new device is announced and listed, and can be signed out at once', async () => {
  const { as, call, signIn, subjects } = await start();
  const other = as(await signIn({}, { 'user-agent': FIREFOX }));
  await signIn({}, { 'user-agent': 'Visit evil.example/1.0 now' });
  expect((await subjects()).slice(1)).toEqual([
    'A new sign-in: Firefox on Windows',
    'A new sign-in: A program',
  ]);
  const { devices } = (await call('GET', '/security')).json();
  expect(devices.filter(({ isThisOne }) => isThisOne)).toHaveLength(1);
  await call('DELETE', `/security/devices/${devices.find(({ name }) => name.startsWith('Firefox')).id}`);
  expect((await other('GET', '/plan')).statusCode).toBe(401);
});

test('exporting, deleting, signing a device out and adding a contact need a recent sign-in, and checking in never does', async () => {
  const { server, post, as, first, subjects } = await start();
  server.clock.advance(16 * MINUTE);
  const call = as(await post('/auth/refresh', { refreshToken: first.json().refreshToken }));
  const addContact = () => call('POST', '/contacts', { name: 'Anna', email: 'anna@example.com' });
  for (const answer of [
    await call('GET', '/export'),
    await call('DELETE', '/account', { email }),
    await call('DELETE', `/security/devices/${(await call('GET', '/security')).json().devices[0].id}`),
    await addContact(),
  ])
    expect(answer.json().code).toBe('confirm_identity');
  expect([
    (await call('POST', '/activity')).statusCode,
    (await call('POST', '/account/confirm', {})).statusCode,
  ]).toEqual([200, 401]);
  await call('POST', '/account/confirm', { password: PASSWORD });
  expect((await addContact()).statusCode).toBe(200);
  expect((await subjects()).at(-1)).toBe('Anna (anna@example.com) was added as a trusted contact');
});

test.each([
  ['password123', 'many people use'],
  ['margaret@example.com1', 'your name'],
  ['abcdefghijkl', 'runs'],
  ['blublublublu', 'repeats'],
])('the password %s is refused with advice', async (password, advice) => {
  const { call } = await start();
  expect((await call('PUT', '/account/password', { password })).json().fields.password).toContain(advice);
});

test('a new password signs out the other devices only', async () => {
  const { as, call, signIn } = await start();
  const other = as(await signIn());
  await call('PUT', '/account/password', { password: 'violet ladder compass' });
  const answers = [
    await other('GET', '/plan'),
    await call('GET', '/plan'),
    await signIn(),
    await signIn({ password: 'violet ladder compass' }),
  ];
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([401, 200, 401, 200]);
});

test('a reset ends the passkeys, the export links and the sign-ins under way of whoever had the old password', async () => {
  const { server, post, as, call, first, lastCode, signIn } = await start();
  const { db } = server.ctx;
  const passkey = { id: 'id', credential_digest: 'digest', sealed: Buffer.of(), counter: 0, created_at: 0 };
  await db
    .insertInto('passkeys')
    .values({ ...passkey, owner_id: first.json().ownerId })
    .execute();
  const link = new URL((await call('GET', '/export')).json().url).pathname;
  await post('/auth/reset', { email });

  let isReset = false;
  const reset = post('/auth/reset/confirm', {
    email,
    code: await lastCode(),
    password: 'violet ladder compass',
  });
  void reset.then(() => {
    isReset = true;
  });
  const intrusions = [];
  const intrude = async () => {
    while (!isReset) intrusions.push(await signIn());
  };
  await Promise.all([intrude(), intrude(), intrude()]);

  expect((await reset).statusCode).toBe(200);
  for (const intrusion of intrusions) expect((await as(intrusion)('GET', '/plan')).statusCode).toBe(401);
  expect([
    (await server.call('GET', link)).statusCode,
    await db.selectFrom('passkeys').selectAll().execute(),
  ]).toEqual([401, []]);
});

test('guesses at codes are counted by the day, and a stranger’s guesses never hold back a signed-in device', async () => {
  const { post, call, lastCode, signIn } = await start();
  for (const address of [email, 'nobody@example.com']) {
    const guess = () =>
      post('/auth/code/verify', { email: address, code: '000000' }, { 'x-forwarded-for': '192.0.2.1' });
    await post('/auth/code', { email: address });
    for (let count = 0; count < 15; count++) await guess();
    expect((await guess()).statusCode).toBe(429);
  }
  await post('/auth/code', { email });
  expect((await post('/auth/code/verify', { email, code: await lastCode() })).statusCode).toBe(200);

  for (let guess = 0; guess < 100; guess++)
    await signIn({ password: 'wrong' }, { 'x-forwarded-for': `192.0.2.${guess}` });
  expect([
    (await signIn()).statusCode,
    (await call('POST', '/account/confirm', { password: PASSWORD })).statusCode,
  ]).toEqual([429, 200]);
});

test('a new address is confirmed there and announced at the old one, and a taken one tells nothing', async () => {
  const { server, post, call, lastCode, signIn, subjects } = await start();
  const taken = await server.addOwner();
  expect((await call('POST', '/account/address', { email: taken.email })).json()).toEqual({});
  expect(await server.mailTo(taken.email)).toEqual([]);
  expect((await call('POST', '/account/address', { email })).json().code).toBe('same_address');

  await call('POST', '/account/address', { email: 'New@Example.com' });
  const proof = { email: 'new@example.com', code: await lastCode('new@example.com') };
  expect([
    (await taken.call('PUT', '/account/address', proof)).statusCode,
    (await post('/auth/code/verify', proof)).statusCode,
  ]).toEqual([401, 401]);
  await call('PUT', '/account/address', proof);
  expect((await subjects()).at(-1)).toContain('changed to new@example.com');
  expect([(await signIn()).statusCode, (await signIn({ email: 'new@example.com' })).statusCode]).toEqual([
    401, 200,
  ]);
});

test('one IPv6 network counts as one client, and many owners cannot flood one address', async () => {
  const { server, signIn } = await start();
  for (let guess = 0; guess < 10; guess++)
    await signIn({ password: 'wrong' }, { 'x-forwarded-for': `2001:db8::${guess + 1}` });
  expect([
    (await signIn({}, { 'x-forwarded-for': '2001:db8::ff' })).statusCode,
    (await signIn({}, { 'x-forwarded-for': '2001:db8:1::1' })).statusCode,
  ]).toEqual([429, 200]);

  for (let owner = 0; owner < 12; owner++)
    await (await server.addOwner()).call('POST', '/contacts', { name: 'V', email: 'victim@example.com' });
  expect(await server.mailTo('victim@example.com')).toHaveLength(10);
});
