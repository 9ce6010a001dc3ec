import { rmSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig } from './config';
import { createKeyFileIfMissing } from './platform/keys/master-key';
import { PDF, startHousehold } from './testing/household';
import { scratchFolder } from './testing/scratch-folder';
import { storedFilesOf } from './testing/stored-files';
import { everythingStored } from './testing/stored-rows';
import { createTestMailer } from './testing/test-mailer';
import { startTestServer } from './testing/test-server';

const PUBLIC = `GET / | GET /app | GET /app/* | GET /health | GET /openapi.json | GET /rates | GET /server
  POST /auth/sign-up | POST /auth/sign-in | POST /auth/code | POST /auth/code/verify | POST /auth/reset
  POST /auth/reset/confirm | POST /auth/refresh | POST /auth/sign-out | GET /files/:token
  GET /check-in/:token | POST /check-in/:token | GET /invitation/:token | POST /invitation/:token | GET /release/:token | POST /release/:token
  GET /release/:token/new-code | POST /release/:token/new-code | GET /release/:token/documents/:id | GET /release/:token/everything
GET /ask | POST /ask | GET /ask/code | POST /ask/code | GET /second-address/:token | POST /second-address/:token
GET /summary/:token | GET /letter/:token | GET /export/:token | PUT /restore/:token
POST /auth/passkey | POST /auth/passkey/challenge | GET /health/handover`.split(/\s*[|\n]\s*/);

const BODIES = {
  'POST /documents/:id/snippet': { query: 'terms' },
  'PUT /contacts/:id': { name: 'Eve', email: 'eve@example.com' },
};

const routesOf = (server) =>
  server.routes.flatMap(({ method, url }) =>
    [method]
      .flat()
      .filter((verb) => verb !== 'HEAD')
      .map((verb) => ({ verb, url, name: `${verb} ${url}` })),
  );

test('every route needs a token unless listed as public, and gives nothing for another owner’s ids', async () => {
  const { server, owner, anna, savings, documentId } = await startHousehold({
    env: { WEB_DIR: scratchFolder() },
  });
  const stranger = await server.addOwner({ name: 'Stranger' });
  const routes = routesOf(server);
  expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining(PUBLIC));

  for (const { verb, url, name } of routes.filter(({ name }) => !PUBLIC.includes(name))) {
    const path = url.replace(':id', url.startsWith('/documents') ? documentId : anna.id);
    expect((await server.call(verb, path)).statusCode, name).toBe(401);
    expect(
      (await server.call(verb, path, undefined, { authorization: `Bearer ${owner.tokens.refreshToken}` }))
        .statusCode,
      name,
    ).toBe(401);

    const response = await stranger.call(
      verb,
      path,
      url.endsWith('/file') ? PDF : verb === 'GET' ? undefined : (BODIES[name] ?? {}),
    );
    if (url.startsWith('/admin')) expect(response.statusCode, name).toBe(401);
    if (url.includes(':id')) expect(response.statusCode, name).toBe(404);
    expect(response.body, name).not.toMatch(/Savings|Terms|Anna|Margaret/);
  }
  const linked = await stranger.call('POST', '/documents', {
    id: crypto.randomUUID(),
    title: 'T',
    folder: 'other',
    sizeBytes: 9,
    assetId: savings.id,
  });
  expect(linked.statusCode).toBe(404);
  const { id } = (await stranger.call('POST', '/contacts', { name: 'Eve', email: 'eve@example.com' })).json();
  await stranger.call('PUT', `/contacts/${id}/disclosure`, {
    assetIds: [savings.id],
    documentIds: [documentId],
  });
  expect((await stranger.call('GET', `/contacts/${id}/preview`)).json()).toMatchObject({
    assets: [],
    documents: [],
  });
});

test('OpenAPI describes the routes from their schemas', async () => {
  const server = await startTestServer();
  const { paths } = (await server.call('GET', '/openapi.json')).json();
  expect(paths['/contacts'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'email',
  ]);
  expect(JSON.stringify(paths['/assets'].put)).toContain('referenceLast4');
  expect([paths['/rates'].get.security, paths['/plan'].get.security]).toEqual([[], [{ owner: [] }]]);
});

test('a check-in may name a content type and send no body', async () => {
  const owner = await (await startTestServer()).addOwner();
  expect(
    (await owner.call('POST', '/activity', undefined, { 'content-type': 'application/json' })).statusCode,
  ).toBe(200);
});

test('admin routes and test hooks exist only when asked for', async () => {
  const adminRoutes = async (env) =>
    routesOf(await startTestServer({ env }))
      .map(({ url }) => url)
      .filter((url) => url.startsWith('/admin'));
  expect(await adminRoutes({ ADMIN_TOKEN: '' })).toEqual([]);
  expect(await adminRoutes({ TEST_HOOKS: '' })).toEqual(['/admin/outbox', '/admin/job']);
});

test('a server that others can reach needs real mail and a sign-up rule, and limits each client’s requests', async () => {
  const open = { PUBLIC_URL: 'https://organizer.example.com', TEST_HOOKS: '' };
  expect(() => readConfig(open)).toThrow(/SMTP_URL.*ALLOWED_SIGN_UPS/s);
  const env = { ...open, SMTP_URL: 'smtp://127.0.0.1:1', ALLOWED_SIGN_UPS: '*' };
  expect(() => readConfig({ ...env, TEST_HOOKS: '1' })).toThrow('TEST_HOOKS');

  const server = await startTestServer({ env });
  const from = (client, path = '/server') =>
    server.call('GET', path, undefined, { 'x-forwarded-for': client });
  for (let round = 0; round < 1000; round++)
    for (const path of ['/server', '/admin/outbox', '/nowhere']) await from('198.51.100.9, 192.0.2.1', path);
  expect([(await from('192.0.2.1')).json().code, (await from('192.0.2.2')).statusCode]).toEqual([
    'too_many_requests',
    200,
  ]);
});

test.each([
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8, fd00::1', '10.0.0.0/88'],
  ['S3_URL', 's3://bucket', 'https://store.example.com/'],
  ['S3_URL', 'https://store.example.com/bucket/prefix', 'https://id:secret@store.example.com/bucket'],
  [
    'SMTP_URL',
    'smtps://me@example.com:12%23ab@mail.example.com',
    'smtps://me@example.com:12#ab@mail.example.com',
  ],
  ['SMTP_URL', 'smtp://me:ab%2Fcd@mail.example.com', 'smtp://me:ab/cd@mail.example.com'],
  ['DATABASE_URL', 'postgres://me:12%2Fab@db/organizer', 'postgres://me:12/ab@db/organizer'],
])('%s takes %s, and says what is wrong with %s', (name, good, bad) => {
  expect(readConfig({ [name]: good })[name]).toBe(good);
  expect(() => readConfig({ [name]: bad })).toThrow(`${name}: must be`);
});

test('nothing private is stored in clear, and a missing or wrong key stops the start', async () => {
  const { server, owner, passUntil } = await startHousehold({ mailer: createTestMailer('smtp') });
  await passUntil('released');
  const { MASTER_KEY_FILE } = server.ctx.config;
  const stored = await everythingStored(server.ctx);
  expect(
    ['Savings', 'Terms', 'Anna', 'anna@', 'Margaret', owner.email].filter((text) => stored.includes(text)),
  ).toEqual([]);
  expect(statSync(MASTER_KEY_FILE).mode & 0o777).toBe(0o600);

  await server.close();
  rmSync(MASTER_KEY_FILE);
  await expect(startTestServer(server)).rejects.toThrow('There is no master key');
  createKeyFileIfMissing(MASTER_KEY_FILE);
  await expect(startTestServer(server)).rejects.toThrow('not the one that this data was sealed with');
});

test('deleting the account leaves no row, no file and no open link', async () => {
  const { server, owner, anna, documentId, open, passUntil } = await startHousehold();
  await passUntil('released');
  const browser = await open((await anna.releases())[0]);
  const token = (await owner.signIn()).accessToken;
  expect((await owner.call('DELETE', '/account', { email: 'other@example.com' })).statusCode).toBe(400);
  await owner.call('DELETE', '/account', { email: owner.email });

  const { db } = server.ctx;
  for (const { name } of await db.introspection.getTables()) {
    expect(JSON.stringify(await db.selectFrom(name).selectAll().execute()), name).not.toContain(owner.id);
  }
  expect(await storedFilesOf(server.ctx, owner.id).read(documentId)).toBeNull();
  expect([
    (await browser.get()).statusCode,
    (await server.call('GET', '/plan', undefined, { authorization: `Bearer ${token}` })).statusCode,
  ]).toEqual([410, 401]);
});
