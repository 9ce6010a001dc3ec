// The server restarts and the web app is rebuilt whenever their source changes. Open pages then reload themselves.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { join } from 'node:path';
import { root } from './steps/step.mjs';

const node = (args: string[], env = {}) =>
  spawn(process.execPath, args, { cwd: root, stdio: 'inherit', env: { ...process.env, ...env } });

const buildWeb = () => once(node(['scripts/prepare.mjs', 'web'], { RELOAD_ON_BUILD: '1' }), 'exit');

let builds = buildWeb();
await builds;
// A build whose inputs have not changed ends at once, so a burst of saves costs one build.
for (const folder of ['apps/mobile/src', 'apps/mobile/public', 'packages/core/src']) {
  watch(join(root, folder), { recursive: true }, () => {
    builds = builds.then(buildWeb);
  });
}

node(['node_modules/tsx/dist/cli.mjs', 'watch', '--clear-screen=false', 'apps/server/src/main.ts', 'serve'], {
  WEB_DIR: join(root, 'dist/web'),
  // Apart from real data, which unfinished migrations must never touch.
  DATA_DIR: process.env.DATA_DIR ?? join(root, '.dev/data'),
  MASTER_KEY_FILE: process.env.MASTER_KEY_FILE ?? join(root, '.dev/master-key.json'),
});
