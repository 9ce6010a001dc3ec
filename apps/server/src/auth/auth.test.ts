import { DAY, MINUTE } from '@organizer/core/dates/instant';
import { expect, test } from 'vitest';
import { codeIn, PASSWORD } from '../../../../tests/support/client';
import { EVEN_PAUSE } from '../platform/even-pause';
import { startTestServer } from '../testing/test-server';

const email = 'margaret@example.com';

async function setUp(env = {}) {
  const server = await startTestServer({ env });
  const post = async (path, body) => (await server.call('POST', `/auth/${path}`, body)).json();
  const lastCode = async () => codeIn((await server.mailTo(email)).at(-1));
  async function signUp(password = PASSWORD) {
    return {
      ...(await post('sign-up', { email: 'Margaret@Example.com', name: 'Margaret', password })),
      code: await lastCode(),
    };
  }
  const signedUp = async () => post('code/verify', { email, ...(await signUp()) });
  const use = async ({ accessToken }) =>
    (await server.call('GET', '/plan', undefined, { authorization: `Bearer ${accessToken}` })).statusCode;
  return { server, post, lastCode, signUp, signedUp, use };
}

test('an account exists once its code is entered, and the code works once', async () => {
  const { post, signUp, use } = await setUp();
  const { code } = await signUp();
  expect(await post('sign-in', { email, password: 'wrong' })).toMatchObject({ code: 'wrong_password' });
  expect(await post('sign-in', { email, password: PASSWORD })).toMatchObject({ code: 'unverified' });
  expect(await use(await post('code/verify', { email, code }))).toBe(200);
  expect(await post('code/verify', { email, code })).toMatchObject({ code: 'wrong_code' });
  expect(await use(await post('sign-in', { email, password: PASSWORD }))).toBe(200);
});

test('a stranger’s sign-up never gives the account their password', async () => {
  const { post, signUp, lastCode, use } = await setUp();
  const own = await signUp();
  const strangers = await signUp('the stranger’s own');
  expect(await post('code/verify', { email, codeId: own.codeId, code: strangers.code })).toMatchObject({
    code: 'wrong_code',
  });
  await post('code', { email });
  expect(await use(await post('code/verify', { email, code: await lastCode() }))).toBe(200);
  await signUp('the stranger’s own');
  expect(await use(await post('sign-in', { email, password: 'the stranger’s own' }))).toBe(401);
});

test('a public server does not answer sooner for an address that it does not know', async () => {
  // Nothing is mailed to an unknown address, so this mail server is never called.
  const { server, post } = await setUp({
    PUBLIC_URL: 'https://organizer.example.com',
    SMTP_URL: 'smtps://mail.invalid',
    ALLOWED_SIGN_UPS: '*',
    TEST_HOOKS: '0',
  });
  const code = '123456';
  const started = performance.now();
  const answers = [
    post('code', { email }),
    post('code/verify', { email, code }),
    post('reset', { email }),
    server.submit('/ask', { email }),
    server.submit('/ask/code', { email, code }),
  ];
  await Promise.race(answers);
  expect(performance.now() - started).toBeGreaterThan(EVEN_PAUSE - 5);
  await Promise.all(answers);
});

test('a stranger’s sign-up neither shows them who has an account, nor buys more guesses', async () => {
  const { post, signedUp } = await setUp();
  await signedUp();
  const password = 'the stranger’s own';
  for (const address of [email, 'nobody@example.com']) {
    const signIn = async (password) => (await post('sign-in', { email: address, password })).code;
    await post('sign-up', { email: address, name: 'M', password });
    for (let guess = 0; guess < 9; guess++) await signIn('wrong');
    expect([await signIn(password), await signIn('wrong')]).toEqual(['unverified', 'too_many_tries']);
  }
});

test('answers do not tell who has an account', async () => {
  const { post, signedUp } = await setUp();
  await signedUp();
  for (const path of ['code', 'reset', 'sign-in', 'code/verify']) {
    const body = { password: 'wrong', code: '000000' };
    expect(await post(path, { ...body, email })).toEqual(
      await post(path, { ...body, email: 'nobody@example.com' }),
    );
  }
  expect(await post('sign-up', { email, name: 'M', password: PASSWORD })).toEqual({
    codeId: expect.any(String),
  });
});

test('a code allows five tries and half an hour', async () => {
  const { server, post, signUp } = await setUp();
  const guessed = await signUp();
  for (let guess = 0; guess < 5; guess++) await post('code/verify', { email, code: '000000' });
  expect(await post('code/verify', { email, ...guessed })).toMatchObject({ code: 'wrong_code' });
  const late = await signUp();
  server.clock.advance(30 * MINUTE);
  expect(await post('code/verify', { email, ...late })).toMatchObject({ code: 'wrong_code' });
});

test('guessing passwords is held back, and a code still lets the owner in', async () => {
  const { post, signedUp, lastCode, use } = await setUp();
  await signedUp();
  for (let guess = 0; guess < 10; guess++) await post('sign-in', { email, password: 'wrong' });
  expect(await post('sign-in', { email, password: PASSWORD })).toMatchObject({
    message: expect.stringContaining('15 minutes'),
  });
  await post('code', { email });
  expect(await use(await post('code/verify', { email, code: await lastCode() }))).toBe(200);
});

test('a reset changes the password and signs other devices out', async () => {
  const { post, signedUp, lastCode, use } = await setUp();
  const otherDevice = await signedUp();
  await post('reset', { email });
  const code = await lastCode();
  expect(await post('reset/confirm', { email, code, password: 'short' })).toMatchObject({
    fields: { password: expect.stringContaining('at least 10') },
  });
  expect(await use(await post('reset/confirm', { email, code, password: 'a new long phrase' }))).toBe(200);
  expect(await use(otherDevice)).toBe(401);
  expect(await post('sign-in', { email, password: PASSWORD })).toMatchObject({ code: 'wrong_password' });
});

test('ten parallel refreshes get one successor; a lost reply signs nobody out; a late replay does', async () => {
  const { server, post, signedUp, use } = await setUp();
  const first = await signedUp();
  const replies = await Promise.all(Array.from({ length: 10 }, () => post('refresh', first)));
  expect(new Set(replies.map(({ refreshToken }) => refreshToken)).size).toBe(1);

  server.clock.advance(7 * DAY);
  expect(await use(first)).toBe(401);
  const second = await post('refresh', first);
  expect(await use(second)).toBe(200);
  server.clock.advance(2 * MINUTE);
  expect(await post('refresh', first)).toMatchObject({ code: 'signed_out' });
  expect(await use(second)).toBe(401);
});

test('ALLOWED_SIGN_UPS takes addresses and whole domains', async () => {
  const { post } = await setUp({ ALLOWED_SIGN_UPS: 'Ben@example.org, example.com' });
  const answers = [];
  for (const email of ['ben@example.org', 'a@example.com', 'a@example.org', 'a@notexample.com']) {
    answers.push((await post('sign-up', { email, name: 'A', password: PASSWORD })).code);
  }
  expect(answers).toEqual([undefined, undefined, 'sign_up_closed', 'sign_up_closed']);
});
