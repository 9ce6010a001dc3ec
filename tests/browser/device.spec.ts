import { DAY } from '@organizer/core/dates/instant';
import { assetEdit, newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import {
  assetsOf,
  button,
  chooseFile,
  expectAccessible,
  field,
  fill,
  heading,
  newAddress,
  openTab,
  screen,
  signIn,
  submitAsset,
  test,
} from '../support/browser';
import { codeIn, PASSWORD } from '../support/client';
import { makePdf } from '../support/pdf';

test('sign-in names each problem in place, and a password can be reset', async ({
  page,
  context,
  client,
  owner,
}) => {
  await page.goto('/');
  await fill(page, { 'E-mail': owner.email, Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(screen(page).getByRole('alert')).toContainText('Wrong password, or wrong e-mail. Check both.');
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(screen(page).getByRole('alert')).toContainText('Can’t reach sign-in, try again');
  await context.setOffline(false);

  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Choose a new password')).toBeVisible();
  await expectAccessible(page);
  await fill(page, {
    Code: codeIn((await client.mailTo(owner.email, 'code')).at(-1)),
    'New password': 'another long phrase',
  });
  await button(page, 'Save and sign in').click();
  await expect(page.getByTestId('net-worth')).toHaveText('$0');
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /token|organizer_session/i,
  );
});

test('a start passes through no other address, and a sign-out made offline is finished later', async ({
  page,
  context,
  owner,
}) => {
  const paths = new Set();
  page.on('framenavigated', (frame) => paths.add(new URL(frame.url()).pathname.replace(/\/$/, '')));
  await signIn(page, owner);
  paths.delete('/app/sign-in');
  await page.goto('/app/warnings');
  await expect(heading(page, 'Where we warn you')).toBeVisible();
  expect([...paths]).toEqual(['/app', '/app/warnings']);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/app/settings');
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);
  await context.setOffline(false);
  await page.reload();
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('the browser’s Back leads from the sign-up to the sign-in, which a signed-in owner never sees', async ({
  page,
  owner,
}) => {
  await page.goto('/app/settings');
  await button(page, 'Create an account').click();
  await expect(page).toHaveURL('/app/sign-up');
  await page.goBack();
  await expect(button(page, 'Forgot your password?')).toBeVisible();

  await signIn(page, owner);
  await page.goto('/app/sign-in');
  await expect(page.getByTestId('net-worth')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('an unconfirmed address is named at sign-in, and can be confirmed from there', async ({
  page,
  client,
}) => {
  const email = newAddress();
  await page.goto('/app/sign-up');
  await fill(page, { 'Your name': 'Ruth', 'E-mail': email, Password: PASSWORD });
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(screen(page).getByRole('alert')).toContainText('This address is not confirmed yet.');
  await button(page, 'Enter the code').click();
  await field(page, 'Code').fill(codeIn((await client.mailTo(email, 'code'))[1]));
  await button(page, 'Continue').click();
  await expect(page.getByTestId('net-worth')).toHaveText('$0');
});

test('an edit and a file wait through a restart, and a push whose reply is lost counts once', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await page.route('**/documents', (route) => route.abort());
  await page.route(
    (url) => url.pathname === '/assets',
    (route) =>
      route.request().method() === 'PUT' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await submitAsset(page, 'Cash', { Name: 'Safe', 'Current value': '300' });
  await button(page, 'Attach').click();
  await chooseFile(page, 'Receipt.pdf', await makePdf('Receipt'));
  await expect(field(page, 'Title')).toHaveValue('Receipt');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText(/Receipt(Pending|Uploading)/);
  await expect(page).toHaveURL(/\/asset\//);
  await page.reload();
  await expect(screen(page)).toContainText('Pending, waiting to connect');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(button(page, /^Receipt/)).toContainText('Uploaded');
  await expect(screen(page)).not.toContainText('Pending');
  expect(await assetsOf(owner)).toMatchObject([{ points: [{ amount: '300' }] }]);
});

test('an edit from a clock a year fast loses to a later one, and its other fields survive', async ({
  page,
  context,
  owner,
}) => {
  const savings = newAsset({ date: '2024-06-01' });
  await owner.push(savings);
  await signIn(page, owner);
  await openTab(page, 'Assets');
  await button(page, /^Savings/).click();
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 365 * DAY);
  await button(page, 'Edit').click();
  await fill(page, { Name: 'Fast clock', 'Notes (optional)': 'Kept' });
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('You’re offline.');

  await owner.push(assetEdit(savings.id, { name: 'Later' }, Date.now()));
  await context.setOffline(false);
  await expect(screen(page)).not.toContainText('Pending');
  await expect(heading(page, 'Later')).toBeVisible();
  expect(await assetsOf(owner)).toMatchObject([{ fields: { name: 'Later', notes: 'Kept' } }]);
});

test('an upload that fails says why and can be retried, one can be canceled, and leaving a form asks first', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await openTab(page, 'Documents');
  await button(page, 'Upload').click();
  await page.route(
    '**/documents/*/file',
    (route) => route.fulfill({ status: 507, json: { code: 'disk_full', message: 'The disk is full.' } }),
    { times: 1 },
  );
  await chooseFile(page, 'Page.pdf', await makePdf('Page'));
  await expect(field(page, 'Title')).toHaveValue('Page');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Upload failed. The disk is full.');
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expect(button(page, /^Page/)).toContainText('PDF');

  await page.route('**/documents/*/file', () => {});
  await button(page, 'Upload').click();
  await chooseFile(page, 'Slow.pdf', await makePdf('Slow'));
  await expect(field(page, 'Title')).toHaveValue('Slow');
  const canceled = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/file'));
  await Promise.all([page.waitForRequest('**/documents/*/file'), button(page, 'Save').click()]);
  await button(page, 'Cancel upload').click();
  await canceled;
  await expect(screen(page)).not.toContainText('Slow');
});

test('the tab that asks takes over, also from one that waited longer, and signing out wipes the copy', async ({
  page,
  context,
  owner,
}) => {
  await owner.push(newAsset({ currency: 'USD' }));
  await signIn(page, owner);
  const forgotten = await context.newPage();
  await forgotten.goto('/');
  await expect(heading(forgotten, 'Opening…')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(second.getByTestId('net-worth')).toHaveText('$5,000');
  await expect(heading(page, 'The app is open in another tab')).toBeVisible();

  await openTab(second, 'Settings');
  await button(second, 'Sign out').click();
  await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await second.route('**/assets?*', (route) => route.abort());
  await fill(second, { 'E-mail': owner.email, Password: PASSWORD });
  await button(second, 'Sign in').click();
  await expect(screen(second)).toContainText('The server does not answer.');
  await expect(second.getByTestId('net-worth')).toBeHidden();
});
