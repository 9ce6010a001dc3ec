import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import { assetsOf, button, fill, openTab, screen, signIn, submitAsset, test } from '../support/browser';
import { clientOf, PASSWORD } from '../support/client';
import { runCommand, startLiveServer } from '../support/live-server';

/** For tests that stop or upgrade their server. */
const withOwnServer = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async ownServer({}, use, { outputDir }) {
    const WEB_DIR = join(outputDir, 'web');
    cpSync('dist/web', WEB_DIR, { recursive: true, filter: (name) => !/\.(br|gz)$/.test(name) });
    const server = await startLiveServer({ WEB_DIR });
    await use(server);
    await server.stop();
  },
  baseURL: ({ ownServer }, use) => use(ownServer.url),
  client: ({ ownServer }, use) => use(clientOf(ownServer.url)),
});

/** As an upgrade does: every hash changes, and the files under the old names are gone. */
function publishNextBuild(folder) {
  const rehashed = (text) =>
    text.replace(/[0-9a-f]{32}(?=\.js)|(?<=revision:")\w+/g, (hash) => [...hash].reverse().join(''));
  for (const name of readdirSync(folder, { recursive: true }).filter((name) => /\.(js|html)$/.test(name))) {
    const text = readFileSync(join(folder, name), 'utf8');
    rmSync(join(folder, name));
    writeFileSync(join(folder, rehashed(name)), rehashed(text).replaceAll('Net worth', 'Next worth'));
  }
}

withOwnServer.describe('with the service worker', () => {
  withOwnServer.use({ serviceWorkers: 'allow' });

  withOwnServer(
    'an upgrade waits for a reload, and then starts offline with the queue',
    async ({ page, ownServer, owner }) => {
      await signIn(page, owner);
      await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

      publishNextBuild(ownServer.env.WEB_DIR);
      await page.goto('/app/');
      const isStored = () =>
        navigator.serviceWorker.ready.then((worker) => worker.update().then(() => worker.waiting !== null));
      await expect.poll(() => page.evaluate(isStored)).toBe(true);
      await expect(screen(page)).toContainText('Net worth');

      await ownServer.halt();
      await submitAsset(page, 'Cash', { Name: 'Safe', 'Current value': '300' });
      await expect(screen(page)).toContainText('Pending');
      await button(page, 'Back').click();
      await expect(page).toHaveURL(/\/app\/?$/);
      await page.reload({ waitUntil: 'commit' });
      await expect(screen(page)).toContainText('Next worth');
      await expect(page.getByTestId('net-worth')).toHaveText('$300');

      await ownServer.resume();
      await page.reload();
      await expect.poll(() => assetsOf(owner)).toMatchObject([{ fields: { name: 'Safe' } }]);
    },
  );
});

withOwnServer(
  'a restore ends the sign-in, and the next one brings back both the queue and what the backup lacks',
  async ({ page, ownServer, client, owner }) => {
    const [data, backup] = [ownServer.env.DATA_DIR, join(ownServer.folder, 'copy')];
    await ownServer.halt();
    cpSync(data, backup, { recursive: true });
    await ownServer.resume();
    await owner.push(newAsset({ date: '2024-06-01' }));
    await signIn(page, owner);

    await ownServer.halt();
    await openTab(page, 'Assets');
    await button(page, /^Savings/).click();
    await button(page, 'Edit').click();
    await fill(page, { 'Notes (optional)': 'Typed while it was down' });
    await button(page, 'Save').click();
    await expect(screen(page)).toContainText('Pending');

    rmSync(data, { recursive: true });
    cpSync(backup, data, { recursive: true });
    await runCommand(ownServer.env, 'restored');
    await ownServer.resume();
    await page.reload();
    await expect(screen(page)).toContainText('Your sign-in has ended.');
    await fill(page, { 'E-mail': owner.email, Password: PASSWORD });
    await button(page, 'Sign in').click();

    const afterwards = await client.signIn(owner.email);
    await expect
      .poll(() => assetsOf(afterwards))
      .toMatchObject([{ fields: { name: 'Savings', notes: 'Typed while it was down' } }]);
  },
);

test('a refresh whose reply is lost keeps the sign-in and the queue', async ({ page, context, owner }) => {
  await signIn(page, owner);
  const cookies = await context.cookies();
  await page.route('**/auth/refresh', async (route) => {
    await route.fetch();
    await context.addCookies(cookies);
    await route.abort();
  });
  await page.reload();
  await submitAsset(page, 'Cash', { Name: 'Safe', 'Current value': '300' });
  await expect(screen(page)).toContainText('The server does not answer.');

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect.poll(() => assetsOf(owner)).toMatchObject([{ fields: { name: 'Safe' } }]);
});
