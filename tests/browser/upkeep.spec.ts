import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { addMonths, DAY } from '@organizer/core/dates/instant';
import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import {
  button,
  chooseFile,
  expectAccessible,
  field,
  fill,
  heading,
  openTab,
  screen,
  signIn,
  submitAsset,
  test,
} from '../support/browser';
import { makePdf } from '../support/pdf';

const monthsAgo = (months) => utcDateOf(addMonths(Date.now(), -months));
const dollars = (name, amount, fields = {}) =>
  newAsset({ name, amount, currency: 'USD', date: monthsAgo(8), ...fields });
const netWorth = (page) => page.getByTestId('net-worth');

test('stale values are updated in one round, then corrected, removed and hidden', async ({ page, owner }) => {
  const policy = dollars('Home cover', '0', {
    kind: 'insurance',
    policyEndDate: utcDateOf(Date.now() + 20 * DAY),
  });
  await owner.push(
    dollars('Checking', '1000'),
    dollars('Savings', '2000', { institution: 'Nordbank' }),
    policy,
    dollars('Wallet', '0', { date: monthsAgo(1) }),
  );
  await signIn(page, owner);
  await expect(button(page, /^Home cover ends soon/)).toBeVisible();
  await button(page, /^2 values are out of date/).click();
  await expectAccessible(page);
  await button(page, 'No change').click();
  await expect(screen(page)).toContainText('SavingsNordbank');
  await field(page, 'What is it worth now?').fill('2 500');
  await expect(screen(page)).toContainText('$500.00 more');
  await button(page, 'Save and continue').click();
  await button(page, 'Go through 2 recent values').click();
  await expect(heading(page, 'Home cover')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(screen(page)).toContainText('2 of 2Wallet');
  await button(page, 'No change').click();
  await button(page, 'Done').click();
  await expect(screen(page)).toContainText(/\$3,500Up \$500 since .{11,12}, with 1 item added/);
  await expect(page.getByRole('img', { name: /^Net worth: from \$3,000 .* to \$3,500/ })).toBeVisible();

  await openTab(page, 'Assets');
  await expectAccessible(page);
  await button(page, /^Savings/).click();
  await button(page, /\$2,000\.00/).click();
  await expectAccessible(page);
  await field(page, 'Correct this value').fill('2100');
  await button(page, 'Save').click();
  await button(page, /\$2,500\.00/).click();
  await button(page, 'Remove this value').click();
  await button(page, 'Remove').click();
  await expect(heading(page, 'Value history')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Overview');
  await expect(netWorth(page)).toHaveText('$3,100');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Hide amounts' }).press('Space');
  await expectAccessible(page);
  await openTab(page, 'Overview');
  await expect(netWorth(page)).toHaveText('$••••');
  expect(await page.content()).not.toMatch(/\$\d/);
});

test('a shared flat shows its equity, and selling it keeps the past', async ({ page, owner }) => {
  await owner.push(newAsset({ name: 'Wage units', amount: '1000000', currency: 'UYW', date: monthsAgo(1) }));
  await signIn(page, owner);
  await expect(screen(page)).toContainText('1 item left out of the totals.');
  await submitAsset(page, 'Property', {
    Name: 'Flat',
    'Current value': '184.000,00',
    Currency: 'euro',
    'Your share, in percent': '50',
    'Valuation date': '4 March 2020',
  });
  await expect(screen(page)).toContainText(/valued Mar 4, 2020€92,000\.00≈ \$100,000\.00/);
  await button(page, 'Back').click();

  await button(page, 'Add').click();
  await page.getByRole('switch', { name: 'This is a loan or debt' }).click();
  await fill(page, { Name: 'Mortgage', 'Amount owed': '-1.000,00', Currency: 'pound' });
  await button(page, /^British Pound/).click();
  await button(page, /^Secured on/).click();
  await page.getByRole('checkbox', { name: 'Flat' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(heading(page, 'Mortgage')).toBeVisible();
  await button(page, /^Secured on/).click();
  await expect(screen(page)).toContainText('Your equity€90,835.44');

  await button(page, 'Mark as sold or closed').click();
  await expectAccessible(page);
  await button(page, 'Close it').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await page.goto('/');
  await expect(netWorth(page)).toHaveText('−$1,266');
  await expect(
    page.getByRole('img', { name: /^Net worth: from \$1\d\d,\d{3} .* to −\$1,266/ }),
  ).toBeVisible();

  await button(page, /^Down about \$1\d\d,\d{3} since/).click();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(screen(page)).toContainText('since Mar 4, 2020');
  await expect(screen(page)).toContainText(/the nearest are used.*−\$1,266.*≈ \$1\d\d,\d{3}/);
  await expectAccessible(page);
});

test('a value entered in UTC+10 counts at once, and has the same date in UTC−8', async ({
  browser,
  baseURL,
  owner,
}) => {
  const dates = [];
  for (const timezoneId of ['Australia/Brisbane', 'Pacific/Pitcairn']) {
    const page = await (await browser.newContext({ baseURL, timezoneId })).newPage();
    await signIn(page, owner);
    if (dates.length === 0) {
      await submitAsset(page, 'Cash', { Name: 'Tin', 'Current value': '7' });
      await expect(heading(page, 'Tin')).toBeVisible();
      await expect(screen(page)).not.toContainText('Pending');
    } else {
      await expect(netWorth(page)).toHaveText('$7');
      await openTab(page, 'Assets');
      await button(page, /^Tin/).click();
    }
    dates.push(await page.getByText(/^Valued/).textContent());
    await button(page, 'Edit').click();
    await fill(page, { 'Notes (optional)': timezoneId });
    await button(page, 'Save').click();
    await expect(heading(page, 'Tin')).toBeVisible();
  }
  const inBrisbane = new Date().toLocaleDateString('en-US', {
    timeZone: 'Australia/Brisbane',
    dateStyle: 'medium',
  });
  expect(dates).toEqual([`Valued ${inBrisbane}`, `Valued ${inBrisbane}`]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts with no network, and a file queued then is uploaded later', async ({
    page,
    context,
    owner,
  }) => {
    await owner.push(dollars('Savings', '2000'));
    await signIn(page, owner);
    await expect(screen(page)).toContainText('Handover is off');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await context.setOffline(true);
    await page.goto('/app/');
    await expect(netWorth(page)).toHaveText('$2,000');
    await expect(page.getByTestId('donut').locator('path[fill="#5098CB"]')).toBeVisible();

    await openTab(page, 'Handover');
    await expect(screen(page)).toContainText('Your visit counts only once you are connected.');
    await openTab(page, 'Documents');
    await button(page, 'Upload').click();
    await chooseFile(page, 'Deed.pdf', await makePdf('Deed'));
    await expect(field(page, 'Title')).toHaveValue('Deed');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(screen(page)).toContainText(/DeedPending/);
    await context.setOffline(false);
    await expect(button(page, /^Deed/)).toContainText('PDF');
    await expectAccessible(page);
    await button(page, /^Deed/).click();
    await expectAccessible(page);
  });
});

test('a currency with no rate counts once the owner enters one', async ({ page, owner }) => {
  await owner.push(newAsset({ amount: '1000', currency: 'UYW' }));
  await signIn(page, owner);
  await expect(netWorth(page)).toHaveText('$0');
  await button(page, 'Enter a rate').click();
  await fill(page, { 'One UYW in USD': '1,500' });
  await button(page, 'Save the rate of UYW').click();
  await expect(screen(page).getByRole('alert')).toContainText('could stand for thousands or for decimals');
  await fill(page, { 'One UYW in USD': '0,250' });
  await expectAccessible(page);
  await button(page, 'Save the rate of UYW').click();
  await button(page, 'Back').click();
  await expect(netWorth(page)).toHaveText('$250');
});

test('the asset form names every problem at once, corrects a date, and leaves untouched amounts as they were', async ({
  page,
  owner,
}) => {
  const insured = { amount: '250000', currency: 'EUR' };
  await owner.push(dollars('Policy', '12.345', { kind: 'insurance', insured }));
  await signIn(page, owner);
  await openTab(page, 'Assets');
  await button(page, /^Policy/).click();
  await button(page, 'Edit').click();
  await fill(page, { 'Notes (optional)': 'In the blue folder', 'Valuation date': '4 March 2020' });
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Insured amount€250,000.00NotesIn the blue folder');
  await expect(screen(page)).toContainText('Valued Mar 4, 2020');

  await button(page, 'Mark as sold or closed').click();
  await fill(page, { 'Closed on': '2019-12-31' });
  await button(page, 'Close it').click();
  await expect(screen(page).getByRole('alert')).toContainText('before its first value');

  await page.goto('/');
  await submitAsset(page, 'Insurance', {
    'Current value': '12k',
    Currency: 'xx',
    'Insured amount (optional)': '-1',
  });
  await expect(screen(page).getByRole('alert')).toHaveText([/a name/, /an amount/, /a currency/, /negative/]);
});

test('hidden amounts stay hidden in a form, and a chosen look outlasts a reload', async ({ page, owner }) => {
  const savings = dollars('Savings', '2000');
  await owner.push(savings);
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await button(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(button(page, /^Appearance/)).toContainText('Dark');

  await page.goto(`/app/asset/${savings.id}/edit`);
  await expect(heading(page, 'Edit Savings')).toHaveCSS('color', 'rgb(241, 238, 230)');
  await expect(field(page, 'Current value')).toHaveValue('••••');
  await field(page, 'Current value').focus();
  await expect(field(page, 'Current value')).toHaveValue('2000');
});

test('a long list draws only the rows in view, also behind another screen, and keeps its place', async ({
  page,
  owner,
}) => {
  await owner.push(...Array.from({ length: 300 }, (_, index) => dollars(`Account ${index + 1}`, '10')));
  await signIn(page, owner);
  await openTab(page, 'Assets');
  await button(page, /^Account 12\b/).click();
  await button(page, 'Update value').click();
  await field(page, 'What is it worth now?').fill('20');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Your net worth: $3,010');
  await expect(screen(page)).not.toContainText('Pending');
  expect(await page.getByText(/^Account \d+$/).count()).toBeLessThan(50);
  await button(page, 'Back').click();
  await expect(button(page, /^Account 12\b.*\$20\.00/)).toBeInViewport();
});
