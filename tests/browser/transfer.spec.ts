import { newAsset } from '@organizer/core/testing/changes';
import { expect } from '@playwright/test';
import writeExcelFile from 'write-excel-file/node';
import {
  button,
  chooseFile,
  chooseFiles,
  downloadBy,
  expectAccessible,
  newAddress,
  openTab,
  screen,
  signIn,
  test,
} from '../support/browser';
import { makePdf } from '../support/pdf';

test('a spreadsheet is previewed, corrected, imported twice and undone, and an export moves to another account', async ({
  page,
  client,
  owner,
}) => {
  await owner.push(newAsset({ amount: '1000', currency: 'USD', date: '2020-01-01' }));
  await owner.upload({ title: 'Deed' }, await makePdf('Deed'));
  await signIn(page, owner);
  await page.goto('/app/import');
  await chooseFile(page, 'list.csv', Buffer.from('Name,Color\nPiano,black'));
  await expect(screen(page)).toContainText('No asset could be read. No column of values');
  await button(page, 'Choose another file').click();
  await chooseFile(
    page,
    'mine.csv',
    Buffer.from('Name;Value\nSavings;2.500\nAunt May;1.000\nPiano;lots\nTotal;3.500'),
  );
  await expect(screen(page)).toContainText('Row 2 has “2.500”');
  await button(page, 'A comma, as in 1.234,50').click();
  await expect(screen(page)).toContainText(/\$3,500\.00.*Row 4Left out\. “lots” is not an amount/s);
  await button(page, /^Aunt May/).click();
  await page.getByRole('radio', { name: 'Leave out' }).click();
  await expect(screen(page)).toContainText(/after this import\$2,500\.00.*Left out by you1/s);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, /^Aunt May/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Loans' }).click();
  await expect(screen(page)).toContainText('after this import$1,500.00');
  expect((await owner.pull()).size).toBe(3);
  await button(page, 'Import 2 assets').click();
  await expect(screen(page)).toContainText('2 assets imported');
  await expectAccessible(page);

  // Large enough that a library would unpack it in a worker.
  const rows = [
    ['Name', 'Value'],
    ['Savings', 2500],
    ['Aunt May', 1000],
    ...Array.from({ length: 6000 }, () => ['Total', 1]),
  ];
  await chooseFile(page, 'mine.xlsx', await writeExcelFile(rows).toBuffer());
  await expect(screen(page)).toContainText(/\$1,500\.00.*Already as in the file2/s);
  await button(page, 'Choose another file').click();
  await button(page, 'Undo this import').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo this import')).toBeHidden();
  await button(page, 'Back').click();

  const zip = await downloadBy(page, () => button(page, /^Export everything/).click());
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, await client.signUp(newAddress()));
  await openTab(page, 'Settings');
  await chooseFiles(page, { 'export.zip': zip }, /^Restore an export/);
  await expect(screen(page)).toContainText('Restored 1 asset and 1 document.');
  await openTab(page, 'Overview');
  await expect(page.getByTestId('net-worth')).toHaveText('$1,000');
});
