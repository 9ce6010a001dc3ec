import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ADMIN_TOKEN = 'admin-token-for-tests';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built server as a process of its own, with the local mailer and the test hooks. Run from the project's root. */
export async function startLiveServer(settings: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'organizer-live-'));
  const env = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    DATA_DIR: join(folder, 'data'),
    MASTER_KEY_FILE: join(folder, 'master-key.json'),
    LOG_LEVEL: 'error',
    TEST_HOOKS: '1',
    ADMIN_TOKEN,
    ...settings,
  };
  const child = spawn(process.execPath, [resolve('dist/server/main.js'), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise((ready, failed) => {
    child.stdout.on('data', (text) => String(text).includes('is running at') && ready(null));
    exited.then(() => failed(new Error('The server stopped before it was ready')));
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    env,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type LiveServer = Awaited<ReturnType<typeof startLiveServer>>;
