import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { DAY } from '@organizer/core/dates/instant';
import { readConfig } from '../../apps/server/src/config';
import { runJob } from '../../apps/server/src/platform/job';
import { createLocalMailer } from '../../apps/server/src/platform/mail/local-mailer';
import type { Mailer } from '../../apps/server/src/platform/mail/mailer';
import { dayOf } from '../../apps/server/src/platform/mail/wording';
import { startServer } from '../../apps/server/src/server';
import { clientOf, PASSWORD } from '../../tests/support/client';
import { ADMIN_TOKEN, freePort } from '../../tests/support/live-server';
import { root } from '../steps/step.mjs';
import { moveIn, OWNER } from './household';

const MAX_DAYS = 400;

const folder = mkdtempSync(join(tmpdir(), 'organizer-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const config = readConfig({
  PORT: process.env.PORT ?? String(await freePort()),
  DATA_DIR: join(folder, 'data'),
  MASTER_KEY_FILE: join(folder, 'master-key.json'),
  WEB_DIR: join(root, 'dist/web'),
  LOG_LEVEL: 'warn',
  ADMIN_TOKEN,
});

let [skipped, mailCount, isMovingIn] = [0, 0, true];
const terminal = createLocalMailer(config.DATA_DIR);
const mailer: Mailer = {
  transport: 'local',
  async send(message) {
    mailCount += 1;
    if (!isMovingIn) await terminal.send(message);
  },
};
const { ctx } = await startServer(config, { mailer, clock: { now: () => Date.now() + skipped } });
await moveIn(clientOf(config.PUBLIC_URL));
isMovingIn = false;

console.log(`
The demo is running at ${config.PUBLIC_URL}
Sign in as ${OWNER} with the password: ${PASSWORD}

Press Enter to move time on to the next e-mail, or type a number of days. Mail appears here.
Reload the app to see the change. A click or a key press in the app counts as the owner's return.
Ctrl+C ends the demo and deletes its data.
`);

for await (const line of createInterface({ input: process.stdin })) {
  const days = Math.min(Number(line) || 0, MAX_DAYS);
  const mailBefore = mailCount;
  // Day by day, as a jump would look like an outage and hold the release.
  for (let day = 0; days ? day < days : day < MAX_DAYS && mailCount === mailBefore; day++) {
    skipped += DAY;
    await runJob(ctx);
  }
  console.log(`It is now ${dayOf(ctx.clock.now())}.`);
}
