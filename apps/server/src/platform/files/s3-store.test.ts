import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/scratch-folder';
import { createS3Store } from './s3-store';

test('a file is sent whole again when the store fails, and a store that keeps failing is an error', async () => {
  const received = [];
  const shakyStore = createServer(async (request, response) => {
    received.push(await text(request));
    if (received.length === 2) response.end();
    else response.writeHead(500).end('<Error><Code>InternalError</Code></Error>');
  }).listen(0, '127.0.0.1');
  await once(shakyStore, 'listening');
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'id').stubEnv('AWS_SECRET_ACCESS_KEY', 'secret');
  onTestFinished(() => {
    shakyStore.close();
    vi.unstubAllEnvs();
  });

  const store = createS3Store(`http://127.0.0.1:${shakyStore.address().port}/bucket`, scratchFolder());
  const draft = await store.draft(Readable.from([Buffer.from('sealed')]));
  await draft.publish('owner/deed');
  expect(received).toEqual(['sealed', 'sealed']);
  await expect(draft.publish('owner/will')).rejects.toMatchObject({ name: 'InternalError' });
});
