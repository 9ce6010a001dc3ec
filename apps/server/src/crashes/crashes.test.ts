import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { crashOf } from '@organizer/core/text/crash';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';

const PRIVATE = 'Margaret’s Savings, 5434.78, in Will.js:1:1\n    at Deed (Passport.ts:2:2)';

test('errors of the server and the app reach Sentry with no amount, name, title, address or URL', async () => {
  const received = [];
  const collector = createServer(async (request, response) => {
    received.push(`${request.url}\n${await text(request)}`);
    response.end('{}');
  });
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void collector.close());

  const failing = {
    routes: (app) => void app.post('/failing/:title', () => Promise.reject(new TypeError(PRIVATE))),
  };
  const server = await startTestServer({
    env: { SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/7` },
    extraFeatures: [failing],
  });
  const owner = await server.addOwner();
  await owner.call('POST', '/failing/Savings?amount=5434.78', { name: PRIVATE });
  await owner.call('POST', '/crashes', {
    ...crashOf(Object.assign(new RangeError(PRIVATE), { code: PRIVATE })),
    message: PRIVATE,
  });
  expect((await owner.call('POST', '/crashes', { type: PRIVATE, frames: [] })).statusCode).toBe(400);

  await vi.waitFor(() => expect(received).toHaveLength(2), 20_000);
  const all = received.join('\n');
  for (const part of [
    '/api/7/envelope/',
    'TypeError',
    'RangeError',
    'POST /failing/:title',
    'crashes.test.ts',
  ])
    expect(all).toContain(part);
  for (const secret of ['Margaret', 'Savings', '5434.78', 'Will', 'Passport', owner.email, owner.id])
    expect(all).not.toContain(secret);
});
