import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND } from '@organizer/core/dates/instant';
import { pino } from 'pino';
import { writeDraft } from './drafts';
import type { FileStore } from './file-store';

const PUT_TRIES = 3;

/** `url` is s3://bucket/prefix for AWS, or https://host/bucket/prefix for any other. Credentials are found as AWS's tools find them. */
export function createS3Store(url: string, dataDir: string): FileStore {
  const { protocol, hostname, origin, pathname } = new URL(url);
  const [Bucket, ...prefix] = [
    ...(protocol === 's3:' ? [hostname] : []),
    ...pathname.split('/').filter(Boolean),
  ];
  const objectAt = (key: string) => ({ Bucket, Key: [...prefix, key].join('/') });
  const client = new S3Client({
    ...(protocol !== 's3:' && {
      endpoint: origin,
      forcePathStyle: true,
      region: process.env.AWS_REGION ?? 'us-east-1',
    }),
    // Not every store knows the newer checksums, and the files carry their own.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Without one it writes to the console. Ours would get the names of files, and every failure is thrown anyway.
    logger: pino({ enabled: false }),
    requestHandler: { connectionTimeout: 10 * SECOND, socketTimeout: 120 * SECOND },
  });

  function read(key: string): Readable {
    const request = new AbortController();
    const content = new PassThrough().once('close', () => request.abort());
    client
      .send(new GetObjectCommand(objectAt(key)), { abortSignal: request.signal })
      .then(({ Body }) => pipeline(Body as Readable, content))
      .catch((error) => content.destroy(error));
    return content;
  }

  /** A store may fail any one request. The client repeats those by itself, but not one whose body is a stream. */
  async function put(key: string, path: string, tries = 1): Promise<void> {
    const [{ size }, Body, attempt] = [await stat(path), createReadStream(path), new AbortController()];
    try {
      await client.send(new PutObjectCommand({ ...objectAt(key), ContentLength: size, Body }), {
        abortSignal: attempt.signal,
      });
    } catch (error) {
      // A refusal can come before the body has gone out, and the connection would then wait for the rest.
      attempt.abort();
      Body.destroy();
      if (tries === PUT_TRIES) throw error;
      await sleep((tries * SECOND) / 5);
      await put(key, path, tries + 1);
    }
  }

  return {
    // Spooled first, as S3 wants the length before the bytes.
    async draft(content) {
      const { path, discard } = await writeDraft(dataDir, content, { flush: false });
      return { discard, publish: (key) => put(key, path) };
    },
    read,
    async remove(key) {
      if (key.includes('/')) return void (await client.send(new DeleteObjectCommand(objectAt(key))));
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${objectAt(key).Key}/` },
      ))
        for (const { Key } of Contents) await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
