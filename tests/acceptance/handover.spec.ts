import { addMonths, DAY, toIso } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import { button, field, newAddress, openTab, screen, signIn, test } from '../support/browser';
import { codeIn, linkIn } from '../support/client';
import { makePdf } from '../support/pdf';

async function turnOn(page) {
  await openTab(page, 'Handover');
  await button(page, 'Turn handover on').click();
}

const status = (page) => screen(page).getByRole('status');

async function stayAwayFiveMonthsAndADay(client, { email }) {
  await client.admin('POST', '/admin/test/last-active', {
    email,
    at: toIso(addMonths(Date.now(), -5) - DAY),
  });
  await client.runJob();
}

/** In the app: shares only Savings with Anna, values off. Then the deadline passes. */
async function shareSavingsAndFallSilent({ page, client, owner }, { confirmed }) {
  const anna = newAddress();
  const savings = newAsset({ institution: 'Harbor Bank', notes: 'PIN in the drawer' });
  await owner.push(savings, newAsset({ name: 'Checking' }), newAsset({ name: 'Cottage', kind: 'property' }));
  await owner.upload({ title: 'Terms', assetId: savings.id }, await makePdf('Terms'));
  await owner.addContact({ name: 'Anna', email: anna }, { confirmed });
  await signIn(page, owner);
  await turnOn(page);
  await expect(status(page)).toHaveText('Active');
  await button(page, /^Anna \d/).click();
  await page.getByRole('checkbox', { name: 'Savings' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Anna \d/)).toContainText('1 item, 0 documents');

  await client.admin('POST', '/admin/test/force-deadline', { email: owner.email });
  await client.runJob();
  return anna;
}

test('7. Plan needs contact', async ({ page, owner }) => {
  await signIn(page, owner);
  await turnOn(page);
  await expect(screen(page).getByRole('alert')).toContainText('Add a trusted contact first');
  await expect(status(page)).toHaveText('Off');
});

test('8. Warning', async ({ page, client, owner }) => {
  await owner.addContact({ name: 'Anna', email: newAddress() });
  await signIn(page, owner);
  await turnOn(page);
  await expect(status(page)).toHaveText('Active');

  await stayAwayFiveMonthsAndADay(client, owner);
  // Loading the page is not activity, so the warning can be seen.
  await page.reload();
  await expect(status(page)).toHaveText('Warning');
  await expect(button(page, 'I’m here, cancel release')).toBeVisible();
  expect(await client.mailTo(owner.email, 'warning')).toHaveLength(1);
});

test('9. Reset by activity', async ({ page, client, owner }) => {
  await owner.addContact({ name: 'Anna', email: newAddress() });
  await owner.call('PUT', '/plan', { status: 'active', periodMonths: 6 });
  await stayAwayFiveMonthsAndADay(client, owner);
  expect((await owner.call('GET', '/plan')).status).toBe('warning');

  await signIn(page, owner);
  await expect(screen(page)).toContainText('Welcome back.');
  await expect(screen(page)).toContainText(/Handover in 18[1-4] days/);
  await openTab(page, 'Handover');
  await expect(status(page)).toHaveText('Active');
});

test('10. Release scope', async ({ page, client, owner }) => {
  const anna = await shareSavingsAndFallSilent({ page, client, owner }, { confirmed: true });
  const [mail] = await client.mailTo(anna, 'release');

  await page.goto(linkIn(mail));
  await field(page, 'Your code').fill(codeIn(mail));
  await button(page, 'Open').click();
  await expect(page.locator('ul li')).toHaveText([/Savings.*Harbor Bank\s*Value not shared/s]);
  await expect(screen(page)).not.toContainText(/5,?000|5,?434|Checking|Cottage|Terms|PIN/);
});

test('11. Unverified contact', async ({ page, client, owner }) => {
  const anna = await shareSavingsAndFallSilent({ page, client, owner }, { confirmed: false });

  expect(await client.mailTo(anna, 'release')).toEqual([]);
  expect((await owner.call('GET', '/contacts')).contacts[0].grant).toBeNull();
  expect(await client.mailTo(owner.email, 'warning')).toMatchObject([
    { text: expect.stringContaining('No contact has confirmed') },
  ]);
  await page.reload();
  await expect(status(page)).toHaveText('Warning');
  await expect(button(page, /^Anna \d/)).toContainText('Not confirmed yet');
});
