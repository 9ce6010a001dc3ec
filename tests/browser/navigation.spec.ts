import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import { button, field, fill, heading, openTab, screen, signIn, test } from '../support/browser';
import { PASSWORD } from '../support/client';

test('a link waits for the sign-in and for the register, and is followed once', async ({ page, owner }) => {
  async function enter() {
    await fill(page, { 'E-mail': owner.email, Password: PASSWORD });
    await button(page, 'Sign in').click();
  }
  const savings = newAsset();
  await owner.push(savings);
  await page.route('**/assets?*', (route) => route.abort(), { times: 1 });
  await page.goto(`/app/asset/${savings.id}/edit`);
  await enter();
  await expect(screen(page)).toContainText(/Opening…The server does not answer/);
  await expect(field(page, 'Name')).toHaveValue('Savings');
  await expect(page).toHaveURL(`/app/asset/${savings.id}/edit`);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await enter();
  await expect(button(page, /^Bank 100/)).toBeVisible();
});

test('the keyboard reaches only the open tab, shows its ring inside a card, and finds its row after Back', async ({
  page,
  owner,
}) => {
  await owner.push(newAsset());
  await signIn(page, owner);
  await openTab(page, 'Assets');
  await button(page, 'Add').press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Loans' }).press('Tab');
  await expect(button(page, /^Savings/)).toBeFocused();
  await expect(button(page, /^Savings/)).toHaveCSS('outline-offset', /^-/);

  await page.keyboard.press('Enter');
  await button(page, 'Edit').press('Enter');
  await expect(heading(page, 'Edit Savings')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Edit')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, /^Savings/)).toBeFocused();
});

test('zoomed far in, the list can be scrolled to, and no name runs over its checkbox', async ({
  page,
  owner,
}) => {
  await owner.push(newAsset());
  await page.setViewportSize({ width: 320, height: 256 });
  await signIn(page, owner);
  await openTab(page, 'Assets');
  await heading(page, 'Assets').hover();
  await page.mouse.wheel(0, 200);
  await expect(button(page, /^Savings/)).toBeInViewport({ ratio: 1 });

  const id = await owner.addContact({ name: 'Nora', email: `nora.${owner.email}` });
  await page.setViewportSize({ width: 195, height: 2000 });
  await page.goto(`/app/contact/${id}`);
  for (const name of ['Bank', 'Savings']) {
    const row = page.getByRole('checkbox', { name });
    const [box, text] = [
      await row.locator('div').first().boundingBox(),
      await row.getByText(name).boundingBox(),
    ];
    expect(text.x).toBeGreaterThan(box.x + box.width);
  }
});

test('the browser’s own Back and reload ask before typed text is lost', async ({ page, owner }) => {
  const goBack = () => page.evaluate(() => history.back());
  await signIn(page, owner);
  await button(page, 'Add an asset').click();
  await field(page, 'Name').pressSequentially('Piano');
  await goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/app/asset/new');

  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Piano');

  await goBack();
  await button(page, 'Leave').click();
  await expect(heading(page, 'Overview')).toBeVisible();
});
