import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ADMIN_TOKEN = 'admin-token-for-tests';

type Settings = Record<string, string | undefined>;

/** From the project's root. */
const BUILT_PROGRAM = [process.execPath, resolve('dist/server/main.js')];

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs one of the program's commands to its end. */
export const runCommand = (env: Settings, ...words: string[]): Promise<{ status: number; output: string }> =>
  new Promise((done) =>
    execFile(
      process.execPath,
      [...BUILT_PROGRAM.slice(1), ...words],
      { env, maxBuffer: 2 ** 28 },
      (error, stdout, stderr) => done({ status: Number(error?.code ?? 0), output: stdout + stderr }),
    ),
  );

/** The built server as a process of its own, with the local mailer and the test hooks. */
export async function startLiveServer(settings: Settings = {}, [command = '', ...program] = BUILT_PROGRAM) {
  const folder = mkdtempSync(join(tmpdir(), 'organizer-live-'));
  const env = {
    PATH: process.env.PATH,
    PORT: settings.PORT ?? String(await freePort()),
    DATA_DIR: join(folder, 'data'),
    MASTER_KEY_FILE: join(folder, 'master-key.json'),
    LOG_LEVEL: 'error',
    TEST_HOOKS: '1',
    ADMIN_TOKEN,
    ...settings,
  };
  let log = '';

  async function launch() {
    const child = spawn(command, [...program, 'serve'], { env, stdio: ['ignore', 'pipe', 'pipe'] });
    child.stderr.on('data', (text) => {
      log += text;
      if (env.LOG_LEVEL === 'error') process.stderr.write(text);
    });
    const exited = once(child, 'exit');
    await new Promise((ready, failed) => {
      child.stdout.on('data', (text) => String(text).includes('is running at') && ready(null));
      exited.then(() => failed(new Error(`The server stopped before it was ready: ${log}`)));
    });
    return { child, exited };
  }
  let running = await launch();

  /** Keeps its data. Gives the exit status. */
  async function halt(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    running.child.kill(signal);
    return (await running.exited)[0];
  }

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    env,
    folder,
    halt,
    pid: () => running.child.pid,
    log: () => log,
    async resume() {
      running = await launch();
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type LiveServer = Awaited<ReturnType<typeof startLiveServer>>;
