import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/scratch-folder';
import { createS3Store } from './s3-store';

async function storeAt(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'id').stubEnv('AWS_SECRET_ACCESS_KEY', 'secret');
  onTestFinished(() => {
    server.close();
    vi.unstubAllEnvs();
  });
  return createS3Store(`http://127.0.0.1:${server.address().port}/bucket`, scratchFolder());
}

const expectNoConnections = (server) =>
  expect.poll(promisify(server.getConnections.bind(server)), { timeout: 5000 }).toBe(0);

test('a file is sent whole again when the store fails, and a store that keeps failing is an error', async () => {
  const received = [];
  const warn = vi.spyOn(console, 'warn');
  const store = await storeAt(
    createServer(async (request, response) => {
      received.push(await text(request));
      if (received.length === 2) response.end();
      else response.writeHead(500).end('<Error><Code>InternalError</Code></Error>');
    }),
  );
  const draft = await store.draft(Readable.from([Buffer.from('sealed')]));
  await draft.publish('owner/deed');
  expect(received).toEqual(['sealed', 'sealed']);
  await expect(draft.publish('owner/will')).rejects.toMatchObject({ name: 'InternalError' });
  expect(warn).not.toHaveBeenCalled();
});

test('a store that refuses a file before it is sent is left with no connection open', async () => {
  const refusal = '<Error><Code>AccessDenied</Code></Error>';
  const hasty = createTcpServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .write(`HTTP/1.1 403 Forbidden\r\nContent-Length: ${refusal.length}\r\n\r\n${refusal}`),
  );
  const draft = await (await storeAt(hasty)).draft(Readable.from([Buffer.alloc(2_000_000)]));
  await expect(draft.publish('owner/deed')).rejects.toMatchObject({ name: 'AccessDenied' });
  await expectNoConnections(hasty);
});

test('a read that is given up halfway leaves no connection open', async () => {
  const slow = createServer((_, response) => response.write('the first part'));
  const content = (await storeAt(slow)).read('owner/deed');
  await once(content, 'data');
  content.destroy();
  await expectNoConnections(slow);
});
