import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR } from '@organizer/core/dates/instant';
import { expect, onTestFinished, test } from 'vitest';
import { AddressRefused } from '../platform/mail/mailer';
import { startHousehold } from '../testing/household';
import { startTestServer } from '../testing/test-server';

test('the health route and the heartbeat fail while the job or the mail is stuck, and the operator is told once', async () => {
  let beats = 0;
  const monitor = createServer((_request, response) => response.end(String(beats++))).listen(0, '127.0.0.1');
  await once(monitor, 'listening');
  onTestFinished(() => void monitor.close());
  const server = await startTestServer({
    env: {
      HEARTBEAT_URL: `http://127.0.0.1:${monitor.address().port}/`,
      OPERATOR_EMAIL: 'operator@example.com',
    },
  });
  const state = async () => [(await server.call('GET', '/health/handover')).statusCode, beats];

  await server.runJob();
  expect(await state()).toEqual([200, 1]);
  server.mailer.refuse = ({ to }) => (to === 'anna@example.com' ? new Error('Try later') : undefined);
  await (await server.addOwner()).call('POST', '/contacts', { name: 'Anna', email: 'anna@example.com' });
  server.clock.advance(4 * HOUR);
  expect(await state()).toEqual([503, 1]);
  for (const _twice of [1, 2]) await server.runJob();
  expect(await state()).toEqual([503, 1]);
  expect(await server.mailTo('operator@example.com')).toMatchObject([
    { text: expect.stringContaining('1 mail has waited') },
  ]);

  server.mailer.refuse = undefined;
  for (const _twice of [1, 2]) await server.runJob();
  expect(await state()).toEqual([200, 2]);
});

test('a refused address is trouble only if a handover waits on it', async () => {
  const { server, owner, passDays, passUntil } = await startHousehold();
  const health = async () => (await server.call('GET', '/health/handover')).statusCode;
  server.mailer.refuse = () => new AddressRefused();
  await owner.call('POST', '/contacts', { name: 'Ben', email: 'ben@exmaple.com' });
  await passDays(1);
  expect(await health()).toBe(200);
  await passUntil('warning');
  await passDays(1);
  expect(await health()).toBe(503);
});

test('a chore that fails shows on the health route until it runs well', async () => {
  let isBroken = true;
  const server = await startTestServer({
    extraFeatures: [{ chores: { flaky: async () => isBroken && Promise.reject(new Error('Broken')) } }],
  });
  await server.runJob();
  expect([
    (await server.call('GET', '/health/handover')).statusCode,
    server.reported.splice(0).length,
  ]).toEqual([503, 1]);
  isBroken = false;
  server.clock.advance(HOUR);
  await server.runJob();
  expect((await server.call('GET', '/health/handover')).statusCode).toBe(200);
});
