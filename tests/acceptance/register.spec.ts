import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import {
  button,
  chooseFile,
  field,
  heading,
  newAddress,
  openTab,
  screen,
  signIn,
  submitAsset,
  test,
} from '../support/browser';
import { makePdf } from '../support/pdf';

const MEGABYTE = 2 ** 20;
const savingsAsset = () => newAsset({ date: '2024-06-01' });

async function openSavings(page) {
  await openTab(page, 'Assets');
  await button(page, /^Savings/).click();
  await expect(heading(page, 'Savings')).toBeVisible();
}

test('1. Empty start', async ({ page, owner }) => {
  await signIn(page, owner);
  await expect(page.getByTestId('net-worth')).toHaveText('$0');
  await expect(heading(page, 'Add your first asset')).toBeVisible();
});

test('2. Add asset', async ({ page, owner }) => {
  await signIn(page, owner);
  await submitAsset(page, 'Bank', { Name: 'Savings', 'Current value': '5,000', Currency: 'EUR' });
  await expect(heading(page, 'Savings')).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(page, 'Bank 100.0%')).toBeVisible();
  await expect(page.getByTestId('donut').locator('path[fill="#5098CB"]')).toBeVisible();
  await openTab(page, 'Assets');
  await expect(button(page, /^Savings/)).toContainText('€5,000.00 ≈ $5,434.78');
});

test('3. Allocation', async ({ page, owner }) => {
  await owner.push(savingsAsset());
  await signIn(page, owner);
  await submitAsset(page, 'Property', { Name: 'Garage', 'Current value': '5434.78' });
  await expect(heading(page, 'Garage')).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(page, 'Bank 50.0%')).toBeVisible();
  await expect(page.getByTestId('donut').locator('path[fill="#234996"]')).toBeVisible();
  await button(page, 'Property 50.0%').click();
  await expect(button(page, /^Garage/)).toBeVisible();
  await expect(button(page, /^Savings/)).toBeHidden();
});

test('4. Liability', async ({ page, owner }) => {
  await signIn(page, owner);
  await submitAsset(page, 'Cash', { Name: 'Owed to Sam', 'Current value': '-200' });
  await expect(screen(page).getByRole('alert')).toContainText('A value cannot be negative');
  await expect(field(page, 'Current value')).toHaveValue('-200');

  await page.getByRole('switch', { name: 'This is a loan or debt' }).click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Owed to Sam')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('net-worth')).toHaveText('−$200');
});

test('5. Document upload', async ({ page, owner }) => {
  await owner.push(savingsAsset());
  await signIn(page, owner);
  await openSavings(page);
  await button(page, 'Attach').click();

  await chooseFile(page, 'Large.pdf', await makePdf('Large', 30 * MEGABYTE));
  await expect(screen(page).getByRole('alert')).toContainText('This file is 30 MB, and the limit is 25 MB.');

  await chooseFile(page, 'Savings_terms.pdf', await makePdf('Terms', 2 * MEGABYTE));
  await expect(field(page, 'Title')).toHaveValue('Savings terms');
  await button(page, 'Save').click();
  await expect(heading(page, 'Savings')).toBeVisible();
  await expect(button(page, /^Savings terms/)).toContainText(/PDF · 2 MB.*Uploaded/);
});

test('6. Offline edit', async ({ page, context, owner }) => {
  await owner.push(savingsAsset());
  await signIn(page, owner);
  const amountsOnServer = async () =>
    (await owner.call('GET', '/assets')).records.flatMap(({ points = [] }) =>
      points.map(({ amount }) => amount),
    );

  await context.setOffline(true);
  await openSavings(page);
  await button(page, 'Update value').click();
  await field(page, 'What is it worth now?').fill('5200');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Pending, waiting to connect');
  await expect(screen(page)).toContainText('You’re offline.');
  expect(await amountsOnServer()).toEqual(['5000']);

  await context.setOffline(false);
  await expect(screen(page)).not.toContainText('Pending');
  await expect(screen(page)).toContainText(/Value history.*€5,200\.00.*€5,000\.00/);
  expect(await amountsOnServer()).toEqual(['5000', '5200']);
});

test('12. Delete asset', async ({ page, owner }) => {
  const savings = savingsAsset();
  await owner.push(savings);
  await owner.upload({ title: 'Terms', assetId: savings.id }, await makePdf('Terms'));
  await owner.addContact({ name: 'Anna', email: newAddress() }, { disclosure: { assetIds: [savings.id] } });
  const sharedAssets = async () => (await owner.call('GET', '/contacts')).contacts[0].disclosure.assetIds;
  await signIn(page, owner);
  await openSavings(page);
  await expect(screen(page)).toContainText('Anna will receive this');

  await button(page, 'Delete this asset').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Add your first asset')).toBeVisible();
  await expect.poll(sharedAssets).toEqual([]);
  await openTab(page, 'Documents');
  await button(page, /^Terms/).click();
  await button(page, 'Edit').click();
  await expect(screen(page)).toContainText(/Linked asset\s*None/);
});
