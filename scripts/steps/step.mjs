import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's tools from calling out. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const NOT_BUILT_FROM = /^(node_modules|android|ios|testing|\..*)$|\.test\.tsx?$/;

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_BUILT_FROM.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Runs `work` unless `stamp` shows that it has run on these very inputs.
 * @param {{ label: string, inputs: string[], stamp: string, salt?: string }} step
 * @param {() => unknown} work
 */
export async function whenStale({ label, inputs, stamp, salt = '' }, work) {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(root, file)));
  const fingerprint = hash.digest('hex');
  const stampFile = join(root, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;

  console.error(`▸ ${label}…`);
  rmSync(stampFile, { force: true });
  await work();
  writeFileSync(stampFile, fingerprint);
}

/**
 * Progress goes to stderr, so that a command run afterwards has stdout to itself.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function run(command, { cwd = '.', env } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    cwd: resolve(root, cwd),
    env: { ...process.env, ...env },
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) {
    console.error(`This failed: ${command}`);
    process.exit(status ?? 1);
  }
}
