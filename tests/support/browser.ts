import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { type Client, type ClientOwner, clientOf, PASSWORD } from './client';
import { type LiveServer, startLiveServer } from './live-server';

export const newAddress = () => `${crypto.randomUUID().slice(0, 8)}@example.com`;

/** Each worker has a real server, at the rate EUR 0.92. An error in the page fails the test. */
export const test = base.extend<{ client: Client; owner: ClientOwner }, { server: LiveServer }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startLiveServer();
      const rates = { timestamp: 1717200000, base: 'USD', rates: { EUR: 0.92, GBP: 0.79 } };
      writeFileSync(join(server.env.DATA_DIR, 'rates.json'), JSON.stringify(rates));
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  client: ({ server }, use) => use(clientOf(server.url)),
  owner: async ({ client }, use) => use(await client.signUp(newAddress())),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export const assetsOf = async (owner: ClientOwner) =>
  [...(await owner.pull()).values()].filter(({ type }) => type === 'asset');

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
/** The screen in front. Those behind it stay in the page, hidden from roles. */
export const screen = (page: Page) => page.getByRole('main');

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function signIn(page: Page, { email }: { email: string }) {
  await page.goto('/');
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(page.getByTestId('net-worth')).toBeVisible();
}

/** From the Assets or Overview tab, up to pressing Save. */
export async function submitAsset(page: Page, kind: string, values: Record<string, string>) {
  await button(page, /^Add( an asset)?$/)
    .first()
    .click();
  await page.getByRole('radiogroup', { name: 'Kind' }).getByRole('radio', { name: kind }).click();
  await fill(page, values);
  await button(page, 'Save').click();
}

export async function chooseFiles(
  page: Page,
  files: Record<string, Buffer>,
  opener: string | RegExp = /^Choose (files|a file)$/,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })),
  );
}

export const chooseFile = (page: Page, name: string, buffer: Buffer) => chooseFiles(page, { [name]: buffer });

export async function downloadBy(page: Page, press: () => Promise<unknown>): Promise<Buffer> {
  const downloading = page.waitForEvent('download');
  await press();
  return readFileSync(await (await downloading).path());
}

export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    // Only the colors differ in the dark. Legacy mode saves opening a page, and there are no frames.
    // A toast is left out, as it may be fading just then.
    const axe = new AxeBuilder({ page }).setLegacyMode().exclude('[data-sonner-toaster]');
    const { violations } = await (colorScheme === 'dark'
      ? axe.withRules('color-contrast')
      : axe.withTags(['wcag2a', 'wcag2aa'])
    ).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  }
}
