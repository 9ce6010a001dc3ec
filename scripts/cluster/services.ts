import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import pg from 'pg';
import { freePort } from '../../tests/support/live-server';
import { condaProgram } from '../steps/conda.mjs';

const NOBODY = 65534;
const credentials = { accessKeyId: 'organizer', secretAccessKey: 'secret-for-tests' };

async function whenReady(name: string, probe: () => Promise<unknown>): Promise<void> {
  for (let tries = 1; ; tries++) {
    const failure = await probe().then(
      () => null,
      (error) => error,
    );
    if (!failure) return;
    if (tries === 300) throw new Error(`${name} did not start`, { cause: failure });
    await sleep(200);
  }
}

async function startPostgres(folder: string, children: ChildProcess[]): Promise<string> {
  const [data, port, postgres] = [
    join(folder, 'postgres'),
    await freePort(),
    condaProgram('postgresql', 'postgres'),
  ];
  mkdirSync(data);
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) for (const path of [folder, data]) chownSync(path, NOBODY, NOBODY);
  const made = spawnSync(
    condaProgram('postgresql', 'initdb'),
    ['-D', data, '-U', 'organizer', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    { ...user, cwd: folder },
  );
  if (made.status !== 0) throw new Error(`initdb failed: ${made.error ?? made.stderr}`);
  // The tests kill the app, never the database, so it need not wait for the disk.
  const settings = [
    'listen_addresses=127.0.0.1',
    `port=${port}`,
    'unix_socket_directories=',
    'fsync=off',
    'max_connections=300',
    'deadlock_timeout=50ms',
  ];
  children.push(
    spawn(postgres, ['-D', data, ...settings.flatMap((setting) => ['-c', setting])], {
      ...user,
      cwd: folder,
      stdio: 'ignore',
    }),
  );
  const url = `postgres://organizer@127.0.0.1:${port}/postgres`;
  await whenReady('PostgreSQL', async () => {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
  });
  return url;
}

async function startS3(folder: string, children: ChildProcess[]): Promise<string> {
  const [data, users, s3Port] = [join(folder, 's3'), join(folder, 's3.json'), await freePort()];
  mkdirSync(data);
  const identity = {
    name: 'tests',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(users, JSON.stringify({ identities: [identity] }));
  const ports = [`-s3.port=${s3Port}`];
  for (const name of [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
  ])
    ports.push(`-${name}=${await freePort()}`);
  const options = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    `-dir=${data}`,
    '-master.volumeSizeLimitMB=256',
    '-volume.max=40',
    '-s3',
    `-s3.config=${users}`,
    // Its catalog has a fixed port, and the whole server exits if that is taken.
    '-s3.port.iceberg=0',
  ];
  children.push(
    spawn(condaProgram('seaweedfs', 'weed'), ['server', ...options, ...ports], {
      cwd: folder,
      stdio: 'ignore',
    }),
  );
  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  await whenReady('SeaweedFS', () => client.send(new CreateBucketCommand({ Bucket: 'tests' })));
  await whenReady('SeaweedFS', () =>
    client.send(new PutObjectCommand({ Bucket: 'tests', Key: 'ready', Body: Buffer.alloc(10_000) })),
  );
  return `${endpoint}/tests`;
}

/** Runs `work` with a throw-away PostgreSQL and S3 server on loopback. */
export async function withServices<T>(work: (env: Record<string, string>) => Promise<T>): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'organizer-cluster-'));
  const children: ChildProcess[] = [];
  try {
    const [TEST_S3_URL, TEST_DATABASE_URL] = await Promise.all([
      startS3(folder, children),
      startPostgres(folder, children),
    ]);
    return await work({
      TEST_DATABASE_URL,
      TEST_S3_URL,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      AWS_EC2_METADATA_DISABLED: 'true',
    });
  } finally {
    // To PostgreSQL, SIGQUIT means stop at once.
    await Promise.all(
      children.map(
        (child) =>
          child.kill(child.spawnfile.endsWith('postgres') ? 'SIGQUIT' : 'SIGKILL') && once(child, 'exit'),
      ),
    );
    rmSync(folder, { recursive: true, force: true });
  }
}
