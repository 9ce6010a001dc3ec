import { once } from 'node:events';
import { createServer } from 'node:http';
import { pullRecords } from '@organizer/core/api/sync';
import { MINUTE } from '@organizer/core/dates/instant';
import { expect, onTestFinished, test, vi } from 'vitest';
import { send, Unreachable } from '../../apps/mobile/src/data/http';

const serverUrl = vi.hoisted(() => ({ get: null }));
vi.mock('../../apps/mobile/src/data/server-address', () => ({ serverUrl }));
vi.mock('../../apps/mobile/src/platform/connection', () => ({ connection: {} }));

test('a reply that stops halfway is given up in the end, so that sync can try again', async () => {
  const server = createServer((_request, reply) => reply.write('{"records":[')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl.get = () => `http://127.0.0.1:${server.address().port}`;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });

  const fetching = vi.spyOn(globalThis, 'fetch');
  const outcome = send(pullRecords, {}, { querystring: { after: 0 } }).catch((error) => error);
  await fetching.mock.results[0].value;
  const { signal } = fetching.mock.calls[0][1];
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(4 * MINUTE);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toBeInstanceOf(Unreachable);
});
