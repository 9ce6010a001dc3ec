import { expect, test } from 'vitest';
import { filesIn } from '../../../../../tests/support/archives';
import { zipOf } from './zip';

test.each([1, 500, 700, 2_000])('a ZIP of %i files is as long as it was announced to be', async (count) => {
  const entries = Array.from({ length: count }, (_, index) => ({
    path: `Documents/保险 ${index}.pdf`,
    bytes: Buffer.of(1),
  }));
  const { sizeBytes, content } = await zipOf('From Ruth', entries);
  const zip = Buffer.concat(await content.toArray());
  expect([zip.length, Object.keys(filesIn(zip)).length]).toEqual([sizeBytes, count]);
});
