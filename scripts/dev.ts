// The server restarts and the web app is rebuilt whenever their source changes. Open pages then reload themselves.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, watch } from 'node:fs';
import { join } from 'node:path';
import { root } from './steps/step.mjs';

const node = (args: string[], env = {}) =>
  spawn(process.execPath, args, { cwd: root, stdio: 'inherit', env: { ...process.env, ...env } });

const buildWeb = () => once(node(['scripts/prepare.mjs', 'web'], { RELOAD_ON_BUILD: '1' }), 'exit');

const foldersFrom = (folder: string): string[] => [
  folder,
  ...readdirSync(folder, { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? foldersFrom(join(folder, entry.name)) : [],
  ),
];

/** Folder by folder, since on Linux a recursive watch loses a file once git or an editor has replaced it. */
async function nextChange() {
  const watchers = ['apps/mobile/src', 'apps/mobile/public', 'packages/core/src']
    .flatMap((source) => foldersFrom(join(root, source)))
    .map((folder) => watch(folder));
  await Promise.race(watchers.map((watcher) => once(watcher, 'change')));
  for (const watcher of watchers) watcher.close();
}

await buildWeb();

node(['node_modules/tsx/dist/cli.mjs', 'watch', '--clear-screen=false', 'apps/server/src/main.ts', 'serve'], {
  WEB_DIR: join(root, 'dist/web'),
  // Apart from real data, which unfinished migrations must never touch.
  DATA_DIR: process.env.DATA_DIR ?? join(root, '.dev/data'),
  MASTER_KEY_FILE: process.env.MASTER_KEY_FILE ?? join(root, '.dev/master-key.json'),
});

// A build whose inputs have not changed ends at once. A save during a build brings on the next.
for (;;) await Promise.all([nextChange(), buildWeb()]);
